source: |-
  #include <iostream>
  using namespace std;
  int main() {
      unsigned char a = 200, b = 100;
      char c = 'a';
      cout << a + b << " " << ~a << " " << +c << " " << c + 1 << " " << sizeof(a + b) << endl;
      return 0;
  }
stdout: |
  300 -201 97 98 4
