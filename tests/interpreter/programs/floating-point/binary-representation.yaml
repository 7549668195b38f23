source: |-
  #include <cstdio>
  #include <iostream>
  using namespace std;
  int main() {
      cout << (0.1 + 0.2 == 0.3) << endl;
      printf("%.20f\n", 0.1 + 0.2);
      return 0;
  }
stdout: |
  0
  0.30000000000000004441
