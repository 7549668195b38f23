source: |-
  #include <cstdio>
  #include <iostream>
  using namespace std;
  int main() {
      printf("%c%c %d [%5s][%-5s][%.2s] 100%%\n", 'A', 66, 'a', "ab", "ab", "abcd");
      return 0;
  }
stdout: |
  AB 97 [   ab][ab   ][ab] 100%
