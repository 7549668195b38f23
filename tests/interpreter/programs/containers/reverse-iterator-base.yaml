source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int main() {
      string digits = "1200";
      digits.erase(
          find_if(digits.rbegin(), digits.rend(), [](char digit) { return digit != '0'; }).base(),
          digits.end());
      cout << digits << endl;
  }
stdout: |
  12
