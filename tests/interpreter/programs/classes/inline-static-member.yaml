standard: c++17
source: |
  #include <bits/stdc++.h>
  using namespace std;
  struct Counter {
    inline static int created = 10;
    Counter() { created++; }
  };
  int main() {
    Counter first, second;
    cout << Counter::created << endl;
  }
stdout: |
  12
