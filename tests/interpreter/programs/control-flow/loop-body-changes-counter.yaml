source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int i;
      for (i = 0; i < 10; i++) {
          if (i % 3 == 0) i += 2;
          cout << i;
      }
      cout << i << endl;
      return 0;
  }
stdout: |
  2581112
