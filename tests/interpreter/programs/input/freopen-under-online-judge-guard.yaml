source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
  #ifdef LOCAL
      freopen("in.txt", "r", stdin);
  #endif
      int n;
      cin >> n;
      cout << n << endl;
  }
stdin: |
  4
stdout: |
  4
