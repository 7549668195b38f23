source: |-
  #include <iostream>
  using namespace std;
  int main() {
      cout << __builtin_popcount(255) << " " << __builtin_popcountll(-1LL) << " "
           << __builtin_clz(1) << " " << __builtin_ctz(48) << " "
           << __builtin_ctzll(1LL << 40) << " " << __builtin_clzll(1) << " "
           << __builtin_parity(7) << " " << __builtin_ffs(8) << endl;
      return 0;
  }
stdout: |
  8 64 31 4 40 63 1 4
