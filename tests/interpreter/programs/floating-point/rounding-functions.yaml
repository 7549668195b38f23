source: |-
  #include <cmath>
  #include <iostream>
  using namespace std;
  int main() {
      for (double x : {2.5, -2.5, 0.49999999999999994, -3.7})
          cout << floor(x) << " " << ceil(x) << " " << round(x) << " " << trunc(x) << " "
               << lround(x) << endl;
      return 0;
  }
stdout: |
  2 3 3 2 3
  -3 -2 -3 -2 -3
  0 1 0 0 0
  -4 -3 -4 -3 -4
