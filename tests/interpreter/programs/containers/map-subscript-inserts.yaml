source: |-
  #include <algorithm>
  #include <iostream>
  #include <map>
  #include <string>
  using namespace std;
  int main() {
      map<string, int> m;
      cout << m.count("a") << endl;
      cout << m["a"] << endl;
      cout << m.size() << " " << (m.find("b") == m.end()) << " " << m.at("a") << endl;
      return 0;
  }
stdout: |
  0
  0
  1 1 0
