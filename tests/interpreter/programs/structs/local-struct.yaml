source: |-
  #include <iostream>
  using namespace std;
  int main() {
      struct Range {
          int low, high;
          int length() { return high - low; }
      };
      Range r = {2, 9};
      cout << r.length() << endl;
      return 0;
  }
stdout: |
  7
