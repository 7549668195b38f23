source: |-
  #include <cstdio>
  #include <iostream>
  using namespace std;
  int main() {
      int *a = nullptr, *b = NULL, *c = 0;
      int x = 0;
      cout << (a == b) << " " << !c << endl;
      c = &x;
      if (c) puts("set");
      return 0;
  }
stdout: |
  1 1
  set
