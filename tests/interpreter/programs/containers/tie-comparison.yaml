source: |-
  #include <iostream>
  #include <tuple>
  using namespace std;
  int main() {
      int a = 1, b = 5, c = 1, d = 7;
      cout << (tie(a, b) < tie(c, d)) << endl;
      tie(a, b) = make_pair(b, a + b);
      cout << a << " " << b << endl;
      return 0;
  }
stdout: |
  1
  5 6
