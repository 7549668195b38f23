source: |-
  #include <iostream>
  #include <vector>
  using namespace std;
  #define int long long
  signed main() {
      int x = 1e18;
      vector<int> v(1, x);
      cout << v[0] + 1 << " " << sizeof(int) << " " << (int)3e10 << endl;
  }
stdout: |
  1000000000000000001 8 30000000000
