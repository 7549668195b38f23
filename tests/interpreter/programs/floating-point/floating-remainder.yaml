source: |-
  #include <cmath>
  #include <iostream>
  using namespace std;
  int main() {
      cout << fmod(7.5, 2) << " " << fmod(-7.5, 2) << " " << fmax(1, 2.5) << " "
           << fmin(1, 2.5) << endl;
      return 0;
  }
stdout: |
  1.5 -1.5 2.5 1
