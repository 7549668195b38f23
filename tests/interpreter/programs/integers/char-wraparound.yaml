source: |-
  #include <iostream>
  using namespace std;
  int main() {
      char c = 127;
      c++;
      unsigned char u = 255;
      u += 2;
      signed char s = 200;
      cout << (int)c << " " << (int)u << " " << (int)s << endl;
      return 0;
  }
stdout: |
  -128 1 -56
