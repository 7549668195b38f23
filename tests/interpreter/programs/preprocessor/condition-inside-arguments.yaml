source: |
  #include <iostream>
  using namespace std;
  #define TWICE(x) (2 * (x))
  int main() {
      cout << TWICE(1
      #ifndef LOCAL
          + 2
      #endif
      ) << endl;
  }
stdout: |
  6
