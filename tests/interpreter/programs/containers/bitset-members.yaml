source: |-
  #include <algorithm>
  #include <bitset>
  #include <iostream>
  #include <string>
  using namespace std;
  int main() {
      bitset<8> b(5);
      b.set(7);
      b.flip(0);
      b[1] = 1;
      b.reset(2);
      cout << b << " " << b.count() << " " << b.test(7) << " " << b.to_ulong() << " "
           << b.any() << " " << b.size() << " " << b.to_string() << endl;
      return 0;
  }
stdout: |
  10000010 2 1 130 1 8 10000010
