source: |-
  #include <iostream>
  #include <string>
  using namespace std;
  int a;
  double d;
  bool b;
  char c;
  long long table[3];
  string s;
  int main() {
      cout << a << " " << d << " " << b << " " << (int)c << " " << table[2] << " " << s.size()
           << endl;
      return 0;
  }
stdout: |
  0 0 0 0 0 0
