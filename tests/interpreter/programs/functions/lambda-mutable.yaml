source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int n = 0;
      auto tick = [n]() mutable { return ++n; };
      tick();
      cout << tick() << " " << n << endl;
      return 0;
  }
stdout: |
  2 0
