source: |-
  #include <iostream>
  #include <string>
  #include <utility>
  #include <vector>
  using namespace std;
  struct Edge {
      int to, cost;
      Edge(int t, int c) : to(t), cost(c) {}
  };
  int main() {
      vector<Edge> e;
      e.emplace_back(1, 2);
      vector<pair<int, string>> p;
      p.emplace_back(3, "x");
      cout << e[0].cost << " " << p[0].second << endl;
      return 0;
  }
stdout: |
  2 x
