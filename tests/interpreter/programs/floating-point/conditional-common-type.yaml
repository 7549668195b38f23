source: |-
  #include <iostream>
  using namespace std;
  int main() {
      bool b = true;
      cout << (b ? 1 : 2.5) / 2 << " " << (b ? 'a' : 0) << " " << (b ? 'a' : 'b') << " "
           << (b ? -1 : 0u) << endl;
      return 0;
  }
stdout: |
  0.5 97 a 4294967295
