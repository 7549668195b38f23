source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
      string text = "abcdef";
      text.replace(text.begin() + 1, text.begin() + 3, 4, '*');
      cout << text << endl;
      return 0;
  }
stdout: |
  a****def
