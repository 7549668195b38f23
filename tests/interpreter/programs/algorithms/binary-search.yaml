source: |-
  #include <algorithm>
  #include <iostream>
  #include <vector>
  using namespace std;
  int main() {
      vector<int> v = {1, 3, 3, 7};
      cout << lower_bound(v.begin(), v.end(), 3) - v.begin() << " "
           << upper_bound(v.begin(), v.end(), 3) - v.begin() << " "
           << binary_search(v.begin(), v.end(), 4) << endl;
      return 0;
  }
stdout: |
  1 3 0
