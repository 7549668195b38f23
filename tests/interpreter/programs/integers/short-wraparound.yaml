source: |-
  #include <iostream>
  using namespace std;
  int main() {
      short s = 32767;
      s++;
      unsigned short u = 0;
      u--;
      cout << s << " " << u << " " << u + 1 << " " << s - 1 << endl;
      return 0;
  }
stdout: |
  -32768 65535 65536 -32769
