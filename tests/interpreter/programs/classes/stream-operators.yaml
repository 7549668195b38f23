source: |-
  #include <iostream>
  using namespace std;
  struct Point {
      int x, y;
      friend istream& operator>>(istream& in, Point& p) { return in >> p.x >> p.y; }
  };
  ostream& operator<<(ostream& out, const Point& p) {
      out << '(' << p.x << ',' << p.y << ')';
      return out;
  }
  int main() {
      Point p;
      cin >> p;
      cout << p << " " << p << endl;
      return 0;
  }
stdin: 3 4
stdout: |
  (3,4) (3,4)
