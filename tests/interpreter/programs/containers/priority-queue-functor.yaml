source: |-
  #include <iostream>
  #include <queue>
  #include <string>
  #include <vector>
  using namespace std;
  struct Later {
      bool operator()(const string& a, const string& b) const { return a.size() > b.size(); }
  };
  int main() {
      priority_queue<string, vector<string>, Later> q;
      q.push("ccc");
      q.push("a");
      q.push("bb");
      cout << q.top() << endl;
      return 0;
  }
stdout: |
  a
