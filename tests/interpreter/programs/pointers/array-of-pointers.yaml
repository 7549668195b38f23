source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int a = 1, b = 2;
      int* items[] = {&a, &b};
      *items[1] = 9;
      const char* names[] = {"ann", "bo"};
      cout << b << " " << names[1] << " " << names[0][2] << endl;
      return 0;
  }
stdout: |
  9 bo n
