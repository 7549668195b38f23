source: |-
  #include <functional>
  #include <iostream>
  using namespace std;
  int main() {
      function<int(int)> f = [&](int n) { return n < 2 ? 1 : n * f(n - 1); };
      cout << f(6) << endl;
      return 0;
  }
stdout: |
  720
