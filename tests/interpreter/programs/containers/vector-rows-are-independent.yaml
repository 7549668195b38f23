source: |-
  #include <iostream>
  #include <vector>
  using namespace std;
  int main() {
      vector<vector<int>> grid(2, vector<int>(3, 1));
      grid[0][1] = 5;
      auto copy = grid;
      copy[0][1] = 6;
      grid.push_back(grid[0]);
      grid[2][1]++;
      cout << grid[0][1] << " " << grid[1][1] << " " << grid[2][1] << endl;
      return 0;
  }
stdout: |
  5 1 6
