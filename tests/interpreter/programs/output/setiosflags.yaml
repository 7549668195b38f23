source: |-
  #include <iomanip>
  #include <iostream>
  using namespace std;
  int main() {
      cout << setiosflags(ios::fixed | ios::showpos) << setprecision(1) << 2.25
           << resetiosflags(ios::showpos) << ' ' << 1.0 << flush;
      return 0;
  }
stdout: +2.2 1.0
