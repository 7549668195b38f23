source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int a = 1, b = 2;
      int* p = &a;
      int** pp = &p;
      **pp = 5;
      *pp = &b;
      *p = 6;
      cout << a << " " << b << endl;
      return 0;
  }
stdout: |
  5 6
