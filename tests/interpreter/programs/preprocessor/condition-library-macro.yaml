source: |
  #include <iostream>
  using namespace std;
  #include <climits>
  #if defined(INT_MAX) && INT_MAX > 32767
  #define RESULT "wide"
  #endif
  int main() {
      cout << RESULT << endl;
  }
stdout: |
  wide
