source: |-
  #include <iostream>
  using namespace std;
  #define SQUARE(x) x* x
  #define SAFE_SQUARE(x) ((x) * (x))
  int main() {
      cout << SQUARE(1 + 2) << " " << SAFE_SQUARE(1 + 2) << endl;
      return 0;
  }
stdout: |
  5 9
