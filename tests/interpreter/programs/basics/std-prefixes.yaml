source: |-
  #include <algorithm>
  #include <iostream>
  #include <string>
  #include <vector>
  int main() {
      std::vector<std::string> v = {"b", "a"};
      std::sort(v.begin(), v.end());
      std::cout << v[0] << std::max(1, 2) << std::endl;
  }
stdout: |
  a2
