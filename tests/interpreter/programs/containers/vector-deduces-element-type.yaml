standard: c++17
source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
      vector grid(2, vector<int>(3, 7));
      cout << grid[1][2] << endl;
  }
stdout: |
  7
