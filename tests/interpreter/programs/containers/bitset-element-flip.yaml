source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
      bitset<4> bits;
      bits[1].flip();
      cout << bits << endl;
  }
stdout: |
  0010
