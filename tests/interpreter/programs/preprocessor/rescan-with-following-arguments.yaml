source: |
  #include <iostream>
  using namespace std;
  #define FIRST(a) a * SECOND
  #define SECOND(a) FIRST(a)
  int main() {
      int SECOND = 3;
      cout << FIRST(2)(9) << endl;
  }
stdout: |
  54
