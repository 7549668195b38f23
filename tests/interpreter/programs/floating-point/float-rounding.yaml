source: |-
  #include <cstdio>
  #include <iostream>
  using namespace std;
  int main() {
      float f = 0.1f;
      double d = f;
      cout << (f == 0.1) << " " << (f == 0.1f) << endl;
      printf("%.12f %.12f\n", d, f * 3);
      return 0;
  }
stdout: |
  0 1
  0.100000001490 0.300000011921
