source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int a(1), b{2}, c = {3}, d{}, e = int();
      cout << a << " " << b << " " << c << " " << d << " " << e << endl;
      return 0;
  }
stdout: |
  1 2 3 0 0
