title: Linked lists
level: 5
tags: [linked-lists]
body: |
  In a treasure hunt, each clue tells you where the next one is. A [linked list](term:linked-list) works like that. Each [node](term:node) holds a value and a [pointer](term:pointer) to the next node.

  A pointer called `head` leads to the first node. The last node points to `nullptr`. `new` makes a node, and `delete` frees it.

  **Insert** node `s` after node `p`. The order matters! Do step 2 first and you lose the rest of the list.

  ```cpp
  s->next = p->next;  // step 1
  p->next = s;        // step 2
  ```

  ![A list holds 3 and then 8. To insert 5, first point it at 8, then point 3 at it](note-list-insert)

  **Remove** the node after `p` by linking past it.

  ```cpp
  Node *old = p->next;
  p->next = old->next;
  delete old;
  ```

  | Job | Array | List |
  | --- | --- | --- |
  | Get item k | O(1) | O(n) |
  | Insert after a known item | O(n) | O(1) |

  Nodes need not sit side by side in memory. To reach one, you must walk from the head.

  In a **doubly linked** list, each node also has a `prev` pointer to the node before it. Every change must mend the links in both directions.

  In a **circular** list, the last node points back to the first.
example:
  code: |
    #include <iostream>
    using namespace std;

    struct Node {
      int value;
      Node *next;
    };

    int main() {
      Node *last = new Node{8, nullptr};
      Node *head = new Node{3, last};

      // Insert 5 after the first node.
      Node *s = new Node{5, nullptr};
      s->next = head->next;
      head->next = s;

      // Print and free each node.
      while (head != nullptr) {
        cout << head->value << endl;
        Node *old = head;
        head = head->next;
        delete old;
      }
      return 0;
    }
  output: |
    3
    5
    8
questions:
  - id: q1
    type: choice
    stem: A list holds 1, 2, 3, 4, and `p` points at the 2. After `p->next = p->next->next;` what do you meet as you walk from the head?
    options: ['1, 3, 4', '1, 2, 4', '1, 2, 3', '1, 4']
    answer: B
    explanation: The 2 now links straight to the 4, so the 3 is skipped. The node that p points at stays in the list.
  - id: q2
    type: choice
    stem: Which job does an array do faster than a linked list?
    options: [Inserting a new first item, Removing the first item, Reading the middle item, Inserting after a known item]
    answer: C
    explanation: An array jumps straight to any index, while a list must walk there. Inserting or removing makes an array shift its items along.
  - id: q3
    type: truefalse
    stem: In a circular list, you can find the end by walking until `next` is `nullptr`.
    answer: false
    explanation: The last node points back to the first, so that walk would never stop. Stop when you get back to the head.
