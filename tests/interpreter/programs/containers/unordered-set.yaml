source: |-
  #include <algorithm>
  #include <iostream>
  #include <unordered_set>
  using namespace std;
  int main() {
      unordered_set<int> s;
      for (int i = 0; i < 20; i++) s.insert(i * i % 10);
      s.erase(0);
      int sum = 0;
      for (int x : s) sum += x;
      cout << s.size() << " " << s.count(4) << " " << sum << endl;
      return 0;
  }
stdout: |
  5 1 25
