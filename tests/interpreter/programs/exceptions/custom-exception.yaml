source: |-
  #include <iostream>
  #include <stdexcept>
  using namespace std;
  struct Negative : exception {
      const char* what() const noexcept override { return "negative"; }
  };
  int main() {
      try {
          throw Negative();
      } catch (exception& e) {
          cout << e.what() << endl;
      }
      return 0;
  }
stdout: |
  negative
