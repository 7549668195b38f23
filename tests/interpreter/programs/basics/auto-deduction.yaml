source: |-
  #include <iostream>
  using namespace std;
  int main() {
      auto a = 1;
      auto b = 2.5;
      auto c = 'x';
      auto d = 1LL << 40;
      auto& r = a;
      r++;
      auto e = r;
      e++;
      cout << a << " " << b << " " << c << " " << d << " " << e << " " << sizeof(d) << endl;
      return 0;
  }
stdout: |
  2 2.5 x 1099511627776 3 8
