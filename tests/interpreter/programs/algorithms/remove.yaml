source: |-
  #include <algorithm>
  #include <iostream>
  #include <string>
  #include <vector>
  using namespace std;
  int main() {
      string s = "a b c";
      s.erase(remove(s.begin(), s.end(), ' '), s.end());
      vector<int> v = {1, 2, 3, 4};
      v.erase(remove_if(v.begin(), v.end(), [](int x) { return x % 2; }), v.end());
      cout << s << endl;
      for (auto element : v) cout << element << " ";
      cout << endl;
      return 0;
  }
stdout: |
  abc
  2 4 
