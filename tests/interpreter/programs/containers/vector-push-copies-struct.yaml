source: |-
  #include <iostream>
  #include <vector>
  using namespace std;
  struct Point {
      int x, y;
  };
  int main() {
      vector<Point> v;
      Point p = {1, 2};
      v.push_back(p);
      p.x = 5;
      v.push_back(p);
      for (auto q : v) q.x = 0;
      cout << v[0].x << " " << v[1].x << endl;
      return 0;
  }
stdout: |
  1 5
