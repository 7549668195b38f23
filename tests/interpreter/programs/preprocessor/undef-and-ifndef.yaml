source: |-
  #include <iostream>
  using namespace std;
  #define A 1
  int first = A;
  #undef A
  #ifndef A
  #define A 2
  #endif
  int main() {
      cout << first << " " << A << endl;
      return 0;
  }
stdout: |
  1 2
