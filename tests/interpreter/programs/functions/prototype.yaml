source: |-
  #include <iostream>
  using namespace std;
  int add(int, int);
  int main() {
      cout << add(1, 2) << endl;
  }
  int add(int a, int b) {
      return a + b;
  }
stdout: |
  3
