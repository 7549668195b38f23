source: |-
  #include <cstdlib>
  #include <iostream>
  using namespace std;
  int main() {
      cout << atoi("12x") << " " << atoi("x") << " " << atoll("-9000000000") << " "
           << atof("1.5") << endl;
      return 0;
  }
stdout: |
  12 0 -9000000000 1.5
