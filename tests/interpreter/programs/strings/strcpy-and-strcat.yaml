source: |-
  #include <cstring>
  #include <iostream>
  using namespace std;
  int main() {
      char s[20];
      strcpy(s, "foo");
      strcat(s, "bar");
      strncat(s, "xyz", 1);
      strncpy(s, "ZZZ", 2);
      cout << s << endl;
      return 0;
  }
stdout: |
  ZZobarx
