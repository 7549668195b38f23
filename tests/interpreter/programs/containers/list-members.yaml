source: |-
  #include <algorithm>
  #include <iostream>
  #include <list>
  using namespace std;
  int main() {
      list<int> l = {3, 1, 3, 2, 2, 5};
      l.remove(5);
      l.sort();
      l.unique();
      l.reverse();
      for (auto element : l) cout << element << " ";
      cout << endl;
      return 0;
  }
stdout: |
  3 2 1 
