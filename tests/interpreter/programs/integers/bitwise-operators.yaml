source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int a = 12, b = 10;
      cout << (a & b) << " " << (a | b) << " " << (a ^ b) << " " << ~a << " " << (a & -a)
           << endl;
      return 0;
  }
stdout: |
  8 14 6 -13 4
