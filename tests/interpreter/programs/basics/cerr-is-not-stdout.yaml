source: |-
  #include <iostream>
  using namespace std;
  int main() {
      cerr << "debug" << endl;
      cout << "answer" << endl;
      return 0;
  }
stdout: |
  answer
