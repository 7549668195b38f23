source: |
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
    cout << strtoull("18446744073709551615", NULL, 10) << " " << strtoul("-1", NULL, 10) << " "
         << strtoul("ff", NULL, 16) << " " << strtoull("99999999999999999999", NULL, 10) << endl;
  }
stdout: |
  18446744073709551615 18446744073709551615 255 18446744073709551615
