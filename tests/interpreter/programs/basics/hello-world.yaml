source: |-
  #include <iostream>
  using namespace std;
  int main() {
      cout << "Hello, world!" << endl;
      return 0;
  }
stdout: |
  Hello, world!
