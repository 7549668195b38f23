source: |-
  #include <iostream>
  using namespace std;
  int main() {
      cout << hex << 255 << ' ' << -1 << ' ' << oct << 8 << ' ' << showbase << uppercase
           << hex << 255 << ' ' << dec << 10 << endl;
      return 0;
  }
stdout: |
  ff ffffffff 10 0XFF 10
