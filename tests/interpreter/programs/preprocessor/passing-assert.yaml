source: |-
  #include <cassert>
  #include <iostream>
  using namespace std;
  int main() {
      int x = 2;
      assert(x > 1 && "x is large");
      static_assert(sizeof(int) == 4, "int size");
      cout << x << endl;
      return 0;
  }
stdout: |
  2
