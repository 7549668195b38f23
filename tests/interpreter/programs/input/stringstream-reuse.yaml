source: |-
  #include <iostream>
  #include <sstream>
  using namespace std;
  int main() {
      stringstream stream;
      int a = 0, b = 0;
      stream << 12;
      stream >> a;
      stream << 34;
      stream >> b;
      cout << a << " " << b << endl;
      stream.clear();
      stream.str("56");
      stream >> b;
      cout << b << endl;
      return 0;
  }
stdout: |
  12 0
  56
