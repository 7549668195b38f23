source: |-
  #include <iostream>
  #include <vector>
  using namespace std;
  int main() {
      vector<int> a = {1}, b = {2, 3};
      vector<int>& r = a;
      a = b;
      cout << r.size() << endl;
      a = {4, 5, 6};
      cout << r[2] << endl;
      return 0;
  }
stdout: |
  2
  6
