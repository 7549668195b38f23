source: |-
  #include <cmath>
  #include <iostream>
  using namespace std;
  int main() {
      cout << log(10) << " " << log2(1024) << " " << log10(1000) << " " << exp(1) << " "
           << (int)log10(1000) << " " << (int)log2(8) << endl;
      return 0;
  }
stdout: |
  2.30259 10 3 2.71828 3 3
