source: |-
  #include <iostream>
  using namespace std;
  struct Base {
      Base(int n) { cout << "Base" << n << ' '; }
      ~Base() { cout << "~Base "; }
  };
  struct Derived : Base {
      Derived() : Base(1) { cout << "Derived "; }
      ~Derived() { cout << "~Derived "; }
  };
  int main() {
      Derived d;
      return 0;
  }
stdout: "Base1 Derived ~Derived ~Base "
