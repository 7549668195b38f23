standard: c++17
source: |-
  #include <iostream>
  #include <numeric>
  using namespace std;
  int main() {
      cout << gcd(-12, 18) << " " << lcm(4, 6) << endl;
  }
stdout: |
  6 12
