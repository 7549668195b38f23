source: |-
  #include <iostream>
  #include <string>
  using namespace std;
  int main() {
      int counts[128] = {};
      for (char c : string("banana")) counts[c]++;
      cout << counts['a'] << " " << counts['n'] << endl;
      return 0;
  }
stdout: |
  3 2
