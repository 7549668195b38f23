source: |-
  #include <cstdio>
  #include <iostream>
  using namespace std;
  int main() {
      float sum = 0;
      for (int i = 0; i < 10000; i++) sum += 0.1f;
      printf("%.4f\n", sum);
      return 0;
  }
stdout: |
  999.9029
