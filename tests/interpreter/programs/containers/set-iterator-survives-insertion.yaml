source: |-
  #include <iostream>
  #include <set>
  using namespace std;
  int main() {
      set<int> s = {50};
      auto it = s.begin();
      for (int i = 0; i < 100; i += 3) s.insert(i);
      s.erase(51);
      ++it;
      cout << *it << endl;
      return 0;
  }
stdout: |
  54
