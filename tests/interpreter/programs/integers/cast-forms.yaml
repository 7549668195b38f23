source: |-
  #include <iostream>
  using namespace std;
  int main() {
      double d = 3.99;
      cout << (int)d << " " << int(-d) << " " << (static_cast<long long>(d * 1e10)) << " "
           << char(66) << " " << (double)7 / 2 << " " << double(7 / 2) << endl;
      return 0;
  }
stdout: |
  3 -3 39900000000 B 3.5 3
