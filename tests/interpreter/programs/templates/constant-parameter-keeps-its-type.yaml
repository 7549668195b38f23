source: |
  #include <bits/stdc++.h>
  using namespace std;
  template <long long MODULUS>
  struct Residue {
    static long long square() { return MODULUS * MODULUS; }
  };
  int main() { cout << Residue<1000000007>::square() << endl; }
stdout: |
  1000000014000000049
