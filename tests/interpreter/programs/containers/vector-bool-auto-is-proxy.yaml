source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
      vector<bool> flags(2, true);
      auto first = flags[0];
      flags[0] = false;
      cout << first << endl;
  }
stdout: |
  0
