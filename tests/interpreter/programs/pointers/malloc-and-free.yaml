source: |-
  #include <cstdlib>
  #include <iostream>
  using namespace std;
  struct Node {
      int value;
  };
  int main() {
      int* a = (int*)malloc(3 * sizeof(int));
      Node* n = (Node*)malloc(sizeof(Node));
      a[2] = 4;
      n->value = 5;
      cout << a[2] + n->value << endl;
      free(a);
      free(n);
      return 0;
  }
stdout: |
  9
