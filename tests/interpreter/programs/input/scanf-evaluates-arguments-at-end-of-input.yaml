source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
      int values[10], count = 0;
      while (scanf("%d", &values[count++]) != EOF) {}
      printf("%d %d\n", count, values[2]);
      return 0;
  }
stdin: 4 5 6
stdout: |
  4 6
