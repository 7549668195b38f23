source: |-
  #include <iostream>
  using namespace std;
  int main() {
      ios_base::sync_with_stdio(false);
      cin.tie(nullptr);
      cout.tie(0);
      int n;
      cin >> n;
      cout << n * n << '\n';
      return 0;
  }
stdin: |
  4
stdout: |
  16
