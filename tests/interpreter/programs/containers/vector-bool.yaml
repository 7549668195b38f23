source: |-
  #include <algorithm>
  #include <iostream>
  #include <vector>
  using namespace std;
  int main() {
      vector<bool> v(4, true);
      v[1] = false;
      v[2] = !v[2];
      v.push_back(5);
      cout << count(v.begin(), v.end(), true) << " " << v[1] << endl;
      return 0;
  }
stdout: |
  3 0
