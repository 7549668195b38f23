source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int x, sum = 0;
      while (cin >> x) sum += x;
      cout << sum << " " << cin.eof() << " " << cin.fail() << endl;
      return 0;
  }
stdin: |
  1 2
  3
stdout: |
  6 1 1
