source: |-
  #include <iostream>
  #include <map>
  using namespace std;
  int main() {
      map<int, char> m;
      m[10] = 'a';
      m[-2] = 'b';
      m[9] = 'c';
      for (auto& e : m) cout << e.first << " " << e.second << endl;
      cout << m.begin()->first << " " << m.rbegin()->first << endl;
      return 0;
  }
stdout: |
  -2 b
  9 c
  10 a
  -2 10
