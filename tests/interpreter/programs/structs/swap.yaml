source: |-
  #include <algorithm>
  #include <iostream>
  using namespace std;
  struct Point {
      int x, y;
  };
  int main() {
      Point a[2] = {{1, 2}, {3, 4}};
      Point& first = a[0];
      swap(a[0], a[1]);
      cout << first.x << " " << a[1].y << endl;
      return 0;
  }
stdout: |
  3 2
