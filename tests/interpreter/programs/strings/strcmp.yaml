source: |-
  #include <cstring>
  #include <iostream>
  using namespace std;
  int main() {
      char a[] = "abc", b[] = "abd";
      cout << (strcmp(a, b) < 0) << " " << (strcmp(b, a) > 0) << " " << strcmp(a, "abc")
           << " " << strncmp(a, b, 2) << endl;
      return 0;
  }
stdout: |
  1 1 0 0
