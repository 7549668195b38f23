source: |-
  #include <bits/stdc++.h>
  using namespace std;
  vector<long long> createRow(int value) { return {value}; }
  int main() {
      vector<vector<long long>> rows;
      rows.push_back({2});
      rows.push_back(createRow(3));
      cout << rows[0].size() << " " << rows[1].size() << endl;
  }
stdout: |
  1 1
