source: |-
  #include <iostream>
  using namespace std;
  int main() {
      for (int i = 1; i <= 3; i++) cout << i << " \n"[i == 3];
      return 0;
  }
stdout: |
  1 2 3
