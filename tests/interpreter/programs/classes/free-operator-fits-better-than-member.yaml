source: |
  #include <bits/stdc++.h>
  using namespace std;
  struct Price {
    const char* operator*(int) const { return "whole "; }
  };
  const char* operator*(const Price&, double) { return "decimal "; }
  int main() {
    Price price;
    cout << price * 2 << price * 2.5 << endl;
  }
stdout: |
  whole decimal 
