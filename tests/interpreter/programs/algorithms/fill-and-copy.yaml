source: |-
  #include <algorithm>
  #include <iostream>
  using namespace std;
  int main() {
      int a[4], b[4] = {};
      fill(a, a + 4, 7);
      fill_n(a, 2, 1);
      copy(a + 1, a + 3, b);
      for (auto element : b) cout << element << " ";
      cout << endl;
      cout << equal(a + 1, a + 3, b) << endl;
      return 0;
  }
stdout: |
  1 7 0 0 
  1
