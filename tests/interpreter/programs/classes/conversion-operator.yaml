source: |-
  #include <iostream>
  using namespace std;
  struct Ratio {
      int top, bottom;
      operator double() const { return 1.0 * top / bottom; }
  };
  int main() {
      Ratio r = {1, 4};
      double d = r;
      cout << d << endl;
      return 0;
  }
stdout: |
  0.25
