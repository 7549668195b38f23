source: |-
  #include <iostream>
  using namespace std;
  inline int twice(register int x) {
      return 2 * x;
  }
  int main() {
      for (register int i = 0; i < 2; i++) cout << twice(i) << endl;
      return 0;
  }
stdout: |
  0
  2
