source: |-
  #include <functional>
  #include <iostream>
  using namespace std;
  function<int(int)> makeAdder(int n) {
      return [n](int x) { return x + n; };
  }
  int main() {
      auto a = makeAdder(1), b = makeAdder(10);
      cout << a(1) << " " << b(1) << endl;
      return 0;
  }
stdout: |
  2 11
