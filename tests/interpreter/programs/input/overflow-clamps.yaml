source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int a;
      cin >> a;
      cout << a << " " << cin.fail() << endl;
      return 0;
  }
stdin: |
  99999999999
stdout: |
  2147483647 1
