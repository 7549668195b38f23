source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int a[2][3] = {1, 2, 3, 4};
      for (auto& row : a) {
          for (int x : row) cout << x;
          cout << endl;
      }
      return 0;
  }
stdout: |
  123
  400
