source: |-
  #include <iostream>
  using namespace std;
  int main() {
      int t = 3;
      while (t--) cout << t;
      cout << t << endl;
      return 0;
  }
stdout: |
  210-1
