source: |-
  #include <cstdio>
  #include <iostream>
  using namespace std;
  int main() {
      puts("line");
      putchar('a');
      putchar(48 + 5);
      putchar(10);
      fputs("x", stdout);
      fprintf(stdout, "%d", 1);
      fprintf(stderr, "hidden");
      fflush(stdout);
      return 0;
  }
stdout: |-
  line
  a5
  x1
