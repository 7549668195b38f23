source: |-
  #include <functional>
  #include <iostream>
  #include <numeric>
  using namespace std;
  int main() {
      int a[5], sums[5];
      iota(begin(a), end(a), 1);
      partial_sum(a, a + 5, sums);
      for (auto element : sums) cout << element << " ";
      cout << endl;
      cout << accumulate(a, a + 5, 1, multiplies<int>()) << endl;
      return 0;
  }
stdout: |
  1 3 6 10 15 
  120
