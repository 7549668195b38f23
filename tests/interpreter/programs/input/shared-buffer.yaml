source: |-
  #include <cstdio>
  #include <iostream>
  #include <string>
  using namespace std;
  int main() {
      int a, b, d;
      string line;
      cin >> a;
      scanf("%d", &b);
      getchar();
      char c = getchar();
      getline(cin, line);
      scanf("%d", &d);
      cout << a << " " << b << " " << c << " " << line << " " << d << endl;
      return 0;
  }
stdin: |
  1 2 x rest of line
  3
stdout: |
  1 2 x  rest of line 3
