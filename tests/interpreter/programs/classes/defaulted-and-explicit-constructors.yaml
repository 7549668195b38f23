source: |-
  #include <iostream>
  using namespace std;
  struct Id {
      int n = 3;
      Id() = default;
      explicit Id(int v) : n(v) {}
  };
  int main() {
      Id a, b(8);
      cout << a.n << " " << b.n << endl;
      return 0;
  }
stdout: |
  3 8
