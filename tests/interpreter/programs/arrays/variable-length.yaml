source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int n;
      cin >> n;
      int a[n + 1];
      for (int i = 0; i <= n; i++) a[i] = i;
      cout << a[n] << " " << sizeof(a) << endl;
      return 0;
  }
stdin: "3"
stdout: |
  3 16
