source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int best = 0;
  int search() {
      best = 10;
      return 1;
  }
  int main() {
      best = max(search(), best);
      cout << best << endl;
      best = 0;
      best = max(best, search());
      cout << best << endl;
  }
stdout: |
  10
  10
