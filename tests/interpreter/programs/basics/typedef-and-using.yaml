source: |-
  #include <iostream>
  #include <vector>
  using namespace std;
  typedef long long ll;
  using Row = vector<ll>;
  typedef int Triple[3];
  typedef int* Pointer;
  int main() {
      Row r(2, 1LL << 40);
      Triple t = {1, 2, 3};
      Pointer p = t;
      cout << r[1] << " " << sizeof(t) << " " << p[2] << endl;
      return 0;
  }
stdout: |
  1099511627776 12 3
