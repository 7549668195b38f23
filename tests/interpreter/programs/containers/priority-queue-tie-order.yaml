source: |-
  #include <iostream>
  #include <queue>
  using namespace std;
  struct Job {
      int priority, id;
      bool operator<(const Job& o) const { return priority < o.priority; }
  };
  int main() {
      priority_queue<Job> q;
      for (int i = 0; i < 12; i++) q.push({i % 3, i});
      for (; !q.empty(); q.pop()) cout << q.top().id << ' ';
      return 0;
  }
stdout: "2 5 11 8 1 7 10 4 6 0 9 3 "
