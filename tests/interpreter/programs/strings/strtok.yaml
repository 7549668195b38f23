source: |-
  #include <cstring>
  #include <iostream>
  using namespace std;
  int main() {
      char s[] = "a,b;;c";
      for (char* p = strtok(s, ",;"); p; p = strtok(NULL, ",;")) cout << p << endl;
      return 0;
  }
stdout: |
  a
  b
  c
