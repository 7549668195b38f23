standard: c++17
source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int main() { cout << "a"s + "b" << endl; }
stdout: |
  ab
