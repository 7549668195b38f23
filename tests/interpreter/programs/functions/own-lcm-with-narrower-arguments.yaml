source: |
  #include <bits/stdc++.h>
  using namespace std;
  long long lcm(long long a, long long b) { return a / __gcd(a, b) * b; }
  int main() {
    int a = 1000003, b = 999983;
    cout << lcm(a, b) << endl;
  }
stdout: |
  999985999949
