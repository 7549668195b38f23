source: |-
  #include <iostream>
  using namespace std;
  void swapValues(int* a, int* b) {
      int t = *a;
      *a = *b;
      *b = t;
  }
  int main() {
      int x = 1, a[2] = {7, 8};
      swapValues(&x, a + 1);
      cout << x << " " << a[1] << endl;
      return 0;
  }
stdout: |
  8 1
