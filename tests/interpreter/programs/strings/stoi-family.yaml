source: |-
  #include <iostream>
  #include <string>
  using namespace std;
  int main() {
      cout << stoi(" -42abc") << " " << stoll("9007199254740993") << " " << stod("2.5e1")
           << " " << stoi("101", nullptr, 2) << " " << stoi("ff", 0, 16) << endl;
      return 0;
  }
stdout: |
  -42 9007199254740993 25 5 255
