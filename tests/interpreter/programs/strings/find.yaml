source: |-
  #include <iostream>
  #include <string>
  using namespace std;
  int main() {
      string s = "abcabc";
      cout << s.find("bc") << " " << s.find('a', 1) << " " << s.rfind("bc") << " "
           << s.find("") << " " << s.find("z") << endl;
      return 0;
  }
stdout: |
  1 3 4 0 18446744073709551615
