source: |-
  #include <algorithm>
  #include <array>
  #include <iostream>
  using namespace std;
  int main() {
      array<int, 3> a = {3, 1, 2};
      auto b = a;
      sort(b.begin(), b.end());
      cout << a[0] << " " << b.front() << " " << b.back() << " " << b.size() << " " << (b < a)
           << endl;
      a.fill(7);
      cout << a.at(2) << endl;
      return 0;
  }
stdout: |
  3 1 3 3 1
  7
