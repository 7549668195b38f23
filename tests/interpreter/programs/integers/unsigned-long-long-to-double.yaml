source: |-
  #include <iostream>
  using namespace std;
  int main() {
      unsigned long long x = 18446744073709551615ULL;
      double d = x;
      cout << d << " " << (double)(x / 2 + 1) << " " << (unsigned long long)1e19 << endl;
      return 0;
  }
stdout: |
  1.84467e+19 9.22337e+18 10000000000000000000
