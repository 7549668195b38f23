source: |-
  #include <algorithm>
  #include <cstring>
  #include <iostream>
  using namespace std;
  int main() {
      long long a[2][2];
      memset(a, 0x3f, sizeof a);
      cout << a[1][1] << " " << a[0][0] + 1 << " " << (a[0][1] == 0x3f3f3f3f3f3f3f3f) << " "
           << min(a[0][0], 5LL) << endl;
      memset(a, -0x3f, sizeof a);
      cout << a[0][0] << endl;
      return 0;
  }
stdout: |
  4557430888798830399 4557430888798830400 1 5
  -4485090715960753727
