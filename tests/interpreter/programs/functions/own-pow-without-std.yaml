source: |
  #include <cmath>
  #include <cstdio>
  long long pow(long long base, long long exponent) { return exponent ? base * pow(base, exponent - 1) : 1; }
  int main() { printf("%lld\n", pow(3LL, 39)); }
stdout: |
  4052555153018976267
