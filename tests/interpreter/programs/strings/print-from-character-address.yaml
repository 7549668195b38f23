source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
      string text = "hello";
      cout << &text[1] << endl;
      printf("%s\n", &text[2]);
  }
stdout: |
  ello
  llo
