source: |-
  #include <algorithm>
  #include <iostream>
  using namespace std;
  int main() {
      int a[] = {1, 1, 2};
      do {
          for (auto element : a) cout << element << " ";
          cout << endl;
      } while (next_permutation(a, a + 3));
      for (auto element : a) cout << element << " ";
      cout << endl;
      prev_permutation(a, a + 3);
      for (auto element : a) cout << element << " ";
      cout << endl;
      return 0;
  }
stdout: |
  1 1 2 
  1 2 1 
  2 1 1 
  1 1 2 
  2 1 1 
