source: |-
  #include <cstring>
  #include <iostream>
  using namespace std;
  int main() {
      char grid[2][4] = {"ab", "cde"};
      grid[0][2] = '!';
      cout << grid[0] << " " << grid[1] << " " << strlen(grid[1]) << endl;
      return 0;
  }
stdout: |
  ab! cde 3
