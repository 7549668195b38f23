source: |-
  #include <iostream>
  using namespace std;
  int main() {
      long long a, b;
      cin >> a >> b;
      cout << a * b << endl;
      return 0;
  }
stdin: 9000000000000000007 31
stdout: |
  2298838894356725977
