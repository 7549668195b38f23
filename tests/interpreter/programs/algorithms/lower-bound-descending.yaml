source: |-
  #include <algorithm>
  #include <functional>
  #include <iostream>
  using namespace std;
  int main() {
      int a[] = {9, 7, 7, 2};
      cout << lower_bound(a, a + 4, 7, greater<int>()) - a << " "
           << upper_bound(a, a + 4, 7, greater<int>()) - a << endl;
      return 0;
  }
stdout: |
  1 3
