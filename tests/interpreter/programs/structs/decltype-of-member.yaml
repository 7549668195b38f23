source: |
  #include <bits/stdc++.h>
  using namespace std;
  struct Score {
    double points;
    void add(decltype(points) extra) { points += extra; }
  };
  int main() {
    Score score = {1};
    score.add(0.5);
    cout << score.points << endl;
  }
stdout: |
  1.5
