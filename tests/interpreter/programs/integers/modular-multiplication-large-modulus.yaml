source: |-
  #include <iostream>
  using namespace std;
  int main() {
      long long a = 3000000019, b = 2999999929, m = 999999999989;
      cout << a * b % m << " " << (a * b - 7) % m << endl;
      return 0;
  }
stdout: |
  844098998640 844098998633
