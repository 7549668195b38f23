source: |
  #include <bits/stdc++.h>
  using namespace std;
  double average;
  decltype(average) halve(int total) {
    if (total == 0) return 0;
    return total / 2.0;
  }
  int main() { cout << halve(5) << endl; }
stdout: |
  2.5
