source: |
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
    long long values[2] = {-1, -1};
    memset(values, 0, 9);
    cout << values[0] << " " << values[1] << endl;
  }
stdout: |
  0 -256
