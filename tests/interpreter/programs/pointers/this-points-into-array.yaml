source: |-
  #include <bits/stdc++.h>
  using namespace std;
  struct Node {
      Node* getAddress() { return this; }
  } nodes[3];
  int main() { cout << nodes[2].getAddress() - nodes << endl; }
stdout: |
  2
