source: |-
  #include <iostream>
  using namespace std;
  int main() {
      bool a = 5, b = 0.1, c = 1LL << 32, d = 0;
      d += 2;
      cout << a << " " << b << " " << c << " " << d << " " << a + b << " " << -a << endl;
      return 0;
  }
stdout: |
  1 1 1 1 2 -1
