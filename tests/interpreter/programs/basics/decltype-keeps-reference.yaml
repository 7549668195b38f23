source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
      int value = 1;
      int& reference = value;
      decltype(reference) alias = value;
      alias += 5;
      cout << value << endl;
  }
stdout: |
  6
