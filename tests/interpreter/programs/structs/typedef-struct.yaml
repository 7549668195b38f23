source: |-
  #include <iostream>
  using namespace std;
  typedef struct Node {
      int value;
      struct Node* next;
  } Node, *List;
  typedef struct {
      int x;
  } Wrapper;
  int main() {
      Node n = {4, NULL};
      List p = &n;
      struct Node m = n;
      Wrapper w = {2};
      cout << p->value + m.value + w.x << endl;
      return 0;
  }
stdout: |
  10
