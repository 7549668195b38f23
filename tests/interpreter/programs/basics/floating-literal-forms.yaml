source: |-
  #include <iostream>
  using namespace std;
  int main() {
      cout << 1. << " " << .5 << " " << 1e3 << " " << 2.5E-2 << " " << 1.5f << " " << 1e+2
           << endl;
      return 0;
  }
stdout: |
  1 0.5 1000 0.025 1.5 100
