source: |-
  #include <iostream>
  using namespace std;
  int announce() {
      cout << "inner ";
      return 1;
  }
  int main() {
      cout << announce() << endl;
      return 0;
  }
stdout: |
  inner 1
