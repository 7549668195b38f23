source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int parents[5], nodeCount;
  int main() {
      parents[++nodeCount] = nodeCount;
      cout << parents[1] << endl;
  }
stdout: |
  1
