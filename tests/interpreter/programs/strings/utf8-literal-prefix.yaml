source: |
  #include <iostream>
  using namespace std;
  int main() {
      cout << u8"a" u8R"(\b)" << endl;
  }
stdout: |
  a\b
