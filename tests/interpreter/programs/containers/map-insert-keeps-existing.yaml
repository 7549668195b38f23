source: |-
  #include <iostream>
  #include <map>
  using namespace std;
  int main() {
      map<int, int> m;
      m.insert({1, 10});
      auto result = m.insert(make_pair(1, 20));
      m.emplace(2, 30);
      cout << result.second << " " << result.first->second << " " << m[2] << endl;
      return 0;
  }
stdout: |
  0 10 30
