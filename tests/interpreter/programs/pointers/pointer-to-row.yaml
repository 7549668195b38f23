source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int a[2][3] = {{1, 2, 3}, {4, 5, 6}};
      int (*row)[3] = a;
      cout << *(*(row + 1) + 2) << " " << (*row)[1] << " " << **a << " " << *a[1] << endl;
      return 0;
  }
stdout: |
  6 2 1 4
