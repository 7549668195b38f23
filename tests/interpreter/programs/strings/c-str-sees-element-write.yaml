source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
      string text = "abc";
      const char* characters = text.c_str();
      text[0] = 'x';
      cout << characters << endl;
  }
stdout: |
  xbc
