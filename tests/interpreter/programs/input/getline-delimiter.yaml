source: |-
  #include <iostream>
  #include <string>
  using namespace std;
  int main() {
      string s;
      while (getline(cin, s, ',')) cout << s << endl;
      return 0;
  }
stdin: a,b c,d
stdout: |
  a
  b c
  d
