source: |-
  #include <bitset>
  #include <iostream>
  #include <string>
  using namespace std;
  int main() {
      cout << (bitset<8>(-3)) << " " << (bitset<4>(string("1010")).to_ulong()) << " "
           << (bitset<40>(1LL << 35)) << endl;
      return 0;
  }
stdout: |
  11111101 10 0000100000000000000000000000000000000000
