source: |-
  #include <iostream>
  using namespace std;
  #define LARGER(a, b) ((a) > (b) ? (a) : (b))
  int main() {
      int i = 5;
      int m = LARGER(i++, 2);
      cout << m << " " << i << endl;
      return 0;
  }
stdout: |
  6 7
