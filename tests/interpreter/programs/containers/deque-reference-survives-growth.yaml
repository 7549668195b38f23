source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
      deque<int> values{1};
      int& first = values.front();
      for (int i = 0; i < 100; i++) values.push_back(2);
      first = 7;
      cout << values.front() << endl;
  }
stdout: |
  7
