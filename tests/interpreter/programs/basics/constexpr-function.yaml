source: |-
  #include <iostream>
  using namespace std;
  constexpr int square(int x) {
      return x * x;
  }
  int a[square(3)];
  int main() {
      cout << sizeof(a) / sizeof(a[0]) << endl;
      return 0;
  }
stdout: |
  9
