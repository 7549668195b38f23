source: |-
  #include <bits/stdc++.h>
  using namespace std;
  struct Point {
      int x, y;
  };
  int main() {
      Point point = {.x = 1, .y = 2};
      cout << point.x << " " << point.y << endl;
  }
stdout: |
  1 2
