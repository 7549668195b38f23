source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int n = 0;
      for (double x = 0; x < 1; x += 0.1) n++;
      cout << n << endl;
      return 0;
  }
stdout: |
  11
