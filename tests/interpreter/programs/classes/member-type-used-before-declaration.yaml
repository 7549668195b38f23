source: |
  #include <iostream>
  using namespace std;
  struct Outer {
      int getValue() { Inner *inner = new Inner; return inner->value; }
      struct Inner { int value = 2; };
  };
  int main() {
      cout << Outer().getValue() << endl;
  }
stdout: |
  2
