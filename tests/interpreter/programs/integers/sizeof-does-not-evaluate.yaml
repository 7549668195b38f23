source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int a = 1;
      cout << sizeof(a++) << endl;
      cout << a << endl;
      return 0;
  }
stdout: |
  4
  1
