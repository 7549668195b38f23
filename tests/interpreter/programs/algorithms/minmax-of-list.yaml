source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
      pair<int, int> extremes = minmax({3, 1, 2});
      cout << extremes.first << " " << extremes.second << endl;
  }
stdout: |
  1 3
