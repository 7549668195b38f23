source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int a, b;
      a = (b = 3, b + 1);
      cout << a << " " << b << endl;
      if (a) a++, b--;
      cout << a << " " << b << endl;
      return 0;
  }
stdout: |
  4 3
  5 2
