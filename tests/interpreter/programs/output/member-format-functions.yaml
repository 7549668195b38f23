source: |-
  #include <algorithm>
  #include <iostream>
  using namespace std;
  int main() {
      cout.precision(3);
      cout.setf(ios::fixed);
      cout.width(8);
      cout.fill('#');
      cout << 1.5;
      cout.put('\n');
      return 0;
  }
stdout: |
  ###1.500
