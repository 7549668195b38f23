source: |-
  #include <functional>
  #include <iostream>
  #include <queue>
  #include <utility>
  #include <vector>
  using namespace std;
  int main() {
      priority_queue<pair<int, int>, vector<pair<int, int> >, greater<pair<int, int> > > q;
      q.push({2, 1});
      q.push(make_pair(1, 5));
      q.emplace(1, 2);
      for (; q.size(); q.pop()) cout << q.top().first << " " << q.top().second << endl;
      return 0;
  }
stdout: |
  1 2
  1 5
  2 1
