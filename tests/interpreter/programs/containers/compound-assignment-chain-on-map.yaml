source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
      map<int, int> ways;
      (ways[1] += 9) %= 7;
      cout << ways[1] << endl;
  }
stdout: |
  2
