source: |-
  #include <iostream>
  using namespace std;
  int main() {
      cout << true << boolalpha << true << (1 > 2) << noboolalpha << showpos << 1 << showpoint
           << 2.0 << endl;
      return 0;
  }
stdout: |
  1truefalse+1+2.00000
