source: |-
  #include <iostream>
  using namespace std;
  int source[5] = {10, 20, 30, 40, 50}, target[5];
  int main() {
      int n;
      cin >> n;
      target[++n] = source[n];
      cout << target[3] << endl;
      return 0;
  }
stdin: "2"
stdout: |
  30
