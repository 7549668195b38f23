source: |
  #include <bits/stdc++.h>
  using namespace std;
  template <class K, class V>
  ostream& operator<<(ostream& out, const pair<K, V>& entry) {
    return out << entry.first << "=" << entry.second;
  }
  int main() {
    map<char, int> counts = {{'a', 2}};
    cout << *counts.begin() << endl;
  }
stdout: |
  a=2
