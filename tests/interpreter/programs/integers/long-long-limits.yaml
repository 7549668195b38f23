source: |-
  #include <climits>
  #include <iostream>
  using namespace std;
  int main() {
      cout << LLONG_MAX << " " << LLONG_MIN << " " << ULLONG_MAX << " " << LONG_MAX << endl;
      return 0;
  }
stdout: |
  9223372036854775807 -9223372036854775808 18446744073709551615 9223372036854775807
