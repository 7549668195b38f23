source: |-
  #include <iostream>
  using namespace std;
  int main() {
      for (char c = 'a'; c <= 'e'; c++) cout << c;
      return 0;
  }
stdout: abcde
