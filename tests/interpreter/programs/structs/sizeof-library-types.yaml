source: |-
  #include <iostream>
  #include <string>
  #include <utility>
  #include <vector>
  using namespace std;
  int main() {
      cout << sizeof(string) << " " << sizeof(vector<int>) << " "
           << sizeof(pair<int, long long>) << endl;
      return 0;
  }
stdout: |
  32 24 16
