source: |
  #include <bits/stdc++.h>
  using namespace std;
  template <class T> int countLevels(const vector<T>&) { return 1; }
  template <class T> int countLevels(const vector<vector<T>>&) { return 2; }
  int main() { cout << countLevels(vector<int>()) << countLevels(vector<vector<int>>()) << endl; }
stdout: |
  12
