source: |-
  #include <iostream>
  using namespace std;
  enum Color { RED, GREEN = 5, BLUE };
  int main() {
      Color c = BLUE;
      int table[BLUE + 1];
      cout << RED << " " << c << " " << c + 1 << " " << sizeof(table) << " "
           << (Color(5) == GREEN) << endl;
      return 0;
  }
stdout: |
  0 6 7 28 1
