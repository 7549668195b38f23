source: |-
  #include <cstdio>
  #include <iostream>
  using namespace std;
  int main() {
      printf("%x %X %#x %o %#o %02x\n", 255, 255, 255, 8, 8, 10);
      return 0;
  }
stdout: |
  ff FF 0xff 10 010 0a
