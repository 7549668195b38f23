source: |-
  #include <iomanip>
  #include <iostream>
  using namespace std;
  int main() {
      cout << fixed << setprecision(2);
      cout << 3.14159 << " " << 2.0 << " " << 5 << " " << 1e10 << " " << 0.005 << endl;
      return 0;
  }
stdout: |
  3.14 2.00 5 10000000000.00 0.01
