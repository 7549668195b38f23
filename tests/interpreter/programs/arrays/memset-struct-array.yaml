source: |-
  #include <cstring>
  #include <iostream>
  using namespace std;
  struct Edge {
      int to;
      long long weight;
  } edges[2];
  int main() {
      memset(edges, -1, sizeof edges);
      cout << edges[1].to << " " << edges[1].weight << endl;
      return 0;
  }
stdout: |
  -1 -1
