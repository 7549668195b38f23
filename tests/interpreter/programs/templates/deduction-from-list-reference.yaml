source: |
  #include <bits/stdc++.h>
  using namespace std;
  template <class T>
  T addAll(const initializer_list<T>& values) { return accumulate(values.begin(), values.end(), T()); }
  int main() { cout << addAll({1.5, 2.0}) << endl; }
stdout: |
  3.5
