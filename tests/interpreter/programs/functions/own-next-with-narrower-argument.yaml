source: |
  #include <bits/stdc++.h>
  using namespace std;
  long long next(long long n) { return n % 2 ? 3 * n + 1 : n / 2; }
  int main() {
    int start = 7;
    cout << next(start) << endl;
  }
stdout: |
  22
