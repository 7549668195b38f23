source: |-
  #include <iostream>
  using namespace std;
  struct Point {
      int x, y;
  };
  Point origin;
  Point shift(Point p) {
      p.x++;
      return p;
  }
  Point getOrigin() {
      return origin;
  }
  int main() {
      Point a = {1, 2}, b = shift(a), c = getOrigin();
      c.x = 5;
      cout << a.x << " " << b.x << " " << origin.x << endl;
      return 0;
  }
stdout: |
  1 2 0
