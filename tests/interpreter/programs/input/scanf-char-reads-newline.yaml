source: |-
  #include <cstdio>
  #include <iostream>
  using namespace std;
  int main() {
      int n;
      char a, b, c;
      scanf("%d%c%c %c", &n, &a, &b, &c);
      cout << (int)a << " " << b << " " << c << endl;
      return 0;
  }
stdin: |
  1
  a b
stdout: |
  10 a b
