source: |-
  #include <iostream>
  using std::cout;
  using std::endl;
  int main() {
      cout << 1 << endl;
  }
stdout: |
  1
