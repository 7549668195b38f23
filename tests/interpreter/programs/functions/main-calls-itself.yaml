source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int remaining = 3;
  int main() {
      cout << remaining << " ";
      if (--remaining > 0) main();
      return 0;
  }
stdout: "3 2 1 "
