source: |-
  #include <iostream>
  using namespace std;
  #pragma GCC optimize(2)
  int main() {
      cout << (__LINE__ > 1) << endl;
      return 0;
  }
stdout: |
  1
