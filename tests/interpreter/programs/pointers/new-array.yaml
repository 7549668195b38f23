source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int n;
      cin >> n;
      int* a = new int[n]();
      int* b = new int[3]{1, 2};
      a[3] = b[1];
      cout << a[0] << " " << a[3] << " " << b[2] << endl;
      delete[] a;
      delete[] b;
      return 0;
  }
stdin: "4"
stdout: |
  0 2 0
