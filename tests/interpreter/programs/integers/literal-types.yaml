source: |-
  #include <iostream>
  using namespace std;
  int main() {
      cout << sizeof(2147483647) << " " << sizeof(2147483648) << " " << sizeof(0xFFFFFFFF)
           << " " << -2147483648 << " " << 0xFFFFFFFF + 1 << " " << -1u << endl;
      return 0;
  }
stdout: |
  4 8 4 -2147483648 0 4294967295
