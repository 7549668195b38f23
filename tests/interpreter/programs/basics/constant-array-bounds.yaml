source: |-
  #include <iostream>
  using namespace std;
  const int N = 1e2 + 5;
  constexpr int M = N * 2;
  int a[N], b[M + 1];
  int main() {
      cout << sizeof(a) << " " << sizeof(b) << endl;
      return 0;
  }
stdout: |
  420 844
