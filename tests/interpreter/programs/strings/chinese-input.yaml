source: |-
  #include <cstdio>
  #include <iostream>
  #include <string>
  using namespace std;
  int main() {
      string name, rest;
      cin >> name;
      getline(cin, rest);
      printf("[%8s]%s\n", name.c_str(), rest.c_str());
      return 0;
  }
stdin: |
  小明 你好 世界
stdout: |
  [  小明] 你好 世界
