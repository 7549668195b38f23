source: |-
  #include <iostream>
  using namespace std;
  int main() {
      for (int i = 0; i < 3; i++)
          for (int j = 0;; j++) {
              if (j > i) break;
              cout << i << j << ' ';
          }
      return 0;
  }
stdout: "00 10 11 20 21 22 "
