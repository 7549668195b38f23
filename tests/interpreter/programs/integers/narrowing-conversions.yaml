source: |-
  #include <iostream>
  using namespace std;
  int main() {
      long long x = 0x1234567890ABCDEF;
      cout << (int)x << " " << (short)x << " " << (int)(char)x << " " << (unsigned)x << " "
           << (unsigned long long)-1 << endl;
      return 0;
  }
stdout: |
  -1867788817 -12817 -17 2427178479 18446744073709551615
