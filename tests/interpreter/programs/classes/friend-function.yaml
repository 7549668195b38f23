source: |-
  #include <iostream>
  using namespace std;
  class Secret {
      int code = 42;
      friend int reveal(const Secret&);
  };
  int reveal(const Secret& s) {
      return s.code;
  }
  int main() {
      cout << reveal(Secret()) << endl;
      return 0;
  }
stdout: |
  42
