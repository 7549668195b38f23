source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int a = -1;
      unsigned b = 1;
      long long c = -1;
      cout << (a < b) << " " << (c < b) << " " << a + b << " " << a / b << endl;
      return 0;
  }
stdout: |
  0 1 0 4294967295
