source: |-
  #include <iostream>
  #include <string>
  using namespace std;
  int main() {
      string s = "abc";
      int n = 0;
      for (int i = 0; s[i]; i++) n++;
      cout << n << " " << (s[s.size()] == '\0') << endl;
      return 0;
  }
stdout: |
  3 1
