source: |-
  #include <algorithm>
  #include <iostream>
  #include <limits>
  using namespace std;
  int main() {
      int a;
      if (!(cin >> a)) {
          cin.clear();
          cin.ignore(numeric_limits<streamsize>::max(), '\n');
      }
      cin >> a;
      cout << a << endl;
      return 0;
  }
stdin: |
  abc
  7
stdout: |
  7
