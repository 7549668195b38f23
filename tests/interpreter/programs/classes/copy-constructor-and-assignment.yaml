source: |-
  #include <iostream>
  using namespace std;
  struct Value {
      Value() {}
      Value(const Value&) { cout << "copy "; }
      Value& operator=(const Value&) {
          cout << "assign ";
          return *this;
      }
  };
  void byValue(Value) {}
  void byReference(const Value&) {}
  int main() {
      Value a;
      Value b = a;
      b = a;
      byValue(a);
      byReference(a);
      return 0;
  }
stdout: "copy assign copy "
