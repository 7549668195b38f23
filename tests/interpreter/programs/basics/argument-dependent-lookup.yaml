source: |-
  #include <bits/stdc++.h>
  int main() {
      std::vector<int> values{2, 1};
      sort(values.begin(), values.end());
      std::string line;
      getline(std::cin, line);
      std::cout << values[0] << " " << line << std::endl;
  }
stdin: |
  a b
stdout: |
  1 a b
