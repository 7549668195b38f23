level: 6
title: Sample paper B
kind: sample
premium: true
items:
  - id: c1
    type: choice
    stem: |-
      A class keeps its `balance` private and changes it only inside the public methods `deposit` and `withdraw`. What is this idea called?
    options:
      - 'Polymorphism'
      - 'Inheritance'
      - 'Operator overloading'
      - 'Encapsulation'
    answer: D
    explanation: |-
      Encapsulation hides data behind methods that keep it valid. Polymorphism is a different idea: the same call does different things for different kinds of object.
    tags: [classes]

  - id: c2
    type: choice
    stem: |-
      `class Car : public Vehicle` inherits a `protected` member called `speed`. Neither class has any `friend`. Which functions may use a car's `speed`?
    options:
      - 'Only methods of `Vehicle`'
      - 'Any function that has a `Car` object'
      - 'Only methods of `Car`'
      - 'Methods of `Vehicle` and of `Car`'
    answer: D
    explanation: |-
      A protected member is open to its own class and to classes derived from it, but closed to outside code. It would be limited to `Vehicle` if it were private.
    tags: [inheritance]

  - id: c3
    type: choice
    stem: |-
      What does this code print?
    code: |
      queue<int> q;
      for (int i = 1; i <= 5; i++) q.push(i);
      while (q.size() > 1) {
        q.push(q.front());
        q.pop();
        cout << q.front();
        q.pop();
      }
      cout << " " << q.front();
    options:
      - '2415 3'
      - '2413 5'
      - '1354 2'
      - '2345 1'
    optionFormat: code
    answer: A
    check: output
    explanation: |-
      Each round sends one value to the back and removes the next. After 2 and 4 go, the queue is 5, 1, 3. Then 1 goes, leaving 3, 5. The 3 is sent to the back, so 5 goes next.
    tags: [stacks-queues]

  - id: c4
    type: choice
    stem: |-
      Use this Huffman tree to decode the bits 1100101110.
    images:
      - id: paper-6b-decode
        description: |-
          A code tree. From the root, 0 leads to E and 1 to a branch. From that branch, 0 leads to T and 1 to another branch, where 0 leads to S and 1 to N.
    options:
      - 'SETSE'
      - 'NETSE'
      - 'SEETN'
      - 'SETNE'
    answer: D
    explanation: |-
      Go down from the root until you meet a letter, then start again: 110, 0, 10, 111, 0. The codes have different lengths. It is easy to mix up S and N, which differ only in their last bit.
    tags: [huffman-gray, trees]

  - id: c5
    type: choice
    stem: |-
      A complete binary tree is stored level by level in an array, with the root at index 0. What are the indexes of the parent and the right child of the node at index 10?
    options:
      - '4 and 21'
      - '5 and 22'
      - '4 and 22'
      - '5 and 21'
    answer: C
    explanation: |-
      Counting from 0, the children of i are 2i + 1 and 2i + 2, so 10 is the right child of 4. The answer 5 and 21 uses the formulas for a root at index 1.
    tags: [trees]

  - id: c6
    type: choice
    stem: |-
      `contains` should say whether a binary search tree holds `x`. What goes in the gap?
    code: |
      struct Node { int key; Node *l, *r; };
      bool contains(Node* p, int x) {
        while (p && p->key != x)
          p = ____;
        return p != nullptr;
      }
      int main() {
        Node a{5}, b{3, nullptr, &a}, c{9};
        Node root{7, &b, &c};
        cout << contains(&root, 5)
             << contains(&root, 9)
             << contains(&root, 6);
      }
    options:
      - 'x < p->key ? p->r : p->l'
      - 'p->l ? p->l : p->r'
      - 'x < p->key ? p->l : p->r'
      - 'p->r ? p->r : p->l'
    optionFormat: code
    answer: C
    check: fill
    prints: '110'
    explanation: |-
      Smaller keys are on the left and larger ones on the right, so comparing x with the key picks the only side that can hold it. Going left whenever possible never looks at the 9.
    tags: [binary-search-trees]

  - id: c7
    type: choice
    stem: |-
      A depth-first search starts at node 1 and tries children from left to right. Counting node 1 as the first node it visits, which is the sixth?
    images:
      - id: paper-6b-depth-first
        description: |-
          A tree with root 1, whose children from left to right are 2, 3 and 4. Node 2 has children 5 and 6. Node 6 has children 9 and 10. Node 4 has children 7 and 8.
    options:
      - '6'
      - '9'
      - '10'
      - '3'
    answer: C
    explanation: |-
      The search finishes everything below 2 before it moves on: 1, 2, 5, 6, 9, 10. Node 6 would be sixth in a breadth-first search.
    tags: [dfs, trees]

  - id: c8
    type: choice
    stem: |-
      What does this code print?
    code: |
      int coin[3] = {1, 2, 5};
      int ways[7] = {1};
      for (int c : coin)
        for (int j = c; j <= 6; j++)
          ways[j] += ways[j - c];
      cout << ways[6];
    options:
      - '15'
      - '1'
      - '5'
      - '4'
    optionFormat: code
    answer: C
    check: output
    explanation: |-
      It counts the ways to make 6 with any number of each coin: four ways with only 1s and 2s, and 5 + 1. Coins are added one kind at a time, so different orders are not counted; that would give 15.
    tags: [knapsack, dynamic-programming]

  - id: c9
    type: choice
    stem: |-
      The code should print the largest sum of a non-empty run of neighbouring values. What goes in the gap?
    code: |
      int a[7] = {2, -5, 4, -1, 3, -7, 5};
      int here = a[0], best = a[0];
      for (int i = 1; i < 7; i++) {
        here = ____;
        best = max(best, here);
      }
      cout << best;
    options:
      - 'max(a[i], here + a[i])'
      - 'max(a[i], here)'
      - 'max(a[i], best + a[i])'
      - 'max(here, here + a[i])'
    optionFormat: code
    answer: A
    check: fill
    prints: '6'
    explanation: |-
      `here` is the best run that ends at index i: it starts afresh or extends the run before. Using `max(here, here + a[i])` skips the negative values, so the chosen values are no longer neighbours.
    tags: [dynamic-programming]

  - id: c10
    type: choice
    stem: |-
      What does this code print?
    code: |
      struct Shape {
        virtual int sides() { return 0; }
      };
      struct Square : Shape {
        int sides() override { return 4; }
      };
      void showA(Shape s) {
        cout << s.sides();
      }
      void showB(Shape& s) {
        cout << s.sides();
      }
      int main() {
        Square q;
        showA(q);
        showB(q);
      }
    options:
      - '00'
      - '04'
      - '40'
      - '44'
    optionFormat: code
    answer: B
    check: output
    explanation: |-
      Passing by value copies only the `Shape` part into a new, plain `Shape`, so `virtual` cannot help. The reference still refers to the real `Square`.
    tags: [inheritance, references]

  - id: c11
    type: choice
    stem: |-
      Which expression gives the standard Gray code of a non-negative integer `n`?
    options:
      - 'n ^ (n << 1)'
      - 'n ^ (n >> 1)'
      - 'n | (n >> 1)'
      - 'n & (n >> 1)'
    optionFormat: code
    answer: B
    explanation: |-
      Each Gray bit says whether a bit of n differs from the bit above it. For 0, 1, 2, 3 that gives 00, 01, 11, 10. Shifting left turns 1 into 11, which is two changes away from 00.
    tags: [huffman-gray, bitwise]

  - id: c12
    type: choice
    stem: |-
      A binary tree has 40 nodes. What is the smallest number of levels it can have?
    options:
      - '20'
      - '6'
      - '7'
      - '5'
    answer: B
    explanation: |-
      Five full levels hold 1 + 2 + 4 + 8 + 16 = 31 nodes, which is too few. Six levels hold up to 63.
    tags: [trees]

  - id: c13
    type: choice
    stem: |-
      `isBalanced` should say whether a string of round and square brackets is correctly matched. What goes in the gap?
    code: |
      bool isBalanced(string text) {
        stack<char> s;
        for (char c : text) {
          if (c == '(') s.push(')');
          else if (c == '[') s.push(']');
          else if (s.empty() || s.top() != c)
            return false;
          else s.pop();
        }
        return ____;
      }
      int main() {
        cout << isBalanced("([])")
             << isBalanced("()[(");
      }
    options:
      - 's.empty()'
      - 'true'
      - '!s.empty()'
      - 's.size() % 2 == 0'
    optionFormat: code
    answer: A
    check: fill
    prints: '10'
    explanation: |-
      Anything left on the stack is a bracket that was opened and never closed. Simply returning `true` catches wrong closing brackets but accepts `()[(`.
    tags: [stacks-queues]

  - id: c14
    type: choice
    stem: |-
      The root of this binary search tree is deleted, and the next larger value is moved up to take its place. Which value is that?
    images:
      - id: paper-6b-delete-root
        description: |-
          A binary search tree with root 20, whose children are 8 and 42. The children of 8 are 3 and 15. The children of 42 are 31 and 57. The children of 31 are 26 and 35.
    options:
      - '42'
      - '31'
      - '15'
      - '26'
    answer: D
    explanation: |-
      Step right once and then left as far as possible, to 26. Moving the right child's value 42 up would leave smaller values such as 31 on its right.
    tags: [binary-search-trees]

  - id: c15
    type: choice
    stem: |-
      What is the running time of the usual dynamic programming for a 0/1 knapsack with n items and capacity W?
    options:
      - 'O(n + W)'
      - 'O(n × W)'
      - 'O(n log W)'
      - 'O(2ⁿ)'
    answer: B
    explanation: |-
      Each item updates each capacity once, in O(1). O(2ⁿ) is the time for trying every set of items, which the table avoids.
    tags: [knapsack, complexity]

  - id: t1
    type: truefalse
    stem: |-
      This program compiles and prints 3.
    code: |
      class Box {
        int size;
       public:
        Box(int s) : size(s) {}
      };
      int main() {
        Box b(3);
        cout << b.size;
      }
    answer: false
    check: compileError
    explanation: |-
      `size` comes before `public:`, so it is private and `main` may not read it. The constructor can set it because the constructor belongs to the class.
    tags: [classes]

  - id: t2
    type: truefalse
    stem: |-
      An in-order traversal of a binary search tree with different keys lists them in increasing order.
    answer: true
    explanation: |-
      In-order lists the smaller keys on the left, then the node, then the larger keys on the right. This holds for any shape of tree, balanced or not.
    tags: [binary-search-trees]

  - id: t3
    type: truefalse
    stem: |-
      A class that has a pure virtual function, such as `virtual void draw() = 0;`, cannot have objects of its own, but you can still declare pointers to it.
    answer: true
    explanation: |-
      Such a class is abstract. Its pointers point to objects of derived classes that supply `draw`, which is how polymorphism is used.
    tags: [inheritance]

  - id: t4
    type: truefalse
    stem: |-
      For a given set of letter counts, there is only one possible Huffman code.
    answer: false
    explanation: |-
      Swapping any two branches changes the codes, and ties can be broken in different ways. Only the total length of the coded message is always the same.
    tags: [huffman-gray]

  - id: t5
    type: truefalse
    stem: |-
      This code prints 123.
    code: |
      stack<int> a, b;
      for (int i = 1; i <= 3; i++) a.push(i);
      while (!a.empty()) {
        b.push(a.top());
        a.pop();
      }
      while (!b.empty()) {
        cout << b.top();
        b.pop();
      }
    answer: true
    prints: '123'
    explanation: |-
      One stack would reverse the order to 321, but the second reverses it again. This is how two stacks can act as a queue.
    tags: [stacks-queues]

  - id: t6
    type: truefalse
    stem: |-
      Breadth-first search normally keeps its waiting nodes on a stack, and depth-first search keeps them in a queue.
    answer: false
    explanation: |-
      It is the other way round. A queue serves the oldest, nearest node first. A stack serves the newest one, which takes the search deeper.
    tags: [bfs, dfs]

  - id: t7
    type: truefalse
    stem: |-
      This program prints 6, because each value from 1 to 6 causes exactly one call.
    code: |
      int memo[7], calls = 0;
      int f(int n) {
        calls++;
        if (n <= 2) return 1;
        if (memo[n]) return memo[n];
        int a = f(n - 1);
        return memo[n] = a + f(n - 2);
      }
      int main() {
        f(6);
        cout << calls;
      }
    answer: false
    prints: '9'
    explanation: |-
      Each of f(3) to f(6) is worked out once and makes two calls. With the first call, that is 9. A call that only looks up a stored answer is still a call.
    tags: [dynamic-programming, recursion]

  - id: t8
    type: truefalse
    stem: |-
      A tree with 25 nodes has exactly 24 edges, whatever its shape.
    answer: true
    explanation: |-
      Every node except the root has exactly one edge up to its parent. More branching changes the shape, but not the number of edges.
    tags: [trees]

  - id: t9
    type: truefalse
    stem: |-
      In the 0/1 knapsack problem, packing items in order of value per kilogram always gives the greatest value.
    answer: false
    explanation: |-
      With capacity 4, an item of weight 3 and value 5 has the best rate, but it blocks two items of weight 2 and value 3, which are worth 6 together.
    tags: [knapsack, greedy]

  - id: t10
    type: truefalse
    stem: |-
      This program prints 7.
    code: |
      struct Counter {
        int n = 0;
        Counter& add(int n) {
          this->n += n;
          return *this;
        }
      };
      int main() {
        Counter c;
        c.add(3).add(4);
        cout << c.n;
      }
    answer: true
    prints: '7'
    explanation: |-
      `this->n` is the member and plain `n` is the parameter. `add` returns a reference to the same object, so both calls change `c`. Returning a copy would leave it at 3.
    tags: [classes]

  - id: p1
    type: program
    title: Charging the rover
    stem: |-
      A toy rover runs only when its batteries hold from A to B units of energy altogether. With less it will not start, and with more it blows a fuse. The shop has n batteries, one of each kind. Battery i holds eᵢ units and costs cᵢ coins.

      How many different totals from A to B can be made? And what is the least you can pay to make the rover run?
    inputFormat: |-
      The first line has n, A and B. Each of the next n lines has eᵢ and cᵢ.
    outputFormat: |-
      Two integers: the number of totals and the least cost. If the rover cannot run, print `0 -1`.
    constraints: |-
      1 ≤ n ≤ 100, 1 ≤ A ≤ B ≤ 2000, 1 ≤ eᵢ ≤ 5000, 1 ≤ cᵢ ≤ 10000
    samples:
      - input: "3 10 12\n6 5\n5 4\n12 11\n"
        expected: "2 9\n"
      - input: "2 5 7\n4 1\n4 2\n"
        expected: "0 -1\n"
    tests:
      - input: "1 1 1\n1 1\n"
        expected: "1 1\n"
      - input: "1 1 2000\n5000 7\n"
        expected: "0 -1\n"
      - input: "1 6 6\n3 2\n"
        expected: "0 -1\n"
      - input: "3 10 14\n9 9\n5 6\n5 6\n"
        expected: "2 12\n"
      - input: "3 12 12\n4 10000\n4 10000\n4 10000\n"
        expected: "1 30000\n"
      - input: "3 7 7\n7 50\n8 3\n1 1\n"
        expected: "1 50\n"
      - generate: "20 1900 2000\n{rows 20 80..230 1..10000}\n"
        expected: "101 36963\n"
      - generate: "26 1600 1700\n{rows 26 70..110 100..200}\n"
        expected: "101 2340\n"
      - generate: "100 1000 2000\n{rows 100 700..2500 1..10000}\n"
        expected: "270 387\n"
    referenceCode: |
      #include <bits/stdc++.h>
      using namespace std;

      const int NONE = 1000000000;

      int main() {
        int n, low, high;
        cin >> n >> low >> high;
        // cost[j]: cheapest way to get
        // exactly j units.
        vector<int> cost(high + 1, NONE);
        cost[0] = 0;
        while (n--) {
          int e, c;
          cin >> e >> c;
          // Downwards: each battery once.
          for (int j = high; j >= e; j--)
            if (cost[j - e] + c < cost[j])
              cost[j] = cost[j - e] + c;
        }
        int best = low, choices = 0;
        for (int j = low; j <= high; j++) {
          if (cost[j] != NONE) choices++;
          if (cost[j] < cost[best]) best = j;
        }
        cout << choices << " ";
        cout << (choices ? cost[best] : -1);
        cout << endl;
      }
    wrongCode: |
      #include <bits/stdc++.h>
      using namespace std;

      const int NONE = 1000000000;

      int main() {
        int n, low, high;
        cin >> n >> low >> high;
        vector<int> cost(high + 1, NONE);
        cost[0] = 0;
        while (n--) {
          int e, c;
          cin >> e >> c;
          for (int j = e; j <= high; j++)
            if (cost[j - e] + c < cost[j])
              cost[j] = cost[j - e] + c;
        }
        int best = low, choices = 0;
        for (int j = low; j <= high; j++) {
          if (cost[j] != NONE) choices++;
          if (cost[j] < cost[best]) best = j;
        }
        cout << choices << " ";
        cout << (choices ? cost[best] : -1);
        cout << endl;
      }
    slowCode: |
      #include <bits/stdc++.h>
      using namespace std;

      int n, low, high, e[100], c[100];
      int best = -1, choices = 0;
      bool seen[2001];

      void trySets(int i, int total, int cost) {
        if (total > high) return;
        if (i < n) {
          trySets(i + 1, total, cost);
          trySets(i + 1, total + e[i],
                  cost + c[i]);
        } else if (total >= low) {
          if (!seen[total]) choices++;
          seen[total] = true;
          if (best < 0 || cost < best)
            best = cost;
        }
      }

      int main() {
        cin >> n >> low >> high;
        for (int i = 0; i < n; i++)
          cin >> e[i] >> c[i];
        trySets(0, 0, 0);
        cout << choices << " " << best << endl;
      }
    explanation: |-
      This is a 0/1 knapsack in which cost[j] is the least price of exactly j units. A total that cannot be made keeps a huge value. Update j downwards, or one battery is bought several times. Then read the entries from A to B. Trying every set of batteries is too slow.
    tags: [knapsack, dynamic-programming]

  - id: p2
    type: program
    title: The three-button safe
    stem: |-
      The display of a safe shows a whole number from 0 to m − 1. There are three buttons:

      - **Add** changes x to (x + a) mod m.
      - **Double** changes x to (2 × x) mod m.
      - **Chop** removes the last digit, so 472 becomes 47 and 5 becomes 0.

      Here mod m means the remainder after dividing by m. The display shows s, and the safe opens when it shows t. What is the smallest number of presses needed?
    inputFormat: |-
      One line with four integers: m, a, s and t.
    outputFormat: |-
      The smallest number of presses, or -1 if the safe can never be opened.
    constraints: |-
      2 ≤ m ≤ 50000, 0 ≤ a, s, t < m
    samples:
      - input: "100 7 35 20\n"
        expected: "3\n"
      - input: "8 2 4 3\n"
        expected: "-1\n"
    tests:
      - input: "2 1 0 1\n"
        expected: "1\n"
      - input: "10 3 6 6\n"
        expected: "0\n"
      - input: "50000 0 0 1\n"
        expected: "-1\n"
      - input: "1000 1 999 0\n"
        expected: "1\n"
      - input: "1000 500 987 9\n"
        expected: "2\n"
      - input: "97 0 1 96\n"
        expected: "11\n"
      - input: "4096 2 1 4095\n"
        expected: "1862\n"
      - input: "49999 1 0 31415\n"
        expected: "23\n"
      - input: "50000 2 2 49999\n"
        expected: "22520\n"
      - input: "50000 12347 5 43210\n"
        expected: "16\n"
    referenceCode: |
      #include <bits/stdc++.h>
      using namespace std;

      int main() {
        int m, a, s, t;
        cin >> m >> a >> s >> t;
        // -1 marks a number not reached yet.
        vector<int> presses(m, -1);
        queue<int> q;
        presses[s] = 0;
        q.push(s);
        while (!q.empty()) {
          int x = q.front();
          q.pop();
          int moves[3] = {
            (x + a) % m, 2 * x % m, x / 10};
          for (int y : moves) {
            if (presses[y] != -1) continue;
            // The first visit is the best.
            presses[y] = presses[x] + 1;
            q.push(y);
          }
        }
        cout << presses[t] << endl;
      }
    wrongCode: |
      #include <bits/stdc++.h>
      using namespace std;

      int main() {
        int m, a, s, t;
        cin >> m >> a >> s >> t;
        vector<int> presses(m, -1);
        stack<int> q;
        presses[s] = 0;
        q.push(s);
        while (!q.empty()) {
          int x = q.top();
          q.pop();
          int moves[3] = {
            (x + a) % m, 2 * x % m, x / 10};
          for (int y : moves) {
            if (presses[y] != -1) continue;
            presses[y] = presses[x] + 1;
            q.push(y);
          }
        }
        cout << presses[t] << endl;
      }
    explanation: |-
      Treat each number on the display as a place, and each press as one step. Breadth-first search from s reaches every number by the fewest presses, and visits each of the m numbers at most once. With a stack instead of a queue the search still finds a way, but often not the shortest.
    tags: [bfs]
