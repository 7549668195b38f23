source: |-
  #include <iostream>
  using namespace std;
  int main() {
      cout << "one "
              "two"
              "\n";
      return 0;
  }
stdout: |
  one two
