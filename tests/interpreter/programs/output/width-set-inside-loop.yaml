source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
      for (int i = 9; i <= 12; i++) {
          if (i == 10) cout << setw(5);
          if (i == 11) cout << hex;
          cout << i << '|';
      }
      return 0;
  }
stdout: 9|   10|b|c|
