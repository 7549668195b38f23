source: |-
  #include <cmath>
  #include <iostream>
  using namespace std;
  int main() {
      double x;
      cin >> x;
      double r = sqrt(x);
      cout << r << " " << (r == r) << " " << (isnan(r) != 0) << endl;
      return 0;
  }
stdin: "-1"
stdout: |
  -nan 0 1
