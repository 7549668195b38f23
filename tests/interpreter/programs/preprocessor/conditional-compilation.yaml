source: |-
  #include <iostream>
  using namespace std;
  #define LEVEL 2
  #if LEVEL > 2
  int x = 1;
  #elif defined(LEVEL) && !defined(OTHER)
  int x = 2;
  #else
  int x = 3;
  #endif
  int main() {
      cout << x << endl;
      return 0;
  }
stdout: |
  2
