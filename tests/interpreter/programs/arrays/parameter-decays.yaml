source: |-
  #include <iostream>
  using namespace std;
  void fillSquares(int a[], int n) {
      for (int i = 0; i < n; i++) a[i] = i * i;
      cout << sizeof(a) << endl;
  }
  int main() {
      int a[4];
      fillSquares(a, 4);
      cout << a[3] << endl;
      return 0;
  }
stdout: |
  8
  9
