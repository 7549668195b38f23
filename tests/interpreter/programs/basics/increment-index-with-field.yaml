source: |
  #include <bits/stdc++.h>
  using namespace std;
  struct Cell {
    int row;
  } cells[4] = {{5}, {6}, {7}};
  int tail;
  int main() {
    cells[++tail].row = cells[tail].row;
    cout << cells[1].row << endl;
  }
stdout: |
  5
