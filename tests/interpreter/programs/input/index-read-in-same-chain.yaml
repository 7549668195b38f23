source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int a[3] = {}, i = 0;
      cin >> i >> a[i];
      cout << a[0] << " " << a[2] << endl;
      return 0;
  }
stdin: |
  2 9
stdout: |
  0 9
