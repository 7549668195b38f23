source: |-
  #include <cstdio>
  #include <cstring>
  #include <iostream>
  #include <string>
  using namespace std;
  int main() {
      char a[10] = "abc";
      string s = a;
      s += a;
      strcpy(a, s.c_str());
      printf("%s %s\n", a, s.c_str());
      cout << (s == a) << endl;
      return 0;
  }
stdout: |
  abcabc abcabc
  1
