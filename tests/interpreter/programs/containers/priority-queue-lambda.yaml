source: |-
  #include <iostream>
  #include <queue>
  #include <vector>
  using namespace std;
  int main() {
      auto compare = [](int a, int b) { return a % 10 < b % 10; };
      priority_queue<int, vector<int>, decltype(compare)> q(compare);
      q.push(91);
      q.push(18);
      cout << q.top() << endl;
      return 0;
  }
stdout: |
  18
