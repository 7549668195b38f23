source: |-
  #include <iostream>
  #include <numeric>
  #include <vector>
  using namespace std;
  struct Sets {
      int find(int x) { return parent[x] == x ? x : parent[x] = find(parent[x]); }
      Sets(int n) : parent(n) { iota(parent.begin(), parent.end(), 0); }
      vector<int> parent;
  };
  int main() {
      Sets s(4);
      s.parent[0] = 1;
      s.parent[1] = 3;
      cout << s.find(0) << endl;
      return 0;
  }
stdout: |
  3
