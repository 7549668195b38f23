source: |
  #include <iostream>
  using namespace std;
  struct Match {
      bool isEarly() { return set < 3; }
      int set = 1;
  };
  int main() {
      cout << Match().isEarly() << endl;
  }
stdout: |
  1
