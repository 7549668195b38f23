source: |-
  #include <iostream>
  using namespace std;
  int main() {
      long int a = 1;
      long long int b = 2;
      unsigned long c = 3;
      int unsigned d = 4;
      short int e = 5;
      signed f = 6;
      cout << a + b + c + d + e + f << endl;
      return 0;
  }
stdout: |
  21
