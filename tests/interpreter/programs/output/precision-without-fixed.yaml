source: |-
  #include <iomanip>
  #include <iostream>
  using namespace std;
  int main() {
      cout << setprecision(3);
      cout << 3.14159 << " " << 1234.5 << " " << 0.5 << " " << 100.0 << endl;
      return 0;
  }
stdout: |
  3.14 1.23e+03 0.5 100
