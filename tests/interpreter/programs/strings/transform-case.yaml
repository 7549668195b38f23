source: |-
  #include <algorithm>
  #include <cctype>
  #include <iostream>
  #include <string>
  using namespace std;
  int main() {
      string s = "MiXed 1";
      transform(s.begin(), s.end(), s.begin(), ::tolower);
      cout << s << endl;
      return 0;
  }
stdout: |
  mixed 1
