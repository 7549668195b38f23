source: |
  #include <bits/stdc++.h>
  using namespace std;
  ostream& operator<<(ostream& out, pair<char, int> entry) {
    return out << entry.first << "=" << entry.second;
  }
  int main() {
    map<char, int> counts = {{'a', 2}};
    cout << *counts.begin() << endl;
  }
stdout: |
  a=2
