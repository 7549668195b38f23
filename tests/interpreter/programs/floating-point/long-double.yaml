source: |-
  #include <cmath>
  #include <cstdio>
  #include <iostream>
  using namespace std;
  int main() {
      long double x = 10;
      x /= 4;
      cout << x << endl;
      printf("%.3Lf\n", x);
      cout << sqrtl(16) << endl;
      return 0;
  }
stdout: |
  2.5
  2.500
  4
