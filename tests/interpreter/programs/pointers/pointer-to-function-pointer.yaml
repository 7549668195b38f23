source: |
  #include <bits/stdc++.h>
  using namespace std;
  int twice(int x) { return 2 * x; }
  int square(int x) { return x * x; }
  int main() {
    int (*table[2])(int) = {twice, square};
    int (**entry)(int) = table;
    cout << entry[1](5) << (*entry)(5) << endl;
  }
stdout: |
  2510
