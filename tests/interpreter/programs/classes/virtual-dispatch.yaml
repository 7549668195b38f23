source: |-
  #include <iostream>
  using namespace std;
  struct Base {
      virtual int dynamicId() { return 1; }
      int staticId() { return 1; }
  };
  struct Derived : Base {
      int dynamicId() override { return 2; }
      int staticId() { return 2; }
  };
  int main() {
      Derived d;
      Base* p = &d;
      Base& r = d;
      cout << p->dynamicId() << " " << p->staticId() << " " << r.dynamicId() << endl;
      return 0;
  }
stdout: |
  2 1 2
