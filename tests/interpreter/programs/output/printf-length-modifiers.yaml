source: |-
  #include <cstdio>
  #include <iostream>
  using namespace std;
  int main() {
      printf("%lld %llu %u %ld %hd %zu\n", -(1LL << 62), ~0ULL, -1, 5L, (short)-3,
             sizeof(int));
      return 0;
  }
stdout: |
  -4611686018427387904 18446744073709551615 4294967295 5 -3 4
