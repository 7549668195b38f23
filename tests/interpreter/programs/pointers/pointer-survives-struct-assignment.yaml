source: |-
  #include <iostream>
  using namespace std;
  struct Point {
      int x, y;
  };
  int main() {
      Point a = {1, 2}, b = {3, 4};
      int* p = &a.x;
      Point& r = a;
      a = b;
      cout << *p << " " << r.y << endl;
      return 0;
  }
stdout: |
  3 4
