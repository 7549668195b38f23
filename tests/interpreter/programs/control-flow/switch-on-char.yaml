source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int a, b;
      char op;
      cin >> a >> op >> b;
      switch (op) {
          case '+':
              cout << a + b;
              break;
          case '*': {
              int p = a * b;
              cout << p;
              break;
          }
      }
      return 0;
  }
stdin: 6*7
stdout: "42"
