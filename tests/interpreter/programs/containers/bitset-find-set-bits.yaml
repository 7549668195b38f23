source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
      bitset<100> bits;
      bits[3] = bits[70] = 1;
      for (int i = bits._Find_first(); i < 100; i = bits._Find_next(i)) cout << i << " ";
  }
stdout: "3 70 "
