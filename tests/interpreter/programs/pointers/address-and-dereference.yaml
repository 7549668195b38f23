source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int x = 1;
      int* p = &x;
      *p += 4;
      (*p)++;
      cout << x << " " << (p == &x) << endl;
      return 0;
  }
stdout: |
  6 1
