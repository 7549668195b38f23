source: |-
  #include <algorithm>
  #include <iostream>
  #include <vector>
  using namespace std;
  int main() {
      vector<int> v = {1, 1, 2, 2, 2, 1};
      v.erase(unique(v.begin(), v.end()), v.end());
      for (auto element : v) cout << element << " ";
      cout << endl;
      return 0;
  }
stdout: |
  1 2 1 
