source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
      char letters[3] = {'a', 'b', 'c'};
      printf("%.3s %.2s\n", letters, "xyz");
      return 0;
  }
stdout: |
  abc xy
