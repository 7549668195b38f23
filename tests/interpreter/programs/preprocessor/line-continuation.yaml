source: |-
  #include <iostream>
  using namespace std;
  #define SWAP(a, b) \
      do {           \
          int t = a; \
          a = b;     \
          b = t;     \
      } while (0)
  int main() {
      int x = 1, y = 2;
      SWAP(x, y);
      cout << x << " " << y << endl;
      return 0;
  }
stdout: |
  2 1
