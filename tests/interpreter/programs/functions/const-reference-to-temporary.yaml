source: |-
  #include <iostream>
  #include <string>
  using namespace std;
  int twice(const int& x) {
      return x * 2;
  }
  int main() {
      const string& s = string("ab") + "c";
      cout << twice(2 + 3) << " " << twice(2.9) << " " << s << endl;
      return 0;
  }
stdout: |
  10 4 abc
