source: |-
  #include <algorithm>
  #include <iostream>
  using namespace std;
  int main() {
      cout << __gcd(12, 18) << " " << __gcd(0, 5) << " " << __gcd(1LL << 60, 3LL << 55)
           << endl;
      return 0;
  }
stdout: |
  6 5 36028797018963968
