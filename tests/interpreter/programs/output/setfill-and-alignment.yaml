source: |-
  #include <iomanip>
  #include <iostream>
  using namespace std;
  int main() {
      cout << setfill('*') << left << setw(5) << -12 << right << setw(5) << -12 << internal
           << setw(5) << -12 << endl;
      return 0;
  }
stdout: |
  -12****-12-**12
