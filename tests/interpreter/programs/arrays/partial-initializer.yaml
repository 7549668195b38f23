source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int a[5] = {1, 2};
      for (int x : a) cout << x;
      return 0;
  }
stdout: "12000"
