source: |
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
    double x;
    cin >> x;
    cout << copysign(3.0, x) << " " << signbit(x) << " " << fdim(1.0, x) << " " << lrint(x) << endl;
  }
stdin: |
  -2.5
stdout: |
  -3 1 3.5 -2
