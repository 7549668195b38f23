source: |-
  #include <iostream>
  #include <string>
  using namespace std;
  int main() {
      string s;
      s += 65;
      s += '0' + 7;
      s += char('a' + 1);
      cout << s << endl;
      s = 66;
      cout << s << endl;
      return 0;
  }
stdout: |
  A7b
  B
