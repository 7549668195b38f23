source: |-
  #include <algorithm>
  #include <iostream>
  #include <utility>
  #include <vector>
  using namespace std;
  int main() {
      vector<pair<int, int>> v = {{2, 1}, {1, 9}, {2, 0}};
      sort(v.begin(), v.end());
      for (auto p : v) cout << p.first << " " << p.second << endl;
      return 0;
  }
stdout: |
  1 9
  2 0
  2 1
