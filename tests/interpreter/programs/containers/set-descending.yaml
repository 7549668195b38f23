source: |-
  #include <functional>
  #include <iostream>
  #include <set>
  using namespace std;
  int main() {
      set<int, greater<int>> s = {1, 3, 2};
      for (auto element : s) cout << element << " ";
      cout << endl;
      return 0;
  }
stdout: |
  3 2 1 
