source: |-
  #include <bits/stdc++.h>
  using namespace std;
  struct Node {
      int value;
      Node* next;
  };
  int main() {
      Node head = {1, &head};
      cout << head.next->value << endl;
  }
stdout: |
  1
