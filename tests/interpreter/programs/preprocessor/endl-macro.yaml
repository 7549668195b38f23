source: |-
  #include <iostream>
  using namespace std;
  #define endl '\n'
  int main() {
      cout << 1 << endl;
      cout << 2 << endl;
      return 0;
  }
stdout: |
  1
  2
