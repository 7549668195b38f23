source: |-
  #include <iostream>
  using namespace std;
  struct Point {
      int x, y;
  };
  int main() {
      Point p = {1, 2};
      int* q = &p.y;
      Point* r = &p;
      *q = 5;
      (*r).x = 4;
      cout << r->x << " " << r->y << endl;
      return 0;
  }
stdout: |
  4 5
