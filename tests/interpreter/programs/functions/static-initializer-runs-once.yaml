source: |-
  #include <iostream>
  using namespace std;
  int load() {
      cout << "load ";
      return 1;
  }
  void use() {
      static int v = load();
      cout << v++ << ' ';
  }
  int main() {
      cout << "start ";
      use();
      use();
      return 0;
  }
stdout: "start load 1 2 "
