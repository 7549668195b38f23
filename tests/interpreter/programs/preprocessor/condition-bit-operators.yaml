source: |
  #include <iostream>
  using namespace std;
  #if (1 << 40) > 0 && (6 & 3) == 2 && (~0 ? 1 : 0)
  #define RESULT "yes"
  #endif
  int main() {
      cout << RESULT << endl;
  }
stdout: |
  yes
