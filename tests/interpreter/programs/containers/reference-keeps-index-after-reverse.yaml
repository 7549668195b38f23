source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
      vector<pair<int, int>> points{{1, 1}, {2, 2}, {3, 3}};
      pair<int, int>& first = points[0];
      swap(points[0], points[2]);
      cout << first.first << endl;
      reverse(points.begin(), points.end());
      cout << first.first << endl;
  }
stdout: |
  3
  1
