source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int a = 7;
      a *= 1.5;
      cout << a << endl;
      a /= 0.3;
      cout << a << endl;
      char c = 'a';
      c -= 32;
      cout << c << endl;
      a -= 0.5;
      cout << a << endl;
      return 0;
  }
stdout: |
  10
  33
  A
  32
