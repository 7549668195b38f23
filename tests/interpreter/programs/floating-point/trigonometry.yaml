source: |-
  #include <cmath>
  #include <iostream>
  using namespace std;
  int main() {
      const double PI = acos(-1);
      cout << PI << " " << sin(PI / 6) << " " << cos(PI / 3) << " " << tan(1) << " "
           << atan2(1, 1) << " " << asin(1) << " " << M_PI << endl;
      return 0;
  }
stdout: |
  3.14159 0.5 0.5 1.55741 0.785398 1.5708 3.14159
