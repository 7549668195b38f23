source: |-
  #include <iostream>
  using namespace std;
  #define N 2 + 3
  int main() {
      cout << N * 2 << endl;
      return 0;
  }
stdout: |
  8
