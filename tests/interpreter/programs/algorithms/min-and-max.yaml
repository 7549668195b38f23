source: |-
  #include <algorithm>
  #include <iostream>
  #include <string>
  using namespace std;
  int main() {
      cout << min(2, 3) << " " << max(2.5, 1.0) << " " << max({4, 9, 2}) << " "
           << min('a', 'b') << " " << max(string("a"), string("b")) << " "
           << (max<long long>(1, 1LL << 40)) << endl;
      return 0;
  }
stdout: |
  2 2.5 9 a b 1099511627776
