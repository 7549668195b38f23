source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
      int powers[3] = {2, powers[0] * 2, powers[1] * 2};
      cout << powers[2] << endl;
  }
stdout: |
  8
