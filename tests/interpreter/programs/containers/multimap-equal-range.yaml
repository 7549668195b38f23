source: |-
  #include <iostream>
  #include <map>
  using namespace std;
  int main() {
      multimap<int, char> m;
      m.insert({1, 'b'});
      m.insert({0, 'z'});
      m.insert({1, 'a'});
      auto range = m.equal_range(1);
      for (auto it = range.first; it != range.second; ++it) cout << it->second;
      return 0;
  }
stdout: ba
