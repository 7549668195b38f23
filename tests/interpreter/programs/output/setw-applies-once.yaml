source: |-
  #include <iomanip>
  #include <iostream>
  using namespace std;
  int main() {
      cout << setw(4) << 1 << 2 << setw(3) << "ab" << setw(2) << 'c' << setw(1) << 1234
           << endl;
      return 0;
  }
stdout: |2
     12 ab c1234
