source: |
  #include <iostream>
  using namespace std;
  template <class T> T sumTo(T n) { return n ? n + sumTo<T>(n - 1) : 0; }
  int main() {
      cout << sumTo(4) << endl;
  }
stdout: |
  10
