source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int a, b;
      cin >> a >> b;
      cout << a * b << endl;
      return 0;
  }
stdin: 2000000011 1999999973
stdout: |
  708230871
