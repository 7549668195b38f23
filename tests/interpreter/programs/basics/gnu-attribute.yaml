source: |-
  #include <bits/stdc++.h>
  using namespace std;
  inline __attribute__((always_inline)) int twice(int value) { return 2 * value; }
  int main() { cout << twice(4) << endl; }
stdout: |
  8
