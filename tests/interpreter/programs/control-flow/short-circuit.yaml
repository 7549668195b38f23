source: |-
  #include <iostream>
  using namespace std;
  bool report(int n, bool r) {
      cout << n;
      return r;
  }
  int main() {
      report(1, false) && report(2, true);
      report(3, true) || report(4, true);
      report(5, false) || (report(6, true) && report(7, false));
      return 0;
  }
stdout: "13567"
