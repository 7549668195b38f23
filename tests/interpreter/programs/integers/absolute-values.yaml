source: |-
  #include <cmath>
  #include <cstdlib>
  #include <iostream>
  using namespace std;
  int main() {
      cout << abs(-3) << " " << llabs(-9000000000000000001LL) << " " << abs(-5000000000LL)
           << " " << abs(-2.5) << " " << fabs(-3) << endl;
      return 0;
  }
stdout: |
  3 9000000000000000001 5000000000 2.5 3
