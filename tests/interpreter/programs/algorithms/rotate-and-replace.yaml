source: |-
  #include <algorithm>
  #include <iostream>
  using namespace std;
  int main() {
      int a[] = {1, 2, 3, 4, 5};
      rotate(a, a + 2, a + 5);
      replace(a, a + 5, 4, 0);
      for (auto element : a) cout << element << " ";
      cout << endl;
      return 0;
  }
stdout: |
  3 0 5 1 2 
