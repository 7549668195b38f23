source: |-
  #include <cstdio>
  #include <iostream>
  using namespace std;
  int main() {
      int a, b;
      char op;
      cout << sscanf("12+30", "%d%c%d", &a, &op, &b) << endl;
      cout << a << " " << op << " " << b << endl;
      return 0;
  }
stdout: |
  3
  12 + 30
