source: |-
  #include <iostream>
  #include <vector>
  using namespace std;
  int main() {
      vector<int> a(3), b(2, 7), c{2, 7}, d(c.begin(), c.end());
      int raw[] = {4, 5, 6};
      vector<int> e(raw, raw + 2);
      cout << a[2] << " " << b[0] << " " << c[0] << " " << d[1] << " " << e.size() << endl;
      return 0;
  }
stdout: |
  0 7 2 7 2
