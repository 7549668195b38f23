source: |-
  #include <iostream>
  #include <string>
  using namespace std;
  int main() {
      string s;
      while (getline(cin, s)) cout << s.size() << endl;
      return 0;
  }
stdin: |-
  a

  last
stdout: |
  1
  0
  4
