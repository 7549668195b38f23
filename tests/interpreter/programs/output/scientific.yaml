source: |-
  #include <iomanip>
  #include <iostream>
  using namespace std;
  int main() {
      cout << scientific << setprecision(2) << 12345.678 << endl;
      cout.unsetf(ios::scientific);
      cout << 12345.678 << endl;
      return 0;
  }
stdout: |
  1.23e+04
  1.2e+04
