source: |-
  #include <iostream>
  using namespace std;
  struct A {
      char c;
      int i;
      char d;
  };
  struct B {
      char c;
      double d;
  };
  struct C {
      char s[3];
      short h;
  };
  struct Empty {};
  int main() {
      cout << sizeof(A) << " " << sizeof(B) << " " << sizeof(C) << " " << sizeof(Empty) << " "
           << sizeof(A[2]) << endl;
      return 0;
  }
stdout: |
  12 16 6 1 24
