source: |-
  #include <iostream>
  using namespace std;
  int main() {
      cout << R"(a\n"b")" << endl;
      return 0;
  }
stdout: |
  a\n"b"
