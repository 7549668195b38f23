source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
      int values[3] = {0, 0, 0}, index = 0;
      scanf("%d%d", &index, &values[index]);
      printf("%d %d %d\n", values[0], values[1], values[2]);
      return 0;
  }
stdin: 2 9
stdout: |
  9 0 0
