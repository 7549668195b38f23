source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int readInteger() {
      int value;
      cin >> value;
      return value;
  }
  int main() {
      vector<pair<int, int>> edges;
      edges.emplace_back(readInteger(), readInteger());
      cout << edges[0].first << " " << edges[0].second << endl;
  }
stdin: |
  1 2
stdout: |
  2 1
