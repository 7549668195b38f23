title: Stacks and queues
level: 6
tags: [stacks-queues]
body: |
  A [stack](term:stack) is like a pile of plates. You add and take at the top: **last in, first out**.

  A [queue](term:queue) is like the line for lunch. You join at the back and leave from the front: **first in, first out**.

  ![After 1, 2 and 3 are pushed, a stack gives back 3 first and a queue gives back 1 first](note-stack-queue)

  | Job | Stack | Queue |
  | --- | --- | --- |
  | Add | `push(x)` | `push(x)` |
  | Look | `top()` | `front()` |
  | Remove | `pop()` | `pop()` |

  Each takes O(1) time. `pop()` does not return the value, so look first. Check `empty()` before you look or remove.

  Stacks are used for Undo, matching brackets, function calls and depth-first search. Queues are used for waiting lines and breadth-first search.

  **Can this order come out of a stack?** Act it out. Push until the number you need is on top, then pop it. If it is buried, the order is impossible.

  **Circular queues**

  A [circular queue](term:circular-queue) reuses an array of n slots. `front` is the index of the first item, and `rear` is the next free slot. One slot is left unused, so that full and empty look different.

  - Move on: `rear = (rear + 1) % n`
  - Empty: `front == rear`
  - Full: `(rear + 1) % n == front`
  - Size: `(rear - front + n) % n`
example:
  code: |
    #include <iostream>
    #include <queue>
    #include <stack>
    using namespace std;

    int main() {
      stack<int> pile;
      queue<int> line;
      for (int i = 1; i <= 3; i++) {
        pile.push(i);
        line.push(i);
      }
      cout << "stack queue" << endl;
      while (!pile.empty()) {
        cout << pile.top() << "     ";
        cout << line.front() << endl;
        pile.pop();
        line.pop();
      }
      return 0;
    }
  output: |
    stack queue
    3     1
    2     2
    1     3
questions:
  - id: q1
    type: choice
    stem: 1, 2, 3 and 4 are pushed onto a stack in that order. You may pop at any time. Which order of pops is impossible?
    options: ['2, 1, 4, 3', '1, 2, 3, 4', '3, 2, 4, 1', '3, 1, 2, 4']
    answer: D
    explanation: When 3 comes out first, 2 is lying on top of 1. So 1 cannot be next. The order 1, 2, 3, 4 works if you pop after every push.
  - id: q2
    type: blank
    stem: A circular queue has 8 slots. Its first item is at index 6, and the next free slot is index 1. How many items does it hold?
    answer: 3
    explanation: The items are at indexes 6, 7 and 0. The formula agrees, as (1 − 6 + 8) % 8 = 3.
  - id: q3
    type: choice
    stem: |-
      Values move from a stack into a queue. What does this print?
    code: |
      stack<int> s;
      queue<int> q;
      for (int x = 1; x <= 4; x++) s.push(x);
      for (int i = 0; i < 2; i++) {
        q.push(s.top());
        s.pop();
      }
      cout << q.front() << " " << s.top();
    options:
      - "3 2"
      - "1 4"
      - "4 1"
      - "4 2"
    optionFormat: code
    answer: D
    check: output
    explanation: |-
      The stack gives up 4 and then 3, which leaves 2 on top. The 4 joined the queue first, so it is at the front, ahead of the 3.
