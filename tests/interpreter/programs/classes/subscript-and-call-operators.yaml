source: |-
  #include <iostream>
  using namespace std;
  struct Table {
      int cells[4] = {};
      int& operator[](int i) { return cells[i]; }
      int operator()(int a, int b) { return cells[a] + cells[b]; }
  };
  int main() {
      Table t;
      t[1] = 4;
      t[2]++;
      cout << t(1, 2) << endl;
      return 0;
  }
stdout: |
  5
