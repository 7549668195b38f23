source: |-
  #include <iostream>
  using namespace std;
  namespace geometry {
  int sides = 4;
  int perimeter(int a) {
      return a * sides;
  }
  }  // namespace geometry
  int main() {
      cout << geometry::perimeter(3) << endl;
      using namespace geometry;
      cout << sides << endl;
      return 0;
  }
stdout: |
  12
  4
