source: |-
  #include <iostream>
  #include <vector>
  using namespace std;
  struct Point {
      int x, y;
  };
  void bump(int& v) {
      v++;
  }
  int main() {
      int a[2][2] = {};
      Point p = {1, 2};
      vector<int> v(2);
      bump(a[1][0]);
      bump(p.y);
      bump(v[1]);
      cout << a[1][0] << " " << p.y << " " << v[1] << endl;
      return 0;
  }
stdout: |
  1 3 1
