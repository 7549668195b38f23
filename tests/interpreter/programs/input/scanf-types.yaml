source: |-
  #include <cstdio>
  #include <iostream>
  using namespace std;
  int main() {
      float f;
      double d;
      long long x;
      char s[9];
      unsigned u;
      scanf("%f%lf%lld%s%x", &f, &d, &x, s, &u);
      printf("%.10f %.10f %lld %s %u\n", f, d, x, s, u);
      return 0;
  }
stdin: |
  0.1 0.1 9007199254740993 word ff
stdout: |
  0.1000000015 0.1000000000 9007199254740993 word 255
