source: |-
  #include <iostream>
  using namespace std;
  int main() {
      cout << "a\tb\\c\"d\'e\?\x41\101\n" << '\'' << (int)'\0' << (int)'\a' << endl;
      return 0;
  }
stdout: |
  a	b\c"d'e?AA
  '07
