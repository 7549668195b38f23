source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
      string text = "x";
      text += {'a', 'b'};
      cout << text << endl;
  }
stdout: |
  xab
