source: |-
  #include <cmath>
  #include <iostream>
  using namespace std;
  int main() {
      cout << pow(2, 10) << " " << pow(2, 0.5) << " " << sqrt(144) << " " << cbrt(27) << " "
           << hypot(3, 4) << " " << pow(10, 6) << " " << (int)pow(10, 2) << " "
           << (long long)pow(2, 62) << endl;
      return 0;
  }
stdout: |
  1024 1.41421 12 3 5 1e+06 100 4611686018427387904
