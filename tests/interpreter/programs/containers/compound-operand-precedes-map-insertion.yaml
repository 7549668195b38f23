standard: c++17
source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
      map<int, int> sizes;
      sizes[6] += sizes.size();
      cout << sizes[6] << endl;
  }
stdout: |
  0
