source: |-
  #include <cstring>
  #include <iostream>
  using namespace std;
  int main() {
      int a[2][2] = {{1, 2}, {3, 4}};
      memset(a[1], 0, sizeof a[1]);
      cout << a[0][1] << " " << a[1][0] << endl;
      return 0;
  }
stdout: |
  2 0
