title: Binary search trees
level: 6
tags: [binary-search-trees]
body: |
  In a guessing game, "higher" or "lower" rules out many numbers at once. A [binary search tree](term:binary-search-tree) stores values so that you can search in the same way.

  At every node, **everything** in the left subtree is smaller and **everything** in the right subtree is larger.

  ![The root 8 has children 3 and 12. 3 has children 1 and 6. 12 has a right child 15. The search for 6 goes left at 8 and right at 3](note-search-tree)

  **Search.** Start at the root. Go left if your value is smaller, and right if it is larger. If there is no node to go to, the value is not there.

  **Insert.** Search for the value, and add it as a new [leaf](term:leaf) where the search runs out.

  **Remove.** A leaf just goes. A node with one child is replaced by that child. A node with two children takes the smallest value from its right subtree, and that value's old node is removed.

  An **inorder** [traversal](term:tree-traversal) gives the values in sorted order. To find the smallest, keep going left.

  **Shape matters**

  Each job takes at most one step per level. A bushy, balanced tree has about log n levels, so a search is O(log n). But insert 1, 2, 3, 4 in order and the tree is one long chain. That worst case is O(n).
example:
  code: |
    #include <iostream>
    using namespace std;

    struct Node {
      int value;
      Node *left, *right;
    };

    Node *insert(Node *t, int x) {
      if (t == nullptr)
        return new Node{x, nullptr, nullptr};
      if (x < t->value)
        t->left = insert(t->left, x);
      else
        t->right = insert(t->right, x);
      return t;
    }

    void printInorder(Node *t) {
      if (t == nullptr) return;
      printInorder(t->left);
      cout << t->value << " ";
      printInorder(t->right);
    }

    int main() {
      Node *root = nullptr;
      int x;
      while (cin >> x) root = insert(root, x);
      printInorder(root);
      return 0;
    }
  input: "8 3 12 6 1 15\n"
  output: "1 3 6 8 12 15 "
questions:
  - id: q1
    type: choice
    stem: You insert 10, 4, 14, 7 and then 5 into an empty binary search tree. Where does 5 go?
    options: [It is the right child of 4, It is the left child of 7, It is the left child of 4, It is the left child of 14]
    answer: B
    explanation: 5 goes left at 10 and right at 4. That spot already holds 7, so it goes on to the left of 7.
  - id: q2
    type: choice
    stem: Which order of inserting makes the tallest tree?
    options: ['3, 1, 4, 2, 5', '2, 1, 4, 3, 5', '5, 4, 3, 2, 1', '4, 2, 5, 1, 3']
    answer: C
    explanation: Each value is smaller than all those before it, so they form a chain with five levels. The other orders make three levels.
  - id: q3
    type: truefalse
    stem: A tree has root 9. The root's left child is 5, and the right child of 5 is 11. This is a binary search tree.
    answer: false
    explanation: 11 is larger than its parent, but it is in the left subtree of 9. Everything there must be smaller than 9.
