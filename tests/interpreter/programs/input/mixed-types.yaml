source: |-
  #include <iostream>
  #include <string>
  using namespace std;
  int main() {
      int a;
      double d;
      char c;
      string s;
      cin >> a >> d >> c >> s;
      cout << a << " " << d << " " << c << " " << s << endl;
      return 0;
  }
stdin: |
  12 3.5 x word
stdout: |
  12 3.5 x word
