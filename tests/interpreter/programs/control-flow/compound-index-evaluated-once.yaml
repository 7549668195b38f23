source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int a[3] = {1, 2, 3}, i = 0;
      a[i++] += 10;
      a[i++]++;
      cout << a[0] << " " << a[1] << " " << i << endl;
      return 0;
  }
stdout: |
  11 3 2
