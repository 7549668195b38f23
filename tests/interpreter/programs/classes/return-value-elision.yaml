source: |-
  #include <iostream>
  using namespace std;
  struct Value {
      Value() { cout << "make "; }
      Value(const Value&) { cout << "copy "; }
      ~Value() { cout << "drop "; }
  };
  Value create() {
      return Value();
  }
  int main() {
      Value v = create();
      cout << "use ";
      return 0;
  }
stdout: "make use drop "
