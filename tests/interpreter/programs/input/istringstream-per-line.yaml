source: |-
  #include <iostream>
  #include <sstream>
  #include <string>
  using namespace std;
  int main() {
      string line;
      while (getline(cin, line)) {
          istringstream stream(line);
          int x, sum = 0;
          while (stream >> x) sum += x;
          cout << sum << endl;
      }
      return 0;
  }
stdin: |
  1 2 3
  4 5
stdout: |
  6
  9
