source: |
  #include <bits/stdc++.h>
  using namespace std;
  int height[4] = {10, 20, 30, 40}, best[4];
  int main() {
    int last = 1;
    best[++last] = max(height[last], 1);
    cout << best[2] << endl;
  }
stdout: |
  20
