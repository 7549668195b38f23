source: |
  #include <bits/stdc++.h>
  using namespace std;
  ostream& operator<<(ostream& out, __int128 value) {
    if (value > 9) out << value / 10;
    return out << char('0' + value % 10);
  }
  int main() { cout << (__int128)1000000000000LL * 1000000000000LL << ' ' << -2 << ' ' << 1.5 << endl; }
stdout: |
  1000000000000000000000000 -2 1.5
