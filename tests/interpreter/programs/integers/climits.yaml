source: |-
  #include <climits>
  #include <iostream>
  using namespace std;
  int main() {
      cout << INT_MAX << " " << INT_MIN << " " << UINT_MAX << " " << SHRT_MAX << " "
           << CHAR_MIN << " " << UCHAR_MAX << " " << CHAR_BIT << endl;
      return 0;
  }
stdout: |
  2147483647 -2147483648 4294967295 32767 -128 255 8
