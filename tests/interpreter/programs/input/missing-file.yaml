source: |-
  #include <fstream>
  #include <iostream>
  using namespace std;
  int main() {
      ifstream in("missing.txt");
      cout << !in << " " << in.is_open() << endl;
      return 0;
  }
stdout: |
  1 0
