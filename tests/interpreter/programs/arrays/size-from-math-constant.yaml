source: |
  #include <bits/stdc++.h>
  using namespace std;
  const int SIDE = sqrt(100), CELL_COUNT = pow(2, 4);
  struct Board {
    char rows[SIDE][CELL_COUNT];
  };
  int main() { cout << sizeof(Board) << endl; }
stdout: |
  160
