source: |-
  #include <cmath>
  #include <cstdio>
  int main() {
      float value = 2;
      printf("%.10f %.10f\n", sqrt(value), std::sqrt(value));
  }
stdout: |
  1.4142135624 1.4142135382
