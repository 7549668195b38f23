source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int square(int value) { return value * value; }
  int main() {
      int counter = 3;
      int result = square(counter++);
      cout << result << " " << counter << endl;
      return 0;
  }
stdout: |
  9 4
