source: |-
  #include <iostream>
  using namespace std;
  int main() {
      cout << "\"); throw 1; // ${x} </script> \\u0041" << endl;
      return 0;
  }
stdout: |
  "); throw 1; // ${x} </script> \u0041
