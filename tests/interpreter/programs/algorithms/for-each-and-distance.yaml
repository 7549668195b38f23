source: |-
  #include <algorithm>
  #include <iostream>
  #include <set>
  using namespace std;
  int main() {
      set<int> s = {3, 1, 2};
      for_each(s.begin(), s.end(), [](int x) { cout << x; });
      cout << distance(s.begin(), s.find(3)) << endl;
      return 0;
  }
stdout: |
  1232
