source: |-
  #include <iostream>
  #include <string>
  #include <tuple>
  using namespace std;
  int main() {
      tuple<int, string, double> t(1, "a", 2.5);
      get<0>(t)++;
      int n;
      string s;
      tie(n, s, ignore) = t;
      cout << n << " " << s << " " << (get<2>(t)) << " "
           << (make_tuple(1, 2) < make_tuple(1, 3)) << endl;
      return 0;
  }
stdout: |
  2 a 2.5 1
