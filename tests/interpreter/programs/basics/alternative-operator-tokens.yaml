source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int a = 1, b = 0;
      cout << (a and b) << " " << (a or b) << " " << not a << " " << (a xor 3) << endl;
      return 0;
  }
stdout: |
  0 1 0 2
