source: |-
  #include <cmath>
  #include <cstdio>
  #include <iostream>
  using namespace std;
  int main() {
      double z = 0;
      cout << -z << " " << ceil(-0.5) << " " << round(-0.2) << endl;
      printf("%.1f\n", -0.01);
      return 0;
  }
stdout: |
  -0 -0 -0
  -0.0
