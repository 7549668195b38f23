source: |-
  #include <cstdlib>
  #include <ctime>
  #include <iostream>
  using namespace std;
  int main() {
      srand(time(0));
      bool isInRange = true;
      for (int i = 0; i < 100; i++) {
          int r = rand();
          if (r < 0 || r > RAND_MAX) isInRange = false;
      }
      cout << isInRange << endl;
      return 0;
  }
stdout: |
  1
