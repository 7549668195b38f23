source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int a, b;
      cin >> a >> b;
      long long narrow = a * b, wide = 1LL * a * b;
      cout << narrow << " " << wide << endl;
      return 0;
  }
stdin: 100000 100000
stdout: |
  1410065408 10000000000
