source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int a[] = {
          3, 1, 4, 1, 5,
      };
      int b[][2] = {{1}, {2, 3}, {}};
      cout << sizeof(a) / sizeof(int) << " " << sizeof(b) / sizeof(b[0]) << " " << b[1][1]
           << endl;
      return 0;
  }
stdout: |
  5 3 3
