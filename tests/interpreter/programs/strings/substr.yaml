source: |-
  #include <iostream>
  #include <string>
  using namespace std;
  int main() {
      string s = "abcdef";
      cout << s.substr(2) << " " << s.substr(1, 3) << " " << s.substr(4, 99) << " "
           << s.substr(6).empty() << endl;
      return 0;
  }
stdout: |
  cdef bcd ef 1
