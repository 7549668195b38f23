source: |-
  #include <algorithm>
  #include <iostream>
  using namespace std;
  bool cmp(int a, int b) {
      return a > b;
  }
  int main() {
      int a[] = {2, 10, 1};
      sort(a, a + 3, cmp);
      for (auto element : a) cout << element << " ";
      cout << endl;
      return 0;
  }
stdout: |
  10 2 1 
