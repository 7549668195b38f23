source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
      queue<int> pending({1, 2});
      cout << pending.front() << " " << pending.size() << endl;
  }
stdout: |
  1 2
