source: |-
  #include <algorithm>
  #include <iostream>
  #include <string>
  #include <vector>
  using namespace std;
  int main() {
      vector<string> v = {"bb", "a", "cc", "d", "aa"};
      stable_sort(v.begin(), v.end(),
                  [](const string& a, const string& b) { return a.size() < b.size(); });
      for (auto element : v) cout << element << " ";
      cout << endl;
      return 0;
  }
stdout: |
  a d bb cc aa 
