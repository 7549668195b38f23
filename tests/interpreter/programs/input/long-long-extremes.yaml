source: |-
  #include <iostream>
  using namespace std;
  int main() {
      long long a;
      unsigned long long b;
      cin >> a >> b;
      cout << a << " " << b << endl;
      return 0;
  }
stdin: |
  -9223372036854775808 18446744073709551615
stdout: |
  -9223372036854775808 18446744073709551615
