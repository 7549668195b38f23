source: |-
  #include <cmath>
  #include <cstdio>
  #include <iostream>
  using namespace std;
  int main() {
      float f = 2;
      printf("%.10f %.10f\n", sqrt(f), sqrt(2));
      cout << sizeof(sqrt(f)) << " " << sizeof(f * 2) << " " << sizeof(f * 2.0) << endl;
      return 0;
  }
stdout: |
  1.4142135382 1.4142135624
  4 4 8
