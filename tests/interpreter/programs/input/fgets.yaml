source: |-
  #include <cstdio>
  #include <cstring>
  #include <iostream>
  using namespace std;
  int main() {
      char s[20];
      while (fgets(s, sizeof s, stdin)) cout << strlen(s) << endl;
      return 0;
  }
stdin: |
  one two
  three
stdout: |
  8
  6
