source: |-
  #include <iostream>
  using namespace std;
  struct Base {
      Base() { hello(); }
      virtual void hello() { cout << "base "; }
  };
  struct Derived : Base {
      void hello() { cout << "derived "; }
  };
  int main() {
      Derived d;
      d.hello();
      return 0;
  }
stdout: "base derived "
