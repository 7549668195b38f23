source: |-
  #include <bits/stdc++.h>
  using namespace std;
  struct Node {
      int value;
      Node* next;
  };
  int main() {
      Node ring[2] = {{1, ring + 1}, {2, ring}};
      cout << ring[0].next->value << endl;
  }
stdout: |
  2
