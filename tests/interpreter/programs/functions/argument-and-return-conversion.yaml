source: |-
  #include <iostream>
  using namespace std;
  int half(double x) {
      return x / 2;
  }
  double echo(int x) {
      return x;
  }
  bool isOdd(int x) {
      return x % 2;
  }
  int main() {
      cout << half(7) << " " << echo(2.9) << " " << isOdd(-3) << endl;
      return 0;
  }
stdout: |
  3 2 1
