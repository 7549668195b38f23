source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
      vector<int> values{1, 2, 3};
      copy(values.begin(), values.end(), ostream_iterator<int>(cout, " "));
  }
stdout: "1 2 3 "
