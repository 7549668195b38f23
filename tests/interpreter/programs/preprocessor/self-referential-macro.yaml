source: |-
  #include <iostream>
  using namespace std;
  int total = 1;
  #define total (total + 1)
  int main() {
      cout << total << " " << "total" << endl;
      return 0;
  }
stdout: |
  2 total
