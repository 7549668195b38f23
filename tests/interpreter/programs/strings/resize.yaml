source: |-
  #include <iostream>
  #include <string>
  using namespace std;
  int main() {
      string s = "abc";
      s.resize(5, '.');
      cout << s << endl;
      s.resize(1);
      cout << s << endl;
      return 0;
  }
stdout: |
  abc..
  a
