source: |-
  #include <cstdio>
  #include <iostream>
  using namespace std;
  int main() {
      int a = 0, b = 9;
      cout << scanf("%d%d", &a, &b) << endl;
      cout << a << " " << b << endl;
      getchar();
      cout << scanf("%d", &a) << endl;
      return 0;
  }
stdin: 1 x
stdout: |
  1
  1 9
  -1
