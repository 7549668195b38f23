source: |-
  #include <iostream>
  using namespace std;
  int main() {
      long long a = -999999999, b = 999999998, m = 1000000007;
      cout << a * b % m << " " << (a * b + 5) % m << " " << (a * b % m + m) % m << endl;
      return 0;
  }
stdout: |
  -72 -67 999999935
