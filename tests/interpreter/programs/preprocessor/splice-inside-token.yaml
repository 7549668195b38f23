source: |
  #include <iostream>
  using namespace std;
  int main() {
      co\
  ut << 1\
  2 << " " << __LINE__ << endl;
  }
stdout: |
  12 6
