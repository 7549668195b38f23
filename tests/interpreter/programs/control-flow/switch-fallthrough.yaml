source: |-
  #include <iostream>
  using namespace std;
  int main() {
      for (int i = 0; i < 5; i++) {
          switch (i) {
              case 0:
                  cout << "a";
              case 1:
                  cout << "b";
                  break;
              default:
                  cout << "d";
              case 3:
                  cout << "c";
          }
          cout << endl;
      }
      return 0;
  }
stdout: |
  ab
  b
  dc
  c
  dc
