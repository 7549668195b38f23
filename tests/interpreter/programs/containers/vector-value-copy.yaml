source: |-
  #include <iostream>
  #include <vector>
  using namespace std;
  void change(vector<int> v) {
      v[0] = 9;
  }
  int main() {
      vector<int> a = {1}, b = a, c;
      c = a;
      b[0] = 2;
      c[0] = 3;
      change(a);
      cout << a[0] << endl;
      return 0;
  }
stdout: |
  1
