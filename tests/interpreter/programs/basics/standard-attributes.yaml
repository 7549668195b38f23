standard: c++17
source: |-
  #include <bits/stdc++.h>
  using namespace std;
  [[maybe_unused]] int unusedTotal;
  int main() {
      switch (1) {
          case 1:
              cout << "a";
              [[fallthrough]];
          default:
              cout << "b";
      }
  }
stdout: ab
