source: |-
  #include <iostream>
  #include <string>
  using namespace std;
  void change(string s) {
      s[0] = 'x';
  }
  int main() {
      string a = "cat", b = a;
      b[0] = 'b';
      change(a);
      cout << a << " " << b << endl;
      return 0;
  }
stdout: |
  cat bat
