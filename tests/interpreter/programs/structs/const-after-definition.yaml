source: |-
  #include <bits/stdc++.h>
  using namespace std;
  struct Step {
      int dx, dy;
  } const STEPS[] = {{0, 1}, {1, 0}};
  int main() { cout << STEPS[1].dx << endl; }
stdout: |
  1
