source: |-
  #include <algorithm>
  #include <iostream>
  #include <vector>
  using namespace std;
  #define rep(i, a, b) for (int i = (a); i <= (b); ++i)
  #define all(v) v.begin(), v.end()
  #define pb push_back
  int main() {
      vector<int> v;
      rep(i, 1, 3) v.pb(-i);
      sort(all(v));
      cout << v[0] << endl;
      return 0;
  }
stdout: |
  -3
