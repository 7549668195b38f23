source: |-
  #include <iostream>
  using namespace std;
  int main() {
      bool b[1];
      char c[1];
      float f[1];
      unsigned u[1];
      int n = 256;
      b[0] = n;
      c[0] = n + 65;
      f[0] = 0.1;
      u[0] = -n;
      cout << b[0] << " " << c[0] << " " << (f[0] == 0.1f) << " " << u[0] << endl;
      return 0;
  }
stdout: |
  1 A 1 4294967040
