source: |-
  #include <iostream>
  using namespace std;
  struct Vec {
      int x, y;
      Vec operator+(const Vec& o) const { return {x + o.x, y + o.y}; }
      Vec operator-() const { return {-x, -y}; }
      Vec& operator+=(Vec o) { return *this = *this + o; }
  };
  Vec operator*(int k, Vec v) {
      return {k * v.x, k * v.y};
  }
  int main() {
      Vec a = {1, 2};
      a += 3 * -a;
      cout << a.x << " " << a.y << endl;
      return 0;
  }
stdout: |
  -2 -4
