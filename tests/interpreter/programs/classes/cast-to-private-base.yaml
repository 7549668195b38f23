source: |
  #include <bits/stdc++.h>
  using namespace std;
  struct Lock {
    int code = 31;
  };
  class Safe : Lock {};
  int main() {
    Safe safe;
    cout << ((Lock*)&safe)->code << endl;
  }
stdout: |
  31
