source: |
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
    mt19937 narrow(2024);
    mt19937_64 wide;
    for (int i = 0; i < 700; i++) narrow(), wide();
    cout << narrow() << " " << wide() << endl;
  }
stdout: |
  592284141 14972202730373011904
