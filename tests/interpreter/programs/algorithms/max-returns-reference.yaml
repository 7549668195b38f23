source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
      int low = 1, high = 2;
      const int& larger = max(low, high);
      high = 7;
      cout << larger << endl;
  }
stdout: |
  7
