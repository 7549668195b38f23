source: |-
  #include <iostream>
  #include <string>
  using namespace std;
  int main() {
      string s = "你好，世界";
      cout << s << " " << s.size() << " " << s.substr(3, 3) << " " << (int)s[0] << " "
           << sizeof("中") << endl;
      return 0;
  }
stdout: |
  你好，世界 15 好 -28 4
