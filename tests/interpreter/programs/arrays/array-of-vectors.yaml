source: |-
  #include <iostream>
  #include <vector>
  using namespace std;
  vector<int> graph[3];
  int main() {
      graph[1].push_back(2);
      cout << graph[0].size() << " " << graph[1].size() << endl;
      return 0;
  }
stdout: |
  0 1
