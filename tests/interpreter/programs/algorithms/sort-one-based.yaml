source: |-
  #include <algorithm>
  #include <iostream>
  using namespace std;
  int main() {
      int a[] = {99, 10, 9, 100, -1, 0};
      sort(a + 1, a + 5);
      for (auto element : a) cout << element << " ";
      cout << endl;
      return 0;
  }
stdout: |
  99 -1 9 10 100 0 
