source: |
  #include <iostream>
  using namespace std;
  int main() {
      cout << R"(a\
  b)" << endl;
  }
stdout: |
  a\
  b
