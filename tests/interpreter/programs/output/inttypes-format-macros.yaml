source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
      int64_t value = 12345678901;
      printf("%" PRId64 "\n", value);
  }
stdout: |
  12345678901
