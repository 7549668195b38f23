source: |-
  #include <iostream>
  using namespace std;
  int main() {
      long long a = 0x123456789ABCDEF0, b = -256;
      cout << (a & b) << " " << (a | 255) << " " << (a ^ b) << " " << ~a << " " << (a >> 36)
           << " " << (b >> 4) << endl;
      return 0;
  }
stdout: |
  1311768467463790080 1311768467463790335 -1311768467463790096 -1311768467463790321 19088743 -16
