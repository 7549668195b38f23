source: |-
  #include <algorithm>
  #include <iostream>
  using namespace std;
  int main() {
      int a[] = {9, 1, 8, 2, 7};
      nth_element(a, a + 2, a + 5);
      cout << a[2] << endl;
      return 0;
  }
stdout: |
  7
