source: |-
  #include <iostream>
  using namespace std;
  void visit(int n) {
      int a[2] = {n, n * n};
      if (n) visit(n - 1);
      cout << a[0] << " " << a[1] << endl;
  }
  int main() {
      visit(2);
      return 0;
  }
stdout: |
  0 0
  1 1
  2 4
