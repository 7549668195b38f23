source: |-
  #include <cstdio>
  #include <iostream>
  using namespace std;
  int main() {
      int a, b;
      while (~scanf("%d %d", &a, &b)) printf("%d\n", a + b);
      return 0;
  }
stdin: |
  1 2
  3 4
stdout: |
  3
  7
