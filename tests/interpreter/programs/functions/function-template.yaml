source: |-
  #include <iostream>
  #include <string>
  using namespace std;
  template <typename T>
  T larger(T a, T b) {
      return a > b ? a : b;
  }
  int main() {
      cout << larger(1, 2) << " " << larger(1.5, 0.5) << " " << (larger<string>("a", "b"))
           << " " << (larger<double>(1, 2.5)) << endl;
      return 0;
  }
stdout: |
  2 1.5 b 2.5
