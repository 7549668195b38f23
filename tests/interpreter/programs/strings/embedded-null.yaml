source: |-
  #include <cstring>
  #include <iostream>
  #include <string>
  using namespace std;
  int main() {
      string s = "ab";
      s += '\0';
      s += "c";
      cout << s.size() << " " << strlen(s.c_str()) << endl;
      return 0;
  }
stdout: |
  4 2
