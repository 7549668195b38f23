source: |-
  #include <iostream>
  using namespace std;
  int main() {
      cout << (1 << 30) << " " << (-16 >> 2) << " " << (1u << 31) << " " << (0xFFFFFFFFu >> 4)
           << " " << (1LL << 62) << " " << (1ULL << 63) << endl;
      return 0;
  }
stdout: |
  1073741824 -4 2147483648 268435455 4611686018427387904 9223372036854775808
