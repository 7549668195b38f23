source: |-
  #include <cstring>
  #include <iostream>
  using namespace std;
  int main() {
      int a[2][2] = {{1, 2}, {3, 4}}, b[2][2];
      memcpy(b, a, sizeof a);
      a[1][1] = 0;
      cout << b[1][1] << " " << (memcmp(a, b, 8) == 0) << endl;
      return 0;
  }
stdout: |
  4 1
