source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
      int score = 95;
      switch (score) {
          case 90 ... 100:
              puts("A");
              break;
          default:
              puts("B");
      }
  }
stdout: |
  A
