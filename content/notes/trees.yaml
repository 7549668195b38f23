title: Trees
level: 6
tags: [trees]
body: |
  Folders inside folders make a [tree](term:tree). The top [node](term:node) is the **root**. Every other node has one **parent**, so n nodes have n − 1 edges. A node with no children is a [leaf](term:leaf). A node and everything below it make a **subtree**.

  In a [binary tree](term:binary-tree), each node has at most two children: left and right.

  ![The root A has children B and C. B has children D and E. C has a left child F](note-binary-tree)

  **Traversals**

  A [traversal](term:tree-traversal) visits every node. Its name tells you when each subtree's root is visited.

  - **Preorder** is root, left, right: A B D E C F.
  - **Inorder** is left, root, right: D B E A F C.
  - **Postorder** is left, right, root: D E B F C A.
  - **Level order** goes row by row: A B C D E F.

  You can rebuild a tree from its inorder plus its preorder or postorder. The root is first in preorder and last in postorder. Find it in the inorder, and it splits the left side from the right.

  **Counting**

  - Level k holds at most 2ᵏ⁻¹ nodes, if the root is level 1.
  - With h levels all full, there are 2ʰ − 1 nodes.
  - The number of leaves is one more than the number of nodes with two children.

  A [complete binary tree](term:complete-binary-tree), like the one above, fills each row from the left with no gaps. Number its nodes from 1, row by row. Node i has children 2i and 2i + 1, and its parent is `i / 2`.
example:
  code: |
    #include <iostream>
    #include <string>
    using namespace std;

    // The tree in the picture, from index 1.
    string tree = " ABCDEF";

    void printInorder(int i) {
      if (i > 6) return;
      printInorder(2 * i);
      cout << tree[i];
      printInorder(2 * i + 1);
    }

    int main() {
      printInorder(1);
      cout << endl;
      return 0;
    }
  output: "DBEAFC\n"
questions:
  - id: q1
    type: choice
    stem: A binary tree has preorder `M K T R` and inorder `K M R T`. What is its postorder?
    options: [K R T M, K T R M, R T K M, K R M T]
    optionFormat: code
    answer: A
    explanation: M is the root, with K on its left. On its right is T, whose left child is R. Postorder visits children before their parent, so R comes before T, and M is last.
  - id: q2
    type: blank
    stem: A complete binary tree has 11 nodes. How many are leaves?
    answer: 6
    explanation: Node i has a child only if 2i ≤ 11, which is true for nodes 1 to 5. The other 6 nodes are leaves.
  - id: q3
    type: truefalse
    stem: Preorder and postorder together are always enough to rebuild a binary tree.
    answer: false
    explanation: With preorder X Y and postorder Y X, you cannot tell whether Y is a left child or a right child. Inorder would tell you.
