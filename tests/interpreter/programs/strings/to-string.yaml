source: |-
  #include <iostream>
  #include <string>
  using namespace std;
  int main() {
      cout << to_string(-12) + to_string(1LL << 60) << " " << to_string(2.5) << " "
           << to_string('a') << " " << to_string(true) << endl;
      return 0;
  }
stdout: |
  -121152921504606846976 2.500000 97 1
