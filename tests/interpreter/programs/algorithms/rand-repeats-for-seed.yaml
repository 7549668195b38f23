source: |-
  #include <cstdlib>
  #include <iostream>
  using namespace std;
  int main() {
      srand(7);
      int a = rand();
      srand(7);
      cout << (a == rand()) << endl;
      return 0;
  }
stdout: |
  1
