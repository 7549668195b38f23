source: |-
  #include <iostream>
  using namespace std;
  int main() {
      long long a = 9223372036854775807, b = -1000000007;
      cout << a / b << " " << a % b << " " << -a / 10 << " " << -a % 10 << " "
           << 9007199254740991LL / 3 << endl;
      return 0;
  }
stdout: |
  -9223371972 291172003 -922337203685477580 -7 3002399751580330
