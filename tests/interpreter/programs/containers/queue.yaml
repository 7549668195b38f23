source: |-
  #include <iostream>
  #include <queue>
  using namespace std;
  int main() {
      queue<int> q;
      q.push(1);
      q.push(2);
      q.emplace(3);
      q.pop();
      q.front() += 10;
      cout << q.front() << " " << q.back() << " " << q.size() << " " << q.empty() << endl;
      return 0;
  }
stdout: |
  12 3 2 0
