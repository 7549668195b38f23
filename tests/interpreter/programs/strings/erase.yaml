source: |-
  #include <iostream>
  #include <string>
  using namespace std;
  int main() {
      string s = "abcdefgh";
      s.erase(6);
      s.erase(1, 2);
      s.erase(s.begin());
      cout << s << endl;
      s.erase(s.begin(), s.begin() + 2);
      cout << s << endl;
      return 0;
  }
stdout: |
  def
  f
