source: |-
  #include <bits/stdc++.h>
  using namespace std;
  template <typename T = int>
  T readValue() {
      T value;
      cin >> value;
      return value;
  }
  int main() { cout << readValue() + 1 << endl; }
stdin: |
  4
stdout: |
  5
