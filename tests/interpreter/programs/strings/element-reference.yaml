source: |-
  #include <algorithm>
  #include <iostream>
  #include <string>
  using namespace std;
  int main() {
      string s = "abc";
      for (char& c : s) c -= 32;
      swap(s[0], s[2]);
      char& r = s[1];
      r++;
      cout << s << endl;
      return 0;
  }
stdout: |
  CCA
