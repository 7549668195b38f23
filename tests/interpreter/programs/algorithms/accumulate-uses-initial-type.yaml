source: |-
  #include <iostream>
  #include <numeric>
  #include <vector>
  using namespace std;
  int main() {
      vector<double> v = {1.5, 2.5, 0.75};
      int big[] = {2000000000, 2000000000};
      cout << accumulate(v.begin(), v.end(), 0) << " " << accumulate(v.begin(), v.end(), 0.0)
           << " " << accumulate(big, big + 2, 0LL) << endl;
      return 0;
  }
stdout: |
  3 4.75 4000000000
