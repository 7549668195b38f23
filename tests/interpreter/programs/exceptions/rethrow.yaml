source: |-
  #include <iostream>
  #include <string>
  using namespace std;
  int main() {
      try {
          try {
              throw string("inner");
          } catch (string& s) {
              s += "!";
              throw;
          }
      } catch (const string& s) {
          cout << s << endl;
      }
      return 0;
  }
stdout: |
  inner!
