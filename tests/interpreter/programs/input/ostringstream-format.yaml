source: |-
  #include <iomanip>
  #include <iostream>
  #include <sstream>
  using namespace std;
  int main() {
      ostringstream stream;
      stream << setw(3) << setfill('0') << 7 << '-' << fixed << setprecision(1) << 2.0;
      cout << stream.str() << " " << 2.0 << endl;
      return 0;
  }
stdout: |
  007-2.0 2
