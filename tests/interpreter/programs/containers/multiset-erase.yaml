source: |-
  #include <algorithm>
  #include <iostream>
  #include <set>
  using namespace std;
  int main() {
      multiset<int> s = {1, 2, 2, 2, 3, 3};
      s.erase(s.find(2));
      cout << s.count(2) << endl;
      s.erase(3);
      for (auto element : s) cout << element << " ";
      cout << endl;
      return 0;
  }
stdout: |
  2
  1 2 2 
