source: |-
  #include <iostream>
  using namespace std;
  int trace(int n) {
      cout << n;
      return n;
  }
  int a = trace(1), b = trace(a + 1);
  int main() {
      cout << b << endl;
      return 0;
  }
stdout: |
  122
