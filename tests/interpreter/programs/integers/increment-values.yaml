source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int a = 5;
      int b = a++;
      int c = ++a;
      int d = a--;
      cout << a << " " << b << " " << c << " " << d << endl;
      return 0;
  }
stdout: |
  6 5 7 7
