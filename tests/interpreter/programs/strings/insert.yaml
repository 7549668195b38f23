source: |-
  #include <iostream>
  #include <string>
  using namespace std;
  int main() {
      string s = "ad";
      s.insert(1, "bc");
      s.insert(0, 2, '-');
      s.insert(s.end(), '!');
      cout << s << endl;
      return 0;
  }
stdout: |
  --abcd!
