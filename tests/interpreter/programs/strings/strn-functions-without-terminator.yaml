source: |
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
    char code[3] = {'a', 'b', 'c'}, copy[8] = {};
    strncpy(copy, code, 3);
    strncat(copy, code, 2);
    cout << copy << " " << strncmp(copy, code, 3) << strncasecmp("ABD", code, 2) << endl;
  }
stdout: |
  abcab 00
