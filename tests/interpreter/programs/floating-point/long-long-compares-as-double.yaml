source: |-
  #include <iostream>
  using namespace std;
  int main() {
      long long x = 9007199254740993;
      cout << (x == 9007199254740992.0) << " " << (long long)(double)x << " "
           << (long long)1e18 + 1 << endl;
      return 0;
  }
stdout: |
  1 9007199254740992 1000000000000000001
