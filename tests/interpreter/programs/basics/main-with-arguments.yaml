source: |-
  #include <iostream>
  using namespace std;
  int main(int argc, char* argv[]) {
      cout << argc << endl;
      return 0;
  }
stdout: |
  1
