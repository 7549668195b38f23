source: |-
  #include <cstdio>
  #include <iomanip>
  #include <iostream>
  using namespace std;
  int main() {
      printf("%.0f %.0f %.0f %.1f %.2f %.2f\n", 0.5, 1.5, 2.5, 0.25, 0.125, 2.675);
      cout << fixed << setprecision(0) << 2.5 << endl;
      return 0;
  }
stdout: |
  0 2 2 0.2 0.12 2.67
  2
