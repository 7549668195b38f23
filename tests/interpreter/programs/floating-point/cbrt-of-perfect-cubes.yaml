source: |
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
    int limit;
    cin >> limit;
    for (int side = -limit; side <= limit; side++)
      if ((int)cbrt(side * side * side) != side) cout << side << " ";
    cout << endl;
  }
stdin: |
  60
stdout: |
  -60 -54 -37 -30 -27 -15 15 27 30 37 54 60 
