source: |
  #include <iostream>
  using namespace std;
  extern "C" {
  int getOne() { return 1; }
  }
  extern "C" int getTwo() { return 2; }
  int main() {
      cout << getOne() + getTwo() << endl;
  }
stdout: |
  3
