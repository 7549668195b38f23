source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
      string text = "xy";
      text.insert(1, "abc", 2);
      cout << text << endl;
  }
stdout: |
  xaby
