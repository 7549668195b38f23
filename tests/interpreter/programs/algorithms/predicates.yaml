source: |-
  #include <algorithm>
  #include <iostream>
  #include <vector>
  using namespace std;
  int main() {
      vector<int> v = {2, 4, 5};
      auto isEven = [](int x) { return x % 2 == 0; };
      cout << all_of(v.begin(), v.end(), isEven) << " " << any_of(v.begin(), v.end(), isEven)
           << " " << none_of(v.begin(), v.end(), isEven) << " "
           << is_sorted(v.begin(), v.end()) << endl;
      return 0;
  }
stdout: |
  0 1 0 1
