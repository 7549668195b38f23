source: |-
  #include <iostream>
  #include <queue>
  using namespace std;
  int main() {
      priority_queue<int> q;
      for (int x : {3, 9, 1, 9, 4}) q.push(x);
      while (!q.empty()) {
          cout << q.top();
          q.pop();
      }
      return 0;
  }
stdout: "99431"
