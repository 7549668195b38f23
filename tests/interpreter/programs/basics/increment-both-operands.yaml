source: |
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
    int a = 1, b = 1;
    int first = ++a + ++a;
    int second = b + b++;
    cout << first << " " << second << endl;
  }
stdout: |
  6 3
