source: |-
  #include <iostream>
  using namespace std;
  struct Point {
      int x, y;
      Point() : Point(-1, -1) {}
      Point(int x, int y = 7) : x(x), y(y) {}
  };
  int main() {
      Point a, b(1), c{2, 3}, d = 4;
      cout << a.x << " " << b.y << " " << c.y << " " << d.x << endl;
      return 0;
  }
stdout: |
  -1 7 3 4
