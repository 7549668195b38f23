source: |-
  #include <iostream>
  using namespace std;
  int main() {
      for (int i = 0; i < 4; i++) {
          switch (i % 2) {
              case 0:
                  continue;
              case 1:
                  break;
          }
          cout << i;
      }
      return 0;
  }
stdout: "13"
