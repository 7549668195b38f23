source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int n = 3;
      for (int i = 0; i < n; i++) {
          if (n < 6) n++;
          cout << i;
      }
      return 0;
  }
stdout: "012345"
