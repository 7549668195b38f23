source: |-
  #include <cstdio>
  #include <iostream>
  using namespace std;
  #define LOG(...) printf(__VA_ARGS__)
  int main() {
      LOG("%d %s\n", 1, "two");
      return 0;
  }
stdout: |
  1 two
