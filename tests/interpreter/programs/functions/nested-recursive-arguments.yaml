source: |-
  #include <iostream>
  using namespace std;
  int ackermann(int m, int n) {
      return m == 0   ? n + 1
             : n == 0 ? ackermann(m - 1, 1)
                      : ackermann(m - 1, ackermann(m, n - 1));
  }
  int main() {
      cout << ackermann(2, 3) << endl;
      return 0;
  }
stdout: |
  9
