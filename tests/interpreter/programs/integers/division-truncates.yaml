source: |-
  #include <iostream>
  using namespace std;
  int main() {
      cout << 7 / 2 << " " << -7 / 2 << " " << 7 / -2 << " " << -7 / -2 << " " << -1 / 2
           << endl;
      return 0;
  }
stdout: |
  3 -3 -3 3 0
