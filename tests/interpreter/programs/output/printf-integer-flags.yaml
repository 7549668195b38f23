source: |-
  #include <cstdio>
  #include <iostream>
  using namespace std;
  int main() {
      printf("[%5d][%-5d][%05d][%+d][% d][%.3d]\n", 42, 42, -42, 42, 42, 7);
      return 0;
  }
stdout: |
  [   42][42   ][-0042][+42][ 42][007]
