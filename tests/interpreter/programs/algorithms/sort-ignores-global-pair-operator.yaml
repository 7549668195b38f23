source: |-
  #include <bits/stdc++.h>
  using namespace std;
  bool operator<(const pair<int, int>& a, const pair<int, int>& b) { return a.second < b.second; }
  int main() {
      vector<pair<int, int>> points{{1, 5}, {2, 1}};
      sort(points.begin(), points.end());
      cout << points[0].first << endl;
  }
stdout: |
  1
