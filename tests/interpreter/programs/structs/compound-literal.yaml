source: |-
  #include <iostream>
  #include <vector>
  using namespace std;
  struct Point {
      int x, y;
  };
  int main() {
      vector<Point> v;
      v.push_back((Point){1, 2});
      v.push_back(Point{3, 4});
      v.push_back({5, 6});
      cout << v[0].y << " " << v[1].x << " " << v[2].y << endl;
      return 0;
  }
stdout: |
  2 3 6
