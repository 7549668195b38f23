source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int a;
      double d;
      char c;
      d = a = c = 65.9;
      cout << a << " " << d << " " << c << endl;
      (a += 1) *= 2;
      cout << a << endl;
      return 0;
  }
stdout: |
  65 65 A
  132
