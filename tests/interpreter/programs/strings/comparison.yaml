source: |-
  #include <iostream>
  #include <string>
  using namespace std;
  int main() {
      string a = "apple";
      cout << (a < "b") << " " << (a < "Apple") << " " << (a == "apple") << " "
           << (string("10") < "9") << " " << (a.compare("apply") < 0) << " "
           << a.compare(0, 3, "app") << endl;
      return 0;
  }
stdout: |
  1 0 1 1 1 0
