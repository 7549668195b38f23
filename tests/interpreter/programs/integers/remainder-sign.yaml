source: |-
  #include <iostream>
  using namespace std;
  int main() {
      cout << 7 % 3 << " " << -7 % 3 << " " << 7 % -3 << " " << -6 % 3 << endl;
      return 0;
  }
stdout: |
  1 -1 1 0
