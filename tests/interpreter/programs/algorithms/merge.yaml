source: |-
  #include <algorithm>
  #include <iostream>
  #include <vector>
  using namespace std;
  int main() {
      vector<int> a = {1, 4}, b = {2, 3}, c(4);
      merge(a.begin(), a.end(), b.begin(), b.end(), c.begin());
      for (auto element : c) cout << element << " ";
      cout << endl;
      return 0;
  }
stdout: |
  1 2 3 4 
