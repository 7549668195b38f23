source: |-
  #include <algorithm>
  #include <iostream>
  using namespace std;
  int main() {
      int a[] = {3, 9, 1, 9, 1};
      cout << *max_element(a, a + 5) << " " << max_element(a, a + 5) - a << " "
           << min_element(a, a + 5) - a << endl;
      return 0;
  }
stdout: |
  9 1 2
