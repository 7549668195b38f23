source: |-
  #include <algorithm>
  #include <climits>
  #include <iostream>
  #include <vector>
  using namespace std;
  int main() {
      vector<long long> v(2, LLONG_MAX);
      v[0] -= LLONG_MAX - 1;
      v.push_back(-(1LL << 55) - 1);
      sort(v.begin(), v.end());
      for (auto element : v) cout << element << " ";
      cout << endl;
      return 0;
  }
stdout: |
  -36028797018963969 1 9223372036854775807 
