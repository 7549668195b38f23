source: |-
  #include <iostream>
  using namespace std;
  int main() {
      cout << sizeof(bool) << " " << sizeof(char) << " " << sizeof(short) << " "
           << sizeof(int) << " " << sizeof(long) << " " << sizeof(float) << " "
           << sizeof(double) << " " << sizeof(long double) << " " << sizeof(int*) << " "
           << sizeof 'a' << endl;
      return 0;
  }
stdout: |
  1 1 2 4 8 4 8 16 8 1
