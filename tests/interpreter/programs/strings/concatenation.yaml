source: |-
  #include <iostream>
  #include <string>
  using namespace std;
  int main() {
      string a = "ab";
      string b = a + "c" + 'd';
      b += a;
      b = '<' + b + ">";
      cout << b << " " << b.length() << endl;
      return 0;
  }
stdout: |
  <abcdab> 8
