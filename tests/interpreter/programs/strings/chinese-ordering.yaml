source: |-
  #include <algorithm>
  #include <iostream>
  #include <string>
  #include <vector>
  using namespace std;
  int main() {
      vector<string> v = {"张三", "李四", "abc", "王五"};
      sort(v.begin(), v.end());
      for (auto& s : v) cout << s << endl;
      return 0;
  }
stdout: |
  abc
  张三
  李四
  王五
