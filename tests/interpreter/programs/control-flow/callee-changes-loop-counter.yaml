source: |-
  #include <iostream>
  using namespace std;
  int i;
  void skip() {
      i += 2;
  }
  int main() {
      for (i = 0; i < 10; i++) {
          cout << i;
          skip();
      }
      return 0;
  }
stdout: "0369"
