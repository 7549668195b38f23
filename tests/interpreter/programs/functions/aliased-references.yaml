source: |-
  #include <iostream>
  using namespace std;
  void addTwice(int& a, int& b) {
      a += b;
      a += b;
  }
  int main() {
      int x = 1;
      addTwice(x, x);
      cout << x << endl;
      return 0;
  }
stdout: |
  4
