source: |-
  #include <algorithm>
  #include <iostream>
  #include <string>
  #include <unordered_map>
  using namespace std;
  int main() {
      unordered_map<string, int> m;
      cout << m.count("constructor") << endl;
      m["__proto__"]++;
      m["toString"] += 2;
      cout << m.size() << " " << m["__proto__"] << endl;
      return 0;
  }
stdout: |
  0
  2 1
