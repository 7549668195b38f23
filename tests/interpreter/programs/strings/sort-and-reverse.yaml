source: |-
  #include <algorithm>
  #include <iostream>
  #include <string>
  using namespace std;
  int main() {
      string s = "banana";
      sort(s.begin(), s.end());
      cout << s << endl;
      reverse(s.begin(), s.end());
      cout << s << " " << string(s.rbegin(), s.rend()) << endl;
      return 0;
  }
stdout: |
  aaabnn
  nnbaaa aaabnn
