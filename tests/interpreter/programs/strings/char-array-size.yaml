source: |-
  #include <cstring>
  #include <iostream>
  using namespace std;
  int main() {
      char a[] = "hello", b[10] = "hi";
      cout << sizeof(a) << " " << strlen(a) << " " << sizeof(b) << " " << strlen(b) << " "
           << sizeof("ab") << endl;
      a[2] = '\0';
      cout << a << " " << a + 3 << endl;
      return 0;
  }
stdout: |
  6 5 10 2 3
  he lo
