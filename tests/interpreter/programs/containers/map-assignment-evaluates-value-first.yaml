standard: c++17
source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
      map<string, int> ids;
      ids["a"] = ids.size();
      ids["b"] = ids.size();
      cout << ids["a"] << " " << ids["b"] << endl;
  }
stdout: |
  0 1
