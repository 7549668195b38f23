source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
      bitset<8> bits;
      cin >> bits;
      cout << bits.to_ulong() << endl;
  }
stdin: |
  101
stdout: |
  5
