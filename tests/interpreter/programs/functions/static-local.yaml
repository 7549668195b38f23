source: |-
  #include <iostream>
  using namespace std;
  int nextId() {
      static int id = 10;
      return id++;
  }
  int main() {
      nextId();
      nextId();
      cout << nextId() << endl;
      return 0;
  }
stdout: |
  12
