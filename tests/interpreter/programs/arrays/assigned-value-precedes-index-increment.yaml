source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int prefixSums[5], length;
  int main() {
      prefixSums[0] = 100;
      prefixSums[++length] = prefixSums[length] + 5;
      cout << prefixSums[1] << endl;
  }
stdout: |
  105
