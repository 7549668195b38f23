source: |-
  #include <iostream>
  using namespace std;
  int constructor = 1, __proto__ = 2, prototype = 3;
  int toString(int valueOf) {
      return valueOf + 1;
  }
  struct Object {
      int length, hasOwnProperty, __proto__;
  };
  int main() {
      Object o = {4, 5, 6};
      cout << constructor << " " << __proto__ << " " << toString(prototype) << " " << o.length
           << " " << o.hasOwnProperty << " " << o.__proto__ << endl;
      return 0;
  }
stdout: |
  1 2 4 4 5 6
