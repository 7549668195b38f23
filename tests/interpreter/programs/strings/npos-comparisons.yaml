source: |-
  #include <iostream>
  #include <string>
  using namespace std;
  int main() {
      string s = "abc";
      int index = s.find('z');
      cout << index << " " << (s.find('z') == string::npos) << " " << (s.find('z') == -1)
           << " " << (index == s.npos) << " " << (s.find('z') >= 0) << endl;
      return 0;
  }
stdout: |
  -1 1 1 1 1
