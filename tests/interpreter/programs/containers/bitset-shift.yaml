source: |-
  #include <algorithm>
  #include <bitset>
  #include <iostream>
  using namespace std;
  int main() {
      bitset<100> b;
      b[0] = 1;
      for (int w : {3, 40, 50}) b |= b << w;
      cout << b.count() << " " << b[93] << " " << (b >> 90).to_ulong() << " "
           << (~b & b).none() << endl;
      return 0;
  }
stdout: |
  8 1 9 1
