source: |-
  #include <algorithm>
  #include <iostream>
  #include <string>
  #include <utility>
  using namespace std;
  int main() {
      pair<int, string> a(1, "b"), b = make_pair(1, "a"), c;
      cout << (b < a) << " " << (a == b) << " " << c.first << endl;
      c = a;
      c.second += "!";
      swap(a, b);
      cout << a.second << " " << b.second << " " << c.second << endl;
      return 0;
  }
stdout: |
  1 0 0
  a b b!
