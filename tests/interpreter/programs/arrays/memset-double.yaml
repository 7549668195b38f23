source: |-
  #include <cstring>
  #include <iostream>
  using namespace std;
  int main() {
      double a[2];
      memset(a, 0x7f, sizeof a);
      cout << a[0] << endl;
      memset(a, 0, sizeof a);
      cout << a[1] << endl;
      return 0;
  }
stdout: |
  1.38242e+306
  0
