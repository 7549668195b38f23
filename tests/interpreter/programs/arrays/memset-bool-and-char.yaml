source: |-
  #include <cstring>
  #include <iostream>
  using namespace std;
  int main() {
      bool b[3];
      char s[4] = {};
      memset(b, true, sizeof b);
      memset(s, 'z', 3);
      cout << b[2] << " " << s << endl;
      return 0;
  }
stdout: |
  1 zzz
