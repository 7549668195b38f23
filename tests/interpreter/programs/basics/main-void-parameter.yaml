source: |-
  #include <cstdio>
  #include <iostream>
  using namespace std;
  int main(void) {
      puts("ok");
      return 0;
  }
stdout: |
  ok
