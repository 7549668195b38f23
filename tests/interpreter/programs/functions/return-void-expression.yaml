source: |-
  #include <iostream>
  using namespace std;
  void say() {
      cout << "hi";
  }
  void relay() {
      return say();
  }
  int main() {
      relay();
      return 0;
  }
stdout: hi
