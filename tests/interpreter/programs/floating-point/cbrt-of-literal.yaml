source: |
  #include <bits/stdc++.h>
  using namespace std;
  int main() { cout << (int)cbrt(3375) << endl; }
stdout: |
  15
