source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int a, b;
      cin >> a >> b;
      double p = a * b, q = a / b, r = b % 5, s = -a;
      cout << p << " " << q << " " << r << " " << s << " " << 1 / p << endl;
      return 0;
  }
stdin: 0 -5
stdout: |
  0 0 0 0 inf
