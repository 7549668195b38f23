source: |-
  #include <cctype>
  #include <iostream>
  #include <string>
  using namespace std;
  int main() {
      for (char c : string("aZ5 !"))
          cout << !!isalpha(c) << " " << !!isdigit(c) << " " << !!isupper(c) << " "
               << !!islower(c) << " " << !!isspace(c) << " " << !!ispunct(c) << " "
               << !!isalnum(c) << endl;
      return 0;
  }
stdout: |
  1 0 0 1 0 0 1
  1 0 1 0 0 0 1
  0 1 0 0 0 0 1
  0 0 0 0 1 0 0
  0 0 0 0 0 1 0
