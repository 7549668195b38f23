source: |-
  #include <iostream>
  using namespace std;
  int add(int a, int b) {
      return a + b;
  }
  int multiply(int a, int b) {
      return a * b;
  }
  int apply(int (*f)(int, int)) {
      return f(3, 4);
  }
  int main() {
      int (*f)(int, int) = add;
      cout << f(1, 2) << " " << (*f)(2, 2) << " " << apply(multiply) << endl;
      return 0;
  }
stdout: |
  3 4 12
