source: |-
  #include <iostream>
  using namespace std;
  bool isOdd(int n);
  bool isEven(int n) {
      return n == 0 || isOdd(n - 1);
  }
  bool isOdd(int n) {
      return n != 0 && isEven(n - 1);
  }
  int main() {
      cout << isEven(10) << " " << isOdd(10) << endl;
      return 0;
  }
stdout: |
  1 0
