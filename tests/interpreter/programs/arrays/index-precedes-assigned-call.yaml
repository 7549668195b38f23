source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int readInteger() {
      int value;
      cin >> value;
      return value;
  }
  int values[10];
  int main() {
      values[readInteger()] = readInteger();
      cout << values[1] << " " << values[2] << endl;
  }
stdin: |
  1 2
stdout: |
  2 0
