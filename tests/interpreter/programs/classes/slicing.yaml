source: |-
  #include <iostream>
  using namespace std;
  struct Base {
      int n = 1;
      virtual int id() { return n; }
  };
  struct Derived : Base {
      int id() { return -n; }
  };
  int main() {
      Derived d;
      d.n = 5;
      Base b = d;
      cout << b.id() << " " << d.id() << endl;
      return 0;
  }
stdout: |
  5 -5
