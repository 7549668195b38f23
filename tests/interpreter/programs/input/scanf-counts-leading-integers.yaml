source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
      int first = 0, second = 0;
      int count = scanf("%d %d", &first, &second);
      int retryCount = scanf("%d", &second);
      printf("%d %d %d %d\n", count, retryCount, first, second);
      return 0;
  }
stdin: 7 x
stdout: |
  1 0 7 0
