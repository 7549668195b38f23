standard: c++17
source: |-
  #include <iostream>
  using namespace std;
  int main() {
      auto twice = [](auto x) { return x + x; };
      cout << twice(2) << " " << twice(1.25) << endl;
      return 0;
  }
stdout: |
  4 2.5
