source: |-
  #include <cstdio>
  #include <iostream>
  using namespace std;
  int main() {
      char s[32];
      int n = sprintf(s, "%02d:%02d", 7, 5);
      cout << s << " " << n << endl;
      snprintf(s, 4, "%d", 123456);
      cout << s << endl;
      return 0;
  }
stdout: |
  07:05 5
  123
