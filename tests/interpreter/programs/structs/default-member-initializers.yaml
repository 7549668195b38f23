source: |-
  #include <algorithm>
  #include <iostream>
  #include <string>
  using namespace std;
  struct Counter {
      int count = 5;
      string name = "c";
      int history[2] = {1, 2};
  };
  int main() {
      Counter a[2];
      a[0].history[1]++;
      cout << a[1].count << " " << a[1].name << " " << a[1].history[1] << endl;
      return 0;
  }
stdout: |
  5 c 2
