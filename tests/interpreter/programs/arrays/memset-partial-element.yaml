source: |-
  #include <cstring>
  #include <iostream>
  using namespace std;
  int main() {
      int a[3] = {0, 0, 0};
      memset(a, 255, 5);
      cout << a[0] << " " << a[1] << " " << a[2] << endl;
      return 0;
  }
stdout: |
  -1 255 0
