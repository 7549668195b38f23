source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
      bitset<8> bits(5);
      cout << (bits == 5) << (bits != 0) << endl;
  }
stdout: |
  11
