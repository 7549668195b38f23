source: |-
  #include <iostream>
  using namespace std;
  int trace(int m[][3], int n) {
      int s = 0;
      for (int i = 0; i < n; i++) s += m[i][i];
      return s;
  }
  int main() {
      int m[3][3] = {{1, 2, 3}, {4, 5, 6}, {7, 8, 9}};
      cout << trace(m, 3) << " " << trace(m + 1, 2) << endl;
      return 0;
  }
stdout: |
  15 12
