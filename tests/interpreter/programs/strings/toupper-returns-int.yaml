source: |-
  #include <cctype>
  #include <iostream>
  using namespace std;
  int main() {
      cout << toupper('a') << " " << (char)toupper('a') << " " << (char)tolower('1') << endl;
      return 0;
  }
stdout: |
  65 A 1
