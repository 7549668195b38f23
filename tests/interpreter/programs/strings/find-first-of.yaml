source: |-
  #include <iostream>
  #include <string>
  using namespace std;
  int main() {
      string s = "  hi, you ";
      cout << s.find_first_not_of(' ') << " " << s.find_last_not_of(" ") << " "
           << s.find_first_of(",!") << " " << s.find_last_of("io") << endl;
      return 0;
  }
stdout: |
  2 8 4 7
