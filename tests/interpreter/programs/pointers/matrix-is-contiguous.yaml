source: |-
  #include <algorithm>
  #include <iostream>
  using namespace std;
  int main() {
      int a[2][3] = {{1, 2, 3}, {4, 5, 6}};
      int* p = &a[0][0];
      cout << p[4] << endl;
      fill(a[0], a[0] + 6, 9);
      cout << a[1][2] << endl;
      return 0;
  }
stdout: |
  5
  9
