source: |-
  #include <cstdio>
  #include <iostream>
  #include <stdexcept>
  #include <vector>
  using namespace std;
  int main() {
      vector<int> v(2);
      try {
          v.at(2) = 1;
      } catch (const out_of_range&) {
          puts("out of range");
      }
      return 0;
  }
stdout: |
  out of range
