source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
      auto scale = [](int value, int factor = 2) { return value * factor; };
      cout << scale(4) << " " << scale(4, 3) << endl;
  }
stdout: |
  8 12
