source: |-
  #include <cmath>
  #include <iostream>
  using namespace std;
  int main() {
      double z;
      cin >> z;
      cout << 1 / z << " " << -1 / z << " " << (isinf(1 / z) != 0) << " " << (1 / z > 1e308)
           << endl;
      return 0;
  }
stdin: "0"
stdout: |
  inf -inf 1 1
