source: |-
  #include <algorithm>
  #include <iostream>
  #include <vector>
  using namespace std;
  int main() {
      vector<int> v = {2, 3, 1};
      sort(v.rbegin(), v.rend());
      for (auto element : v) cout << element << " ";
      cout << endl;
      return 0;
  }
stdout: |
  3 2 1 
