source: |-
  #include <iostream>
  using namespace std;
  int main() {
      unsigned long long x = 88172645463325252ULL;
      for (int i = 0; i < 3; i++) {
          x ^= x << 13;
          x ^= x >> 7;
          x ^= x << 17;
          cout << x << endl;
      }
      return 0;
  }
stdout: |
  8748534153485358512
  3040900993826735515
  3453997556048239312
