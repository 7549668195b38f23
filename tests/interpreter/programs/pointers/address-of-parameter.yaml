source: |-
  #include <iostream>
  using namespace std;
  void set5(int* p) {
      *p = 5;
  }
  int change(int x) {
      set5(&x);
      return x;
  }
  int main() {
      int x = 1;
      cout << change(x) << " " << x << endl;
      return 0;
  }
stdout: |
  5 1
