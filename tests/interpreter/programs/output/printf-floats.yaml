source: |-
  #include <cstdio>
  #include <iostream>
  using namespace std;
  int main() {
      printf("%f %lf %8.3f %-8.1f| %e %g %g\n", 1.5f, 2.5, 3.14159, 2.0, 12345.678, 0.00001,
             100.0);
      return 0;
  }
stdout: |
  1.500000 2.500000    3.142 2.0     | 1.234568e+04 1e-05 100
