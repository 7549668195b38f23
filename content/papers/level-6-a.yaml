level: 6
title: Sample paper A
kind: sample
premium: false
items:
  - id: c1
    type: choice
    stem: |-
      Which statement about a C++ constructor is correct?
    options:
      - 'It must be called by name after the object is made'
      - 'It has no return type, not even `void`'
      - 'It cannot use the private members of its class'
      - 'A class can have only one of them'
    answer: B
    explanation: |-
      A constructor has the name of its class and no return type, and it runs by itself when an object is made. A class may have several, as long as their parameters differ.
    tags: [classes]

  - id: c2
    type: choice
    stem: |-
      What does this code print?
    code: |
      class Pet {
       public:
        virtual void speak() { cout << "P"; }
        void move() { cout << "p"; }
      };
      class Cat : public Pet {
       public:
        void speak() { cout << "C"; }
        void move() { cout << "c"; }
      };
      int main() {
        Cat cat;
        Pet* pet = &cat;
        pet->speak();
        pet->move();
        cat.move();
      }
    options:
      - 'Cpp'
      - 'Cpc'
      - 'Ccc'
      - 'Ppc'
    optionFormat: code
    answer: B
    check: output
    explanation: |-
      `speak` is virtual, so the real object, a `Cat`, decides which one runs. `move` is not, so the pointer's type decides and `pet->move()` prints p rather than c.
    tags: [inheritance]

  - id: c3
    type: choice
    stem: |-
      The numbers 1 to 5 are pushed on to a stack in that order, and pops may happen at any time. Which order of popping is impossible?
    options:
      - '3, 4, 2, 5, 1'
      - '2, 1, 5, 4, 3'
      - '1, 4, 3, 5, 2'
      - '3, 5, 4, 1, 2'
    answer: D
    explanation: |-
      When 3 comes out first, 1 and 2 are still inside with 2 on top, so 1 cannot leave before 2. The jumbled-looking 3, 4, 2, 5, 1 is fine, because 4 and 5 can each be pushed and popped at once.
    tags: [stacks-queues]

  - id: c4
    type: choice
    stem: |-
      What is the post-order traversal of this binary tree?
    images:
      - id: paper-6a-post-order
        description: |-
          A binary tree with root M. M has left child K and right child R. K has left child B and right child T. T has left child F. R has right child W.
    options:
      - 'B F T K W R M'
      - 'M K B T F R W'
      - 'B K F T M R W'
      - 'F B T W K R M'
    answer: A
    explanation: |-
      Post-order lists the left subtree (B F T K), the right subtree (W R) and then the root. It does not go level by level from the bottom, which would start with F.
    tags: [trees]

  - id: c5
    type: choice
    stem: |-
      A complete binary tree has 100 nodes: every level is full except the last, which is filled from the left. How many leaves does it have?
    options:
      - '49'
      - '64'
      - '37'
      - '50'
    answer: D
    explanation: |-
      Number the nodes from 1, level by level. Node i has a child when 2 × i ≤ 100, so nodes 51 to 100 are leaves. The last level holds only 37 of them; 13 more are on the level above.
    tags: [trees]

  - id: c6
    type: choice
    stem: |-
      A message uses five letters, which appear 2, 3, 6, 8 and 10 times. How many bits long is the message in a Huffman code?
    options:
      - '58'
      - '64'
      - '63'
      - '87'
    answer: C
    explanation: |-
      Keep joining the two smallest weights: 2 + 3 = 5, 5 + 6 = 11, 8 + 10 = 18 and 11 + 18 = 29. These sums add up to 63. Joining 11 with 8 ignores the smaller 10 and gives 64.
    tags: [huffman-gray, greedy]

  - id: c7
    type: choice
    stem: |-
      The value 45 is inserted into this binary search tree in the usual way, with no rebalancing. Where does it go?
    images:
      - id: paper-6a-insert-key
        description: |-
          A binary search tree with root 50. Its children are 30 and 70. The children of 30 are 20 and 40. The children of 70 are 60 and 90.
    options:
      - 'It becomes the left child of 40'
      - 'It becomes the left child of 60'
      - 'It becomes the left child of 50'
      - 'It becomes the right child of 40'
    answer: D
    explanation: |-
      45 is less than 50, more than 30 and more than 40, so it goes left, right, right. It cannot go under 60, because everything on the right of 50 must be greater than 50.
    tags: [binary-search-trees]

  - id: c8
    type: choice
    stem: |-
      Each item may be packed at most once. The code should print the greatest value that weighs at most 8. What goes in the gap?
    code: |
      int w[3] = {2, 3, 5}, v[3] = {5, 6, 8};
      int best[9] = {};
      for (int i = 0; i < 3; i++)
        for (____)
          best[j] = max(best[j],
            best[j - w[i]] + v[i]);
      cout << best[8];
    options:
      - 'int j = w[i]; j <= 8; j++'
      - 'int j = 8; j >= w[i]; j--'
      - 'int j = 8; j > w[i]; j--'
      - 'int j = w[i]; j < 8; j++'
    optionFormat: code
    answer: B
    check: fill
    prints: '14'
    explanation: |-
      Going downwards, `best[j - w[i]]` does not yet include item i, so the item is used at most once. Going upwards lets the same item be packed again and again, giving 20.
    tags: [knapsack]

  - id: c9
    type: choice
    stem: |-
      Node u has the children listed in `kids[u]`. What does this code print?
    code: |
      vector<int> kids[7] = {
        {}, {4, 2}, {3}, {}, {6, 5}};
      queue<int> q;
      q.push(1);
      while (!q.empty()) {
        int u = q.front();
        q.pop();
        cout << u;
        for (int v : kids[u]) q.push(v);
      }
    options:
      - '142653'
      - '146523'
      - '124356'
      - '142365'
    optionFormat: code
    answer: A
    check: output
    explanation: |-
      A queue serves the nodes level by level: 1, then 4 and 2, then the children of 4 and the child of 2. The order 146523 is what a depth-first search would print.
    tags: [bfs, trees]

  - id: c10
    type: choice
    stem: |-
      What does this code print?
    code: |
      int price[5] = {0, 2, 5, 9, 10};
      int dp[7] = {};
      for (int n = 1; n <= 6; n++)
        for (int k = 1; k <= min(n, 4); k++)
          dp[n] = max(dp[n],
                      dp[n - k] + price[k]);
      cout << dp[4] << " " << dp[6];
    options:
      - "11 18"
      - "10 15"
      - "10 18"
      - "11 16"
    optionFormat: code
    answer: A
    check: output
    explanation: |-
      `dp[n]` is the most money from splitting n things into bags, where a bag of k sells for `price[k]`. The best splits are 3 + 1 and 3 + 3. Always filling the biggest bag gives only 10 and 15.
    tags: [dynamic-programming]

  - id: c11
    type: choice
    stem: |-
      This circular queue always leaves one of its 5 cells unused, so it should accept 4 values. `tail` is the index just after the last value. Which test for a full queue goes in the gap?
    code: |
      const int N = 5;
      int q[N], head = 3, tail = 3;
      int accepted = 0;
      for (int x = 1; x <= 9; x++) {
        if (____) break;
        q[tail] = x;
        tail = (tail + 1) % N;
        accepted++;
      }
      cout << accepted;
    options:
      - 'tail == head'
      - '(head + 1) % N == tail'
      - '(tail + 1) % N == head'
      - 'tail == N - 1'
    optionFormat: code
    answer: C
    check: fill
    prints: '4'
    explanation: |-
      The queue is full when one more push would move `tail` round on to `head`. The test `tail == head` means empty; the unused cell is there to tell the two cases apart.
    tags: [stacks-queues]

  - id: c12
    type: choice
    stem: |-
      In the standard 3-bit Gray code, the sequence starts 000, 001, 011, 010. What comes next?
    options:
      - '111'
      - '101'
      - '110'
      - '100'
    answer: C
    explanation: |-
      The second half is the first half in reverse order with the top bit set, so 010 is followed by 110. Ordinary counting suggests 100, but that changes two bits at once.
    tags: [huffman-gray]

  - id: c13
    type: choice
    stem: |-
      `getHeight` should return the number of nodes on the longest path from `p` down to a leaf. What goes in the gap?
    code: |
      struct Node { Node *left, *right; };
      int getHeight(Node* p) {
        if (p == nullptr) return 0;
        int a = getHeight(p->left);
        int b = getHeight(p->right);
        return ____;
      }
      int main() {
        Node x{}, y{}, z{&x, nullptr};
        Node root{&y, &z};
        cout << getHeight(&root);
      }
    options:
      - 'max(a + 1, b)'
      - 'a + b + 1'
      - 'max(a, b) + 1'
      - 'min(a, b) + 1'
    optionFormat: code
    answer: C
    check: fill
    prints: '3'
    explanation: |-
      The longest path goes into the taller subtree, and node `p` adds one. A path goes down only one side, so `a + b + 1` counts all the nodes instead.
    tags: [trees, dfs]

  - id: c14
    type: choice
    stem: |-
      What does this code print?
    code: |
      class Ticket {
       public:
        static int next;
        int id;
        Ticket() { id = next++; }
      };
      int Ticket::next = 1;
      int main() {
        Ticket a, b;
        Ticket c = a;
        Ticket d;
        cout << b.id << c.id << d.id;
      }
    options:
      - '214'
      - '213'
      - '234'
      - '111'
    optionFormat: code
    answer: B
    check: output
    explanation: |-
      All tickets share one `next`. Ticket `c` is made by the copy constructor, which copies the id 1 and never runs `Ticket()`. So `d` gets 3, not 4.
    tags: [classes]

  - id: c15
    type: choice
    stem: |-
      A binary tree has pre-order D A C B E F and in-order C A B D F E. What is its post-order?
    options:
      - 'B C A F E D'
      - 'C B A E F D'
      - 'F E B C A D'
      - 'C B A F E D'
    answer: D
    explanation: |-
      D is the root, with C A B on its left and F E on its right. A has children C and B. E comes before F in pre-order, so E is the parent and is listed after F in post-order.
    tags: [trees]

  - id: t1
    type: truefalse
    stem: |-
      The members of a `class` are private unless you say otherwise, while the members of a `struct` are public.
    answer: true
    explanation: |-
      Both can have methods, constructors and private parts. The default access is what differs, which is why a `class` usually needs a `public:` label.
    tags: [classes]

  - id: t2
    type: truefalse
    stem: |-
      The pre-order and post-order traversals together always determine a binary tree whose values are all different.
    answer: false
    explanation: |-
      A root A with one child B gives A B and B A, whether B is on the left or the right. It is the in-order traversal that tells the two sides apart.
    tags: [trees]

  - id: t3
    type: truefalse
    stem: |-
      This code prints 14.
    code: |
      stack<int> s;
      for (char c : string("93-2*2+")) {
        if (isdigit(c)) {
          s.push(c - '0');
          continue;
        }
        int b = s.top(); s.pop();
        int a = s.top(); s.pop();
        if (c == '+') s.push(a + b);
        if (c == '-') s.push(a - b);
        if (c == '*') s.push(a * b);
      }
      cout << s.top();
    answer: true
    prints: '14'
    explanation: |-
      It works out (9 − 3) × 2 + 2. The first value popped is the right-hand one, so the subtraction is 9 − 3 and not 3 − 9.
    tags: [stacks-queues]

  - id: t4
    type: truefalse
    stem: |-
      Searching a binary search tree with n nodes always takes O(log n) time.
    answer: false
    explanation: |-
      The time depends on the height. Inserting values in increasing order builds one long chain, and then a search can take O(n).
    tags: [binary-search-trees]

  - id: t5
    type: truefalse
    stem: |-
      In a Huffman code, no letter's code is the beginning of another letter's code.
    answer: true
    explanation: |-
      Letters are only at the leaves, so the path to one never passes through another. That is why the bits can be decoded without separators, even though the codes differ in length.
    tags: [huffman-gray]

  - id: t6
    type: truefalse
    stem: |-
      This program prints `AB-A-B`.
    code: |
      struct A {
        A() { cout << "A"; }
        ~A() { cout << "-A"; }
      };
      struct B : A {
        B() { cout << "B"; }
        ~B() { cout << "-B"; }
      };
      int main() { B b; }
    answer: false
    prints: 'AB-B-A'
    explanation: |-
      The base part is built first, but it is destroyed last. Destructors run in the opposite order to constructors, giving `AB-B-A`.
    tags: [inheritance, classes]

  - id: t7
    type: truefalse
    stem: |-
      In a maze where every step costs the same, breadth-first search first reaches each cell by a shortest route.
    answer: true
    explanation: |-
      It finishes all the cells that are d steps away before any that are d + 1 away. Depth-first search makes no such promise.
    tags: [bfs]

  - id: t8
    type: truefalse
    stem: |-
      Dynamic programming saves the most time when no subproblem is ever needed more than once.
    answer: false
    explanation: |-
      It saves time by storing answers and using them again. If no subproblem repeats, the stored answers are never reused and nothing is saved.
    tags: [dynamic-programming]

  - id: t9
    type: truefalse
    stem: |-
      This program prints 16.
    code: |
      int total = 0;
      void search(int depth, int last) {
        if (depth == 4) {
          total++;
          return;
        }
        search(depth + 1, 0);
        if (last == 0) search(depth + 1, 1);
      }
      int main() {
        search(0, 0);
        cout << total;
      }
    answer: false
    prints: '8'
    explanation: |-
      There are 16 strings of four bits, but this search never puts a 1 straight after a 1. Only 8 strings obey that rule.
    tags: [dfs, recursion]

  - id: t10
    type: truefalse
    stem: |-
      In any non-empty binary tree, the number of leaves is one more than the number of nodes with two children.
    answer: true
    explanation: |-
      A single node is one leaf. Adding a child to a leaf changes neither count, and adding a second child to a node raises both by one. Nodes with one child make no difference.
    tags: [trees]

  - id: p1
    type: program
    title: The stamp card
    stem: |-
      You will take n ferry rides, and you know the day of each one. There are two kinds of ticket:

      - A day ticket costs a coins and covers one day.
      - A stamp card costs b coins and covers k days in a row, starting on the day you buy it.

      You may buy as many of each as you like. What is the least you can pay to cover all your rides?
    inputFormat: |-
      The first line has n, k, a and b. The second line has the n days dᵢ, earliest first. A day is listed once for each ride, so it may repeat.
    outputFormat: |-
      One integer: the least total cost.
    constraints: |-
      1 ≤ n ≤ 10000, 1 ≤ k, dᵢ ≤ 10⁹, 1 ≤ a, b ≤ 10⁶
    samples:
      - input: "5 3 4 7\n1 4 5 6 10\n"
        expected: "15\n"
      - input: "3 5 2 9\n2 2 3\n"
        expected: "4\n"
    tests:
      - input: "1 1 5 3\n8\n"
        expected: "3\n"
      - input: "1 10 3 5\n8\n"
        expected: "3\n"
      - input: "2 3 5 6\n1 4\n"
        expected: "10\n"
      - input: "2 3 5 6\n1 3\n"
        expected: "6\n"
      - input: "6 4 5 9\n1 4 5 6 7 20\n"
        expected: "19\n"
      - input: "4 1000000000 9 10\n1 5 999999999 1000000000\n"
        expected: "10\n"
      - generate: "60 7 3 10\n{sorted 60 1 120}\n"
        expected: "122\n"
      - generate: "3000 2 1000000 999999\n{sorted 3000 1 9999999}\n"
        expected: "2999997000\n"
      - generate: "10000 30 17 230\n{sorted 10000 1 16000}\n"
        expected: "107206\n"
    referenceCode: |
      #include <bits/stdc++.h>
      using namespace std;

      int d[10001];
      // cost[i] covers the first i rides.
      long long cost[10001];

      int main() {
        int n, k, a, b;
        cin >> n >> k >> a >> b;
        // Rides 1..j are too early for a
        // card whose last day is d[i].
        int j = 0;
        for (int i = 1; i <= n; i++) {
          cin >> d[i];
          if (d[i] == d[i - 1]) {
            cost[i] = cost[i - 1];
            continue;
          }
          while (d[i] - d[j + 1] >= k) j++;
          cost[i] = min(cost[i - 1] + a,
                        cost[j] + b);
        }
        cout << cost[n] << endl;
      }
    wrongCode: |
      #include <bits/stdc++.h>
      using namespace std;

      int d[10001];
      long long cost[10001];

      int main() {
        int n, k, a, b;
        cin >> n >> k >> a >> b;
        int j = 0;
        for (int i = 1; i <= n; i++) {
          cin >> d[i];
          if (d[i] == d[i - 1]) {
            cost[i] = cost[i - 1];
            continue;
          }
          while (d[i] - d[j + 1] > k) j++;
          cost[i] = min(cost[i - 1] + a,
                        cost[j] + b);
        }
        cout << cost[n] << endl;
      }
    explanation: |-
      Let cost[i] be the least price for the first i rides. A ride on the same day as the one before is free. Otherwise it is covered by a day ticket, or by a card that reaches back as far as it can. A card covers two days only if they are less than k apart. The first covered ride only moves forwards, so one index tracks it in O(n) in total.
    tags: [dynamic-programming]

  - id: p2
    type: program
    title: The hanging mobile
    stem: |-
      A mobile is made of n beads joined by n − 1 strings. It hangs from bead 1, and every other bead hangs from exactly one bead above it. Bead i weighs wᵢ grams.

      You will cut one string to make two smaller mobiles. A mobile looks bare unless it has at least k beads, so both pieces must have that many. You want their weights to be as close as possible. What is the smallest possible difference?
    inputFormat: |-
      The first line has n and k. The second line has the n weights. Each of the next n − 1 lines has u and v, meaning that bead v hangs from bead u.
    outputFormat: |-
      The smallest difference between the two weights, or -1 if no cut is allowed.
    constraints: |-
      2 ≤ n ≤ 4000, 1 ≤ k ≤ n, 1 ≤ wᵢ ≤ 10⁹
    samples:
      - input: "5 2\n3 2 6 4 1\n1 2\n1 3\n2 4\n2 5\n"
        expected: "2\n"
      - input: "2 2\n10 3\n1 2\n"
        expected: "-1\n"
    tests:
      - input: "2 1\n5 5\n1 2\n"
        expected: "0\n"
      - input: "4 2\n1 1 1 100\n1 2\n1 3\n1 4\n"
        expected: "-1\n"
      - input: "4 1\n100 1 2 3\n1 2\n1 3\n1 4\n"
        expected: "100\n"
      - input: "5 2\n1 1 1 1 4\n1 5\n5 4\n4 3\n3 2\n"
        expected: "2\n"
      - input: "6 3\n1 1 1 1 1 1\n5 6\n4 5\n3 4\n2 3\n1 2\n"
        expected: "0\n"
      - input: "5 1\n1000000000 1000000000 1000000000 1000000000 1000000000\n1 2\n1 3\n1 4\n1 5\n"
        expected: "3000000000\n"
      - generate: "30 4\n{ints 30 1 20}\n{tree 30}\n"
        expected: "25\n"
      - generate: "600 20\n{ints 600 1 1000000000}\n{tree 600}\n"
        expected: "31122258601\n"
      - generate: "4000 100\n{ints 4000 1 999}\n{tree 4000}\n"
        expected: "586338\n"
      - input: "4 2\n9 1 1 1\n1 2\n2 3\n3 4\n"
        expected: "8\n"
    referenceCode: |
      #include <bits/stdc++.h>
      using namespace std;

      int n, k, beads[4001];
      vector<int> kids[4001];
      long long w[4001], total = 0;
      const long long NONE = 1e18;
      long long best = NONE;

      // Returns the weight of u's subtree,
      // and counts its beads in beads[u].
      long long weigh(int u) {
        long long sum = w[u];
        beads[u] = 1;
        for (int v : kids[u]) {
          long long part = weigh(v);
          // Try cutting the string u-v.
          long long rest = total - part;
          if (beads[v] >= k && n - beads[v] >= k)
            best = min(best, abs(rest - part));
          sum += part;
          beads[u] += beads[v];
        }
        return sum;
      }

      int main() {
        cin >> n >> k;
        for (int i = 1; i <= n; i++) {
          cin >> w[i];
          total += w[i];
        }
        for (int i = 1; i < n; i++) {
          int u, v;
          cin >> u >> v;
          kids[u].push_back(v);
        }
        weigh(1);
        cout << (best == NONE ? -1 : best);
        cout << endl;
      }
    wrongCode: |
      #include <bits/stdc++.h>
      using namespace std;

      int n, k, beads[4001];
      vector<int> kids[4001];
      long long w[4001], total = 0;
      const long long NONE = 1e18;
      long long best = NONE;

      long long weigh(int u) {
        long long sum = w[u];
        beads[u] = 1;
        for (int v : kids[u]) {
          long long part = weigh(v);
          long long rest = total - part;
          if (beads[v] >= k)
            best = min(best, abs(rest - part));
          sum += part;
          beads[u] += beads[v];
        }
        return sum;
      }

      int main() {
        cin >> n >> k;
        for (int i = 1; i <= n; i++) {
          cin >> w[i];
          total += w[i];
        }
        for (int i = 1; i < n; i++) {
          int u, v;
          cin >> u >> v;
          kids[u].push_back(v);
        }
        weigh(1);
        cout << (best == NONE ? -1 : best);
        cout << endl;
      }
    explanation: |-
      Cutting the string above bead v drops the whole subtree of v, and the other piece is everything else. One depth-first search finds every subtree's weight and number of beads from those of its children. Check the number of beads in both pieces, not just the one that drops. The weights need `long long`.
    tags: [trees, dfs]
