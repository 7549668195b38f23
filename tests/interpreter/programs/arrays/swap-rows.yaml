source: |-
  #include <algorithm>
  #include <iostream>
  using namespace std;
  int main() {
      int a[2][2] = {{1, 2}, {3, 4}};
      swap(a[0], a[1]);
      cout << a[0][0] << " " << a[1][1] << endl;
      return 0;
  }
stdout: |
  3 2
