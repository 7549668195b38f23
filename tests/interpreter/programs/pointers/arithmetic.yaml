source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int a[] = {10, 20, 30, 40};
      int *p = a + 1, *q = &a[3];
      cout << *p << " " << p[1] << " " << q[-1] << " " << q - p << " " << (p < q) << " "
           << *(a + 2) << " " << 2 [a] << endl;
      return 0;
  }
stdout: |
  20 30 30 2 1 30 30
