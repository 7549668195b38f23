source: |
  #include <iostream>
  using namespace std;
  struct Match { int set = 1; bool isEarly(); };
  bool Match::isEarly() { return set < 3; }
  int main() { cout << Match().isEarly() << endl; }
stdout: |
  1
