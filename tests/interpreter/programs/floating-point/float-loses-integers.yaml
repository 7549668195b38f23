source: |-
  #include <iostream>
  using namespace std;
  int main() {
      float f = 16777216;
      f += 1;
      int n = 16777217;
      cout << (int)f << " " << (n == f) << " " << (int)(float)123456789 << endl;
      return 0;
  }
stdout: |
  16777216 1 123456792
