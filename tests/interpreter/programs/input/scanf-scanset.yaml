source: |-
  #include <cstdio>
  #include <iostream>
  using namespace std;
  int main() {
      char s[30];
      scanf("%*d%*[^\n]\n%[^\n]", s);
      puts(s);
      return 0;
  }
stdin: |
  5 skip this
  keep this
stdout: |
  keep this
