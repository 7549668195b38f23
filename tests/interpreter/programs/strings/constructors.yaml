source: |-
  #include <iostream>
  #include <string>
  using namespace std;
  int main() {
      string a(3, 'x'), b("hello", 2), c(string("hello"), 2), d(c.begin(), c.end() - 1),
          e = {'o', 'k'};
      cout << a << " " << b << " " << c << " " << d << " " << e << endl;
      return 0;
  }
stdout: |
  xxx he llo ll ok
