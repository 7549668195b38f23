source: |-
  #include <cstdint>
  #include <iostream>
  using namespace std;
  int main() {
      int64_t a = 1LL << 50;
      uint32_t b = -1;
      uint8_t c = 65;
      int16_t d = -5;
      size_t e = -1;
      cout << a << " " << b << " " << c << " " << d << " " << e << endl;
      return 0;
  }
stdout: |
  1125899906842624 4294967295 A -5 18446744073709551615
