standard: c++17
source: |-
  #include <iostream>
  #include <map>
  #include <string>
  using namespace std;
  struct Point {
      int x, y;
  };
  int main() {
      map<string, int> m = {{"a", 1}, {"b", 2}};
      for (auto& [key, value] : m) value *= 10;
      Point p = {1, 2};
      auto [x, y] = p;
      x = 9;
      cout << m["b"] << " " << p.x << " " << x + y << endl;
      return 0;
  }
stdout: |
  20 1 11
