source: |-
  #include <iostream>
  #include <map>
  #include <utility>
  using namespace std;
  int main() {
      map<pair<int, int>, int> m;
      m[{1, 2}]++;
      m[make_pair(1, 2)]++;
      m[{0, 9}]++;
      cout << m.size() << " " << m[{1, 2}] << " " << m.begin()->first.second << endl;
      return 0;
  }
stdout: |
  2 2 9
