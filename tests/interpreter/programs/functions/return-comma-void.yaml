source: |-
  #include <bits/stdc++.h>
  using namespace std;
  void printSign(int value) {
      if (value < 0) return puts("negative"), void();
      puts("not negative");
  }
  int main() {
      printSign(-1);
      printSign(1);
  }
stdout: |
  negative
  not negative
