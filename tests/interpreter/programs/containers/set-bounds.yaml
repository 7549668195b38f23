source: |-
  #include <algorithm>
  #include <iostream>
  #include <set>
  using namespace std;
  int main() {
      set<int> s = {5, 1, 9, 5};
      auto it = s.lower_bound(5);
      cout << s.size() << " " << *it << " " << *s.upper_bound(5) << " " << *prev(it) << " "
           << *next(it) << " " << (s.lower_bound(10) == s.end()) << endl;
      cout << *--s.end() << endl;
      return 0;
  }
stdout: |
  3 5 9 1 9 1
  9
