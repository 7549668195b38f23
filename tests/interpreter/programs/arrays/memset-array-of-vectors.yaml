source: |-
  #include <bits/stdc++.h>
  using namespace std;
  vector<int> graph[10];
  int main() {
      graph[1].push_back(2);
      memset(graph, 0, sizeof graph);
      cout << graph[1].size() << endl;
  }
stdout: |
  0
