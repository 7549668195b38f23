source: |-
  #include <iostream>
  using namespace std;
  int main() {
      long long a = 1;
      decltype(a) b = 1LL << 35;
      cout << b << endl;
      return 0;
  }
stdout: |
  34359738368
