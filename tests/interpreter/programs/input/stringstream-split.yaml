source: |-
  #include <iostream>
  #include <sstream>
  #include <string>
  using namespace std;
  int main() {
      stringstream stream("10 apples  2.5");
      int n;
      string word;
      double d;
      stream >> n >> word >> d;
      cout << n << " " << word << " " << d << " " << stream.eof() << endl;
      return 0;
  }
stdout: |
  10 apples 2.5 1
