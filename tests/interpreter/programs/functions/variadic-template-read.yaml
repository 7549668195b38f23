source: |-
  #include <bits/stdc++.h>
  using namespace std;
  template <typename T>
  void readAll(T& value) {
      cin >> value;
  }
  template <typename T, typename... Rest>
  void readAll(T& value, Rest&... rest) {
      readAll(value);
      readAll(rest...);
  }
  int main() {
      int a, b;
      long long c;
      readAll(a, b, c);
      cout << a + b + c << endl;
  }
stdin: |
  1 2 3
stdout: |
  6
