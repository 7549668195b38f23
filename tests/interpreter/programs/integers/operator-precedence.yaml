source: |-
  #include <iostream>
  using namespace std;
  int main() {
      cout << 2 + 3 * 4 % 5 << " " << (1 << 2 + 1) << " " << (5 & 3 == 3) << " "
           << (3 > 2 > 1) << " " << !0 + 1 << " " << (1 || 0 && 0) << " " << -2 * -3 << endl;
      return 0;
  }
stdout: |
  4 8 1 0 2 1 6
