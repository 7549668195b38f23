source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int a, b;
      cin >> a >> b;
      cout << a + b << endl;
      return 0;
  }
stdin: 2147483647 1
stdout: |
  -2147483648
