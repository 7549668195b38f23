source: |-
  #include <cstring>
  #include <iostream>
  using namespace std;
  int main() {
      char s[10];
      cin >> s + 1;
      cout << strlen(s + 1) << " " << s[1] << endl;
      return 0;
  }
stdin: |
  hello
stdout: |
  5 h
