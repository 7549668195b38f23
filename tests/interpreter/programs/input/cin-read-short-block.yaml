source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
      char block[8] = {};
      cin.read(block, 3);
      cout << block << " " << cin.good() << " ";
      cin.read(block, 5);
      cout << block << " " << cin.gcount() << cin.eof() << cin.fail() << endl;
      return 0;
  }
stdin: abcde
stdout: |
  abc 1 dec 211
