source: |-
  #include <iostream>
  using namespace std;
  int main() {
      unsigned a = 0;
      a--;
      cout << a << " " << a + 2 << " " << a * a << " " << a / 2 << " " << -a << endl;
      return 0;
  }
stdout: |
  4294967295 1 1 2147483647 1
