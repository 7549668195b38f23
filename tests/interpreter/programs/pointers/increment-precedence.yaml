source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int a[] = {1, 5, 9};
      int* p = a;
      int x = *p++;
      int y = ++*p;
      int z = *++p;
      cout << x << " " << y << " " << z << " " << a[1] << endl;
      return 0;
  }
stdout: |
  1 6 9 6
