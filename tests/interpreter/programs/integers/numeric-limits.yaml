source: |-
  #include <algorithm>
  #include <iostream>
  #include <limits>
  using namespace std;
  int main() {
      cout << numeric_limits<int>::max() << " " << numeric_limits<long long>::min() << " "
           << numeric_limits<double>::max() << " " << numeric_limits<double>::infinity()
           << endl;
      return 0;
  }
stdout: |
  2147483647 -9223372036854775808 1.79769e+308 inf
