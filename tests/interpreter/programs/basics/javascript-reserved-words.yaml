source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int var = 1, let = 2, undefined = 3, arguments = 4, eval = 5, yield = 6, await = 7,
          in = 8, null = 9, NaN = 10;
      cout << var + let + undefined + arguments + eval + yield + await + in + null + NaN
           << endl;
      return 0;
  }
stdout: |
  55
