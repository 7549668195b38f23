source: |-
  #include <iostream>
  using namespace std;
  int main() {
      long long f = 1;
      for (int i = 1; i <= 20; i++) f *= i;
      cout << f << endl;
      return 0;
  }
stdout: |
  2432902008176640000
