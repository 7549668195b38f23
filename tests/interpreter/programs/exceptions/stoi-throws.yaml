source: |-
  #include <cstdio>
  #include <iostream>
  #include <stdexcept>
  #include <string>
  using namespace std;
  int main() {
      try {
          stoi("abc");
      } catch (const invalid_argument& e) {
          cout << e.what() << endl;
      }
      try {
          stoi("99999999999");
      } catch (const out_of_range&) {
          puts("too large");
      }
      return 0;
  }
stdout: |
  stoi
  too large
