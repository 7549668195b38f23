source: |-
  #include <iostream>
  using namespace std;
  long long sumTo(int n) {
      return n ? n + sumTo(n - 1) : 0;
  }
  int main() {
      cout << sumTo(100000) << endl;
      return 0;
  }
stdout: |
  5000050000
