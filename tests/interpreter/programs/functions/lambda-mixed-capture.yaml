source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int total = 0, step = 3;
      auto add = [&total, step](int n) -> void { total += n * step; };
      step = 100;
      add(2);
      cout << total << endl;
      return 0;
  }
stdout: |
  6
