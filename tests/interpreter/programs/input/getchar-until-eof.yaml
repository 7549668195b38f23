source: |-
  #include <cstdio>
  #include <iostream>
  using namespace std;
  int main() {
      int c, n = 0;
      while ((c = getchar()) != EOF) n++;
      cout << n << " " << c << endl;
      return 0;
  }
stdin: |-
  ab
  c
stdout: |
  4 -1
