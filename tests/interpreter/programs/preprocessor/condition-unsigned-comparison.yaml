source: |
  #include <iostream>
  using namespace std;
  #if -1 < 0u
  #define RESULT "signed"
  #else
  #define RESULT "unsigned"
  #endif
  int main() {
      cout << RESULT << endl;
  }
stdout: |
  unsigned
