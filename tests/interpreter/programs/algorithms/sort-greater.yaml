source: |-
  #include <algorithm>
  #include <functional>
  #include <iostream>
  #include <vector>
  using namespace std;
  int main() {
      vector<double> v = {1.5, -2, 10};
      sort(v.begin(), v.end(), greater<double>());
      for (auto element : v) cout << element << " ";
      cout << endl;
      return 0;
  }
stdout: |
  10 1.5 -2 
