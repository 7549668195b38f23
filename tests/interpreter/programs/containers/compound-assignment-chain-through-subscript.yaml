source: |-
  #include <bits/stdc++.h>
  using namespace std;
  struct Matrix {
      long long cells[2][2] = {};
      long long* operator[](int row) { return cells[row]; }
  };
  int main() {
      Matrix matrix;
      (matrix[1][0] += 12) %= 7;
      cout << matrix[1][0] << endl;
  }
stdout: |
  5
