source: |-
  #include <cstring>
  #include <iostream>
  using namespace std;
  int main() {
      char s[] = "hello world";
      cout << strchr(s, 'o') - s << " " << strrchr(s, 'o') - s << " " << strstr(s, "wor")
           << " " << (strstr(s, "z") == NULL) << endl;
      return 0;
  }
stdout: |
  4 7 world 1
