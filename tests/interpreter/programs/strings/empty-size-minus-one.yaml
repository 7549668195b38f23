source: |-
  #include <iostream>
  #include <string>
  #include <vector>
  using namespace std;
  int main() {
      string s;
      vector<int> v;
      cout << s.size() - 1 << " " << v.size() - 1 << " " << (int)v.size() - 1 << " "
           << (-1 < v.size()) << " " << (0 < v.size() - 1) << endl;
      return 0;
  }
stdout: |
  18446744073709551615 18446744073709551615 -1 0 1
