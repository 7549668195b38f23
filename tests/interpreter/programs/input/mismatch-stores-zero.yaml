source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int a = 1, b = 2;
      cin >> a >> b;
      cout << a << " " << b << " " << cin.fail() << " " << cin.eof() << endl;
      return 0;
  }
stdin: |
  abc 7
stdout: |
  0 2 1 0
