source: |-
  #include <algorithm>
  #include <iostream>
  #include <vector>
  using namespace std;
  int main() {
      vector<int> a = {1, 2}, b = {1, 2, 0};
      cout << (a == b) << " " << (a < b) << " " << (a != b) << endl;
      a.swap(b);
      cout << a.size() << endl;
      return 0;
  }
stdout: |
  0 1 1
  3
