source: |-
  #include <iostream>
  using namespace std;
  int main() {
      for (int i = 0, j = 5; i < j; i++, j--) cout << i << " " << j << endl;
      return 0;
  }
stdout: |
  0 5
  1 4
  2 3
