source: |-
  #include <stdio.h>
  #include <stdlib.h>
  #include <string.h>
  #include <math.h>
  int main() {
      printf("%d %d %.1f\n", abs(-2), (int)strlen("abc"), sqrt(6.25));
  }
stdout: |
  2 3 2.5
