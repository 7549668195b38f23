source: |-
  #include <cfloat>
  #include <iostream>
  using namespace std;
  int main() {
      cout << DBL_MAX << " " << FLT_MAX << " " << DBL_EPSILON << " " << DBL_MIN << endl;
      return 0;
  }
stdout: |
  1.79769e+308 3.40282e+38 2.22045e-16 2.22507e-308
