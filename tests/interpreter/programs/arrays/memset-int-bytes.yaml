source: |-
  #include <cstring>
  #include <iostream>
  using namespace std;
  int main() {
      int a[2];
      for (int byte : {0, -1, 1, 0x3f, 0x7f, 0x80}) {
          memset(a, byte, sizeof(a));
          cout << a[1] << endl;
      }
      return 0;
  }
stdout: |
  0
  -1
  16843009
  1061109567
  2139062143
  -2139062144
