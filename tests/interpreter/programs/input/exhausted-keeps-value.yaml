source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int a = 1, b = 2;
      cin >> a >> b;
      cout << a << " " << b << " " << !cin << endl;
      return 0;
  }
stdin: |
  5
stdout: |
  5 2 1
