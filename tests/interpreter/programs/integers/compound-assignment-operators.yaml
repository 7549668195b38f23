source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int a = 100;
      a %= 33;
      a <<= 4;
      a |= 3;
      a &= 29;
      a ^= 6;
      a >>= 1;
      cout << a << endl;
      return 0;
  }
stdout: |
  11
