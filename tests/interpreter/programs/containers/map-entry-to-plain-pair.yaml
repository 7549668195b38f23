source: |
  #include <bits/stdc++.h>
  using namespace std;
  bool hasLowerScore(const pair<string, int>& a, pair<string, int> b) { return a.second < b.second; }
  int main() {
    map<string, int> scores = {{"ann", 3}, {"bo", 9}};
    for (pair<const string, int>& entry : scores) entry.second++;
    pair<string, int> best = *max_element(scores.begin(), scores.end(), hasLowerScore);
    best.first += "!";
    scores.insert(best);
    vector<pair<string, int>> rows(scores.begin(), scores.end());
    for (auto row : rows) cout << row.first << " " << row.second << endl;
  }
stdout: |
  ann 4
  bo 10
  bo! 10
