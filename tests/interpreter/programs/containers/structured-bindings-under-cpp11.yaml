source: |-
  #include <iostream>
  #include <utility>
  using namespace std;
  int main() {
      pair<int, int> p = {3, 4};
      auto [a, b] = p;
      cout << a * b << endl;
      return 0;
  }
stdout: |
  12
