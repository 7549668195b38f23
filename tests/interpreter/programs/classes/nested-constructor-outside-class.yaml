source: |
  #include <iostream>
  using namespace std;
  struct Outer { struct Inner { int value; Inner(); }; };
  Outer::Inner::Inner() : value(5) {}
  int main() {
      cout << Outer::Inner().value << endl;
  }
stdout: |
  5
