source: |-
  #include <bits/stdc++.h>
  using namespace std;
  int main() { cout << strcmp("a", "c") << " " << strcmp("pear", "apple") << endl; }
stdout: |
  -1 1
