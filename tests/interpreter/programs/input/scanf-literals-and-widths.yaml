source: |-
  #include <cstdio>
  #include <iostream>
  using namespace std;
  int main() {
      int h, m, y, month, d;
      scanf("%d:%d %4d%2d%2d", &h, &m, &y, &month, &d);
      cout << h << " " << m << " " << y << " " << month << " " << d << endl;
      return 0;
  }
stdin: |
  12:05 20240630
stdout: |
  12 5 2024 6 30
