source: |-
  #include <bits/stdc++.h>
  using namespace std;
  long long pow(long long base, long long exponent) { return -1; }
  int main() { cout << pow(2LL, 3LL) << " " << pow(2, 3) << " " << pow(2.5, 2) << endl; }
stdout: |
  -1 8 6.25
