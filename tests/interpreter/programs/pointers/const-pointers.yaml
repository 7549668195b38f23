source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int a = 1, b = 2;
      const int* p = &a;
      int* const q = &a;
      p = &b;
      *q = 3;
      cout << *p << " " << a << endl;
      return 0;
  }
stdout: |
  2 3
