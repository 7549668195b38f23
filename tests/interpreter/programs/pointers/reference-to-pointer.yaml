source: |-
  #include <iostream>
  using namespace std;
  struct Node {
      int key;
      Node *left, *right;
      Node(int k) : key(k), left(NULL), right(NULL) {}
  };
  void insert(Node*& root, int k) {
      if (!root)
          root = new Node(k);
      else
          insert(k < root->key ? root->left : root->right, k);
  }
  void print(Node* n) {
      if (!n) return;
      print(n->left);
      cout << n->key;
      print(n->right);
  }
  int main() {
      Node* root = NULL;
      for (int k : {4, 2, 7, 1, 5}) insert(root, k);
      print(root);
      return 0;
  }
stdout: "12457"
