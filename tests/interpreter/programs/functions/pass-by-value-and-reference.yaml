source: |-
  #include <iostream>
  using namespace std;
  void change(int a, int& b) {
      a++;
      b++;
  }
  int main() {
      int x = 1, y = 1;
      change(x, y);
      cout << x << " " << y << endl;
      return 0;
  }
stdout: |
  1 2
