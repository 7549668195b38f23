source: |-
  #include <cstdio>
  #include <iostream>
  using namespace std;
  int main() {
      printf("[%*d][%.*f]\n", 4, 7, 2, 1.005);
      return 0;
  }
stdout: |
  [   7][1.00]
