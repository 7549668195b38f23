source: |-
  #include <iostream>
  using namespace std;
  int x = 1;
  int main() {
      int x = 2;
      {
          int x = 3;
          cout << x << " " << ::x << endl;
      }
      cout << x << endl;
      return 0;
  }
stdout: |
  3 1
  2
