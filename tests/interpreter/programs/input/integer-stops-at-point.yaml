source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int a;
      double b;
      cin >> a >> b;
      cout << a << " " << b << endl;
      return 0;
  }
stdin: |
  3.75
stdout: |
  3 0.75
