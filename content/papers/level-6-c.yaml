level: 6
title: Sample paper C
kind: sample
premium: true
items:
  - id: c1
    type: choice
    stem: |-
      An object of a derived class will be deleted through a pointer to its base class. What should the base class have, so that the whole object is cleaned up?
    options:
      - 'A static destructor'
      - 'A public copy constructor'
      - 'A virtual destructor'
      - 'A virtual constructor'
    answer: C
    explanation: |-
      With a virtual destructor, `delete` looks at the real object and runs the derived destructor first. Constructors cannot be virtual at all.
    tags: [inheritance]

  - id: c2
    type: choice
    stem: |-
      What does this code print?
    code: |
      struct Lamp {
        char name;
        Lamp(char c) : name(c) { cout << c; }
        ~Lamp() { cout << char(name - 32); }
      };
      int main() {
        Lamp a('a');
        {
          Lamp b('b');
        }
        Lamp c('c');
      }
    options:
      - 'aAbBcC'
      - 'abcCBA'
      - 'abBcCA'
      - 'abBcAC'
    optionFormat: code
    answer: C
    check: output
    explanation: |-
      Subtracting 32 makes a capital letter. Lamp `b` is destroyed at its closing brace, before `c` exists, rather than at the end of `main`. The rest are destroyed newest first.
    tags: [classes]

  - id: c3
    type: choice
    stem: |-
      This tree stands for an arithmetic expression. Which traversal lists it as 8 2 − 3 4 + ×?
    images:
      - id: paper-6c-expression
        description: |-
          An expression tree. The root is a multiplication sign. Its left child is a minus sign with children 8 and 2. Its right child is a plus sign with children 3 and 4.
    options:
      - 'Post-order'
      - 'In-order'
      - 'Level by level'
      - 'Pre-order'
    answer: A
    explanation: |-
      Each operator comes after both of its subtrees, and the root is last. In-order would put each operator between its two values, the way we usually write sums.
    tags: [trees]

  - id: c4
    type: choice
    stem: |-
      The letters A to F are pushed on to a stack in that order, with pops in between. They come out as B, E, D, F, C, A. What is the most letters the stack holds at once?
    options:
      - '6'
      - '4'
      - '3'
      - '5'
    answer: B
    explanation: |-
      Just before E is popped, the stack holds A, C, D and E. Five letters have been pushed by then, but B has already left.
    tags: [stacks-queues]

  - id: c5
    type: choice
    stem: |-
      Which order of inserting keys into an empty binary search tree builds the tree shown?
    images:
      - id: paper-6c-insertion-order
        description: |-
          A binary search tree with root 6, whose children are 2 and 8. The children of 2 are 1 and 4. Node 4 has left child 3. Node 8 has right child 9.
    options:
      - '6, 2, 1, 3, 4, 8, 9'
      - '6, 8, 2, 4, 9, 3, 1'
      - '6, 9, 2, 8, 4, 1, 3'
      - '6, 4, 8, 2, 1, 3, 9'
    answer: B
    explanation: |-
      Every key must arrive after its parent, but the two sides may take turns freely. The tidy order 6, 2, 1, 3, 4 fails because 3 would become the parent of 4.
    tags: [binary-search-trees]

  - id: c6
    type: choice
    stem: |-
      Which set of codes could be a Huffman code for four letters?
    options:
      - '0, 1, 00, 11'
      - '00, 01, 10, 110'
      - '0, 01, 10, 11'
      - '1, 00, 010, 011'
    answer: D
    explanation: |-
      No code may begin another, and every branch point of the tree must have two children. In 00, 01, 10, 110 no code begins another, but 110 wastes a bit: 11 would do.
    tags: [huffman-gray]

  - id: c7
    type: choice
    stem: |-
      This search should count the orders in which 1, 2, 3 and 4 can be arranged. What goes in the gap?
    code: |
      bool used[5];
      int total = 0;
      void search(int depth) {
        if (depth == 4) total++;
        for (int x = 1; x <= 4; x++) {
          if (used[x]) continue;
          used[x] = true;
          search(depth + 1);
          ____
        }
      }
      int main() {
        search(0);
        cout << total;
      }
    options:
      - 'used[x] = false;'
      - 'used[depth] = false;'
      - 'used[x] = true;'
      - 'return;'
    optionFormat: code
    answer: A
    check: fill
    prints: '24'
    explanation: |-
      After exploring a choice, the search must undo it so that x is free for other orders. `used` is indexed by the number chosen, not by the depth.
    tags: [dfs, recursion]

  - id: c8
    type: choice
    stem: |-
      A frog climbs from step 0 to step 7, going up 1 or 2 steps with each jump. Step 4 is wet, so it never lands there. How many different routes are there?
    options:
      - '6'
      - '21'
      - '15'
      - '9'
    answer: A
    explanation: |-
      The numbers of routes to steps 0 to 7 are 1, 1, 2, 3, 0, 3, 3, 6: each is the sum of the two before, except at the wet step. With every step dry there would be 21.
    tags: [dynamic-programming]

  - id: c9
    type: choice
    stem: |-
      `l[u]` and `r[u]` are the children of node u, and 0 means no child. What does this program print?
    code: |
      int l[7] = {0, 2, 0, 5, 0, 0, 0};
      int r[7] = {0, 3, 4, 6, 0, 0, 0};
      int f(int u, int depth) {
        if (u == 0) return 0;
        if (!l[u] && !r[u]) return depth;
        return f(l[u], depth + 1) +
               f(r[u], depth + 1);
      }
      int main() { cout << f(1, 0); }
    options:
      - '9'
      - '3'
      - '8'
      - '6'
    optionFormat: code
    answer: D
    check: output
    explanation: |-
      It adds up the depths of the leaves. Nodes 4, 5 and 6 are leaves, each at depth 2. Adding the depths of nodes 2 and 3 as well would give 8.
    tags: [trees, dfs]

  - id: c10
    type: choice
    stem: |-
      There is no limit on the number of each coin. The code should print the fewest coins that make 11. What goes in the gap?
    code: |
      int coin[3] = {1, 5, 7}, dp[12] = {};
      for (int j = 1; j <= 11; j++) {
        dp[j] = 99;
        for (int c : coin)
          if (c <= j) dp[j] = ____;
      }
      cout << dp[11];
    options:
      - 'min(dp[j], dp[j - c])'
      - 'dp[j - c] + 1'
      - 'min(dp[j], dp[j - c] + c)'
      - 'min(dp[j], dp[j - c] + 1)'
    optionFormat: code
    answer: D
    check: fill
    prints: '3'
    explanation: |-
      Try each coin as the last one, count it as 1, and keep the best: 5 + 5 + 1. Without `min` the largest coin that fits always wins, which gives 7 + 1 + 1 + 1 + 1.
    tags: [knapsack]

  - id: c11
    type: choice
    stem: |-
      You can step up, down, left or right, but not on to a crossed cell. A breadth-first search starts at S. How many steps away does it find T to be?
    images:
      - id: paper-6c-maze
        description: |-
          A maze of 4 rows and 6 columns. S is at the top left and T is in row 4, column 5. The crossed cells are row 1 column 2, row 2 columns 2, 4 and 5, row 3 column 4, and row 4 columns 2, 4 and 6.
    options:
      - '11'
      - '13'
      - '14'
      - '7'
    answer: B
    explanation: |-
      The route goes down 2, right 2, up 2, right 3, down 2, left 1 and down 1, which is 13 steps. Counting the cells on the route, including S, gives 14.
    tags: [bfs]

  - id: c12
    type: choice
    stem: |-
      What does this code print?
    code: |
      struct Snack {
        virtual int price() { return 5; }
        int buyTwo() { return 2 * price(); }
      };
      struct Cake : Snack {
        int price() override {
          return Snack::price() + 3;
        }
      };
      int main() {
        Snack s;
        Cake c;
        cout << s.buyTwo() << " ";
        cout << c.buyTwo();
      }
    options:
      - '10 16'
      - '10 10'
      - '10 13'
      - '16 16'
    optionFormat: code
    answer: A
    check: output
    explanation: |-
      Although `buyTwo` is written in `Snack`, its call to the virtual `price` uses the real object, so a cake costs 8. Only the spelt-out `Snack::price()` is tied to the base version.
    tags: [inheritance]

  - id: c13
    type: choice
    stem: |-
      What does this code print?
    code: |
      int a[7] = {3, 7, 5, 2, 4, 6, 1};
      stack<int> s;
      for (int x : a) {
        while (!s.empty() && s.top() < x)
          s.pop();
        s.push(x);
      }
      for (; !s.empty(); s.pop())
        cout << s.top();
    options:
      - '16457'
      - '1657'
      - '167'
      - '761'
    optionFormat: code
    answer: C
    check: output
    explanation: |-
      Each value removes the smaller ones on top before it goes in, and 6 removes both 4 and 5. That leaves 7, 6, 1, which are printed from the top down, not from the bottom up.
    tags: [stacks-queues]

  - id: c14
    type: choice
    stem: |-
      The code should print how many nodes are on each level of the tree. `kids[u]` lists the children of u. What goes in the gap?
    code: |
      vector<int> kids[7] = {
        {1, 2}, {3, 4}, {5}, {6}};
      queue<int> q;
      q.push(0);
      while (!q.empty()) {
        int width = ____;
        cout << width;
        while (width-- > 0 && !q.empty()) {
          int u = q.front();
          q.pop();
          for (int v : kids[u]) q.push(v);
        }
      }
    options:
      - 'q.front() + 1'
      - 'q.size()'
      - 'q.size() + 1'
      - 'q.back() + 1'
    optionFormat: code
    answer: B
    check: fill
    prints: '1231'
    explanation: |-
      At the start of each round, the queue holds exactly one whole level, so its size is that level's width. `front` and `back` give node numbers, not counts.
    tags: [trees, bfs]

  - id: c15
    type: choice
    stem: |-
      A Huffman tree is built for 12 different letters. How many nodes does it have altogether?
    options:
      - '31'
      - '24'
      - '23'
      - '25'
    answer: C
    explanation: |-
      Each join adds one node and leaves one tree fewer, so 12 leaves need 11 joins. That makes 23, not twice 12.
    tags: [huffman-gray, trees]

  - id: t1
    type: truefalse
    stem: |-
      A `static` method can use `this` to reach the object that it was called on.
    answer: false
    explanation: |-
      A static method belongs to the class as a whole and can be called with no object, so it has no `this`. Only ordinary methods have one.
    tags: [classes]

  - id: t2
    type: truefalse
    stem: |-
      If every node is greater than its left child and less than its right child, the tree must be a binary search tree.
    answer: false
    explanation: |-
      The rule must hold for whole subtrees. A root 5 with left child 3, whose right child is 8, passes this test, yet 8 is on the left of 5.
    tags: [binary-search-trees]

  - id: t3
    type: truefalse
    stem: |-
      In the standard n-bit Gray code, the last code and the first code also differ in exactly one bit.
    answer: true
    explanation: |-
      The last code is a 1 followed by zeros, and the first is all zeros. So the sequence closes into a ring, unlike ordinary binary, where all the bits change.
    tags: [huffman-gray]

  - id: t4
    type: truefalse
    stem: |-
      This code prints 4.
    code: |
      int head = 0, tail = 0;
      const int N = 6;
      for (int i = 0; i < 5; i++)
        tail = (tail + 1) % N;
      for (int i = 0; i < 3; i++)
        head = (head + 1) % N;
      for (int i = 0; i < 2; i++)
        tail = (tail + 1) % N;
      cout << (tail - head + N) % N;
    answer: true
    prints: '4'
    explanation: |-
      This is a circular queue after 5 pushes, 3 pops and 2 pushes. `tail` has wrapped round to 1 and `head` is 3. Adding N turns the difference −2 into the true size, 4.
    tags: [stacks-queues]

  - id: t5
    type: truefalse
    stem: |-
      Two methods in one class that share a name but have different parameters are an example of overriding.
    answer: false
    explanation: |-
      That is overloading. Overriding is when a derived class replaces a virtual method of its base class, keeping the same parameters.
    tags: [inheritance]

  - id: t6
    type: truefalse
    stem: |-
      In a complete binary tree, at most one node has exactly one child.
    answer: true
    explanation: |-
      The levels are filled from the left with no gaps, so only the parent of the very last node can be missing its right child.
    tags: [trees]

  - id: t7
    type: truefalse
    stem: |-
      This code prints 1, because 3 + 3 = 6.
    code: |
      int w[3] = {3, 4, 5};
      bool can[10] = {true};
      for (int x : w)
        for (int j = 9; j >= x; j--)
          if (can[j - x]) can[j] = true;
      cout << can[6];
    answer: false
    prints: '0'
    explanation: |-
      The inner loop runs downwards, so each weight is used at most once. The totals that can be made are 0, 3, 4, 5, 7, 8 and 9.
    tags: [knapsack]

  - id: t8
    type: truefalse
    stem: |-
      A depth-first search that visits every node of a tree with n nodes takes O(n) time, even if the tree is one long chain.
    answer: true
    explanation: |-
      It goes down each edge once and back once. The shape changes how deep the call stack gets, but not how many nodes are visited.
    tags: [dfs, complexity]

  - id: t9
    type: truefalse
    stem: |-
      This program prints 9.
    code: |
      struct Bag {
        int* value;
      };
      int main() {
        int x = 2;
        Bag a{&x};
        Bag b = a;
        *b.value = 9;
        cout << *a.value;
      }
    answer: true
    prints: '9'
    explanation: |-
      The default copy copies the pointer, not the number it points to. Both bags point at the same `x`, so a change through one shows through the other.
    tags: [classes, pointers]

  - id: t10
    type: truefalse
    stem: |-
      Dynamic programming must be written with loops. A recursive function that stores its answers does not count.
    answer: false
    explanation: |-
      Storing the answers of a recursive function is called memoisation. It solves each subproblem once, just as a table filled by loops does.
    tags: [dynamic-programming]

  - id: p1
    type: program
    title: Rooftop signals
    stem: |-
      There are n towers in a row, numbered 1 to n from the left. Tower i has height hᵢ. Each tower sends a signal to the left, which is caught by the nearest tower that is **strictly taller**. If there is no such tower, the signal is lost.

      A signal sent by tower i and caught by tower j travels a distance of i − j. What is the total distance travelled by the signals that are caught?
    inputFormat: |-
      The first line has n. The second line has the n heights.
    outputFormat: |-
      One integer: the total distance.
    constraints: |-
      1 ≤ n ≤ 20000, 1 ≤ hᵢ ≤ 10⁹
    samples:
      - input: "5\n6 2 4 7 3\n"
        expected: "4\n"
      - input: "4\n5 3 3 3\n"
        expected: "6\n"
    tests:
      - input: "1\n9\n"
        expected: "0\n"
      - input: "4\n2 2 2 2\n"
        expected: "0\n"
      - input: "5\n1 2 3 4 5\n"
        expected: "0\n"
      - input: "5\n5 4 3 2 1\n"
        expected: "4\n"
      - input: "7\n1000000000 1 999999999 1 999999999 1000000000 1\n"
        expected: "9\n"
      - generate: "100\n{ints 100 1 4}\n"
        expected: "157\n"
      - generate: "1000\n{ints 1000 1 1000000000}\n"
        expected: "7114\n"
      - generate: "3000\n{permutation 3000}\n"
        expected: "18161\n"
      - generate: "20000\n1000 {sorted 19999 1 99}\n"
        expected: "199990000\n"
    referenceCode: |
      #include <bits/stdc++.h>
      using namespace std;

      int h[20001];

      int main() {
        int n;
        cin >> n;
        // Towers that can still catch a
        // signal, with the tallest at the
        // bottom.
        stack<int> s;
        long long total = 0;
        for (int i = 1; i <= n; i++) {
          cin >> h[i];
          while (!s.empty() &&
                 h[s.top()] <= h[i])
            s.pop();
          if (!s.empty())
            total += i - s.top();
          s.push(i);
        }
        cout << total << endl;
      }
    wrongCode: |
      #include <bits/stdc++.h>
      using namespace std;

      int h[20001];

      int main() {
        int n;
        cin >> n;
        stack<int> s;
        long long total = 0;
        for (int i = 1; i <= n; i++) {
          cin >> h[i];
          while (!s.empty() &&
                 h[s.top()] < h[i])
            s.pop();
          if (!s.empty())
            total += i - s.top();
          s.push(i);
        }
        cout << total << endl;
      }
    slowCode: |
      #include <bits/stdc++.h>
      using namespace std;

      int h[20001];

      int main() {
        int n;
        cin >> n;
        long long total = 0;
        for (int i = 1; i <= n; i++) {
          cin >> h[i];
          int j = i - 1;
          while (j > 0 && h[j] <= h[i]) j--;
          if (j > 0) total += i - j;
        }
        cout << total << endl;
      }
    explanation: |-
      Once a tower at least as tall stands to its right, a tower can never catch another signal. So keep a stack of the useful towers, and pop those no taller than the new one, including equal ones. The top then catches the signal. Each tower is pushed and popped once, whereas walking left from every tower can take 2 × 10⁸ steps.
    tags: [stacks-queues]

  - id: p2
    type: program
    title: Drum patterns
    stem: |-
      A drum pattern has n beats. Each beat is either a hit or a rest. A drummer's arm gets tired, so a pattern may never have more than k hits in a row.

      How many different patterns are there? A pattern made only of rests counts too. The number can be huge, so give its remainder after dividing by 1000000007.
    inputFormat: |-
      One line with two integers, n and k.
    outputFormat: |-
      The number of patterns, modulo 1000000007.
    constraints: |-
      1 ≤ k ≤ n ≤ 50000
    samples:
      - input: "3 1\n"
        expected: "5\n"
      - input: "4 2\n"
        expected: "13\n"
    tests:
      - input: "1 1\n"
        expected: "2\n"
      - input: "2 1\n"
        expected: "3\n"
      - input: "10 10\n"
        expected: "1024\n"
      - input: "10 9\n"
        expected: "1023\n"
      - input: "45 1\n"
        expected: "971215059\n"
      - input: "100 3\n"
        expected: "164926399\n"
      - input: "2024 17\n"
        expected: "27866186\n"
      - input: "50000 2\n"
        expected: "421732442\n"
      - input: "30000 12000\n"
        expected: "163791480\n"
      - input: "20000 20000\n"
        expected: "614428880\n"
    referenceCode: |
      #include <bits/stdc++.h>
      using namespace std;

      const int MOD = 1000000007;
      // ways[i] counts patterns of i beats.
      int ways[50001];

      int main() {
        int n, k;
        cin >> n >> k;
        ways[0] = 1;
        for (int i = 1; i <= n; i++) {
          // Add a hit or a rest, then remove
          // patterns ending in k + 1 hits.
          int bad = 0;
          if (i == k + 1) bad = 1;
          if (i > k + 1) bad = ways[i - k - 2];
          int all = 2 * ways[i - 1] % MOD;
          ways[i] = (all - bad + MOD) % MOD;
        }
        cout << ways[n] << endl;
      }
    wrongCode: |
      #include <bits/stdc++.h>
      using namespace std;

      const int MOD = 1000000007;
      int ways[50001];

      int main() {
        int n, k;
        cin >> n >> k;
        ways[0] = 1;
        for (int i = 1; i <= n; i++) {
          int bad = 0;
          if (i == k + 1) bad = 1;
          if (i > k + 1) bad = ways[i - k - 2];
          int all = 2 * ways[i - 1] % MOD;
          ways[i] = (all - bad) % MOD;
        }
        cout << ways[n] << endl;
      }
    slowCode: |
      #include <bits/stdc++.h>
      using namespace std;

      const int MOD = 1000000007;
      int ways[50001];

      int main() {
        int n, k;
        cin >> n >> k;
        ways[0] = 1;
        for (int i = 1; i <= n; i++) {
          int sum = i <= k ? 1 : 0;
          for (int h = 0; h <= k && h < i; h++)
            sum = (sum + ways[i - h - 1]) % MOD;
          ways[i] = sum;
        }
        cout << ways[n] << endl;
      }
    explanation: |-
      Every good pattern of i − 1 beats can be followed by a hit or a rest. The result is bad only if it now ends in exactly k + 1 hits. Before those hits comes either nothing, or a rest after any good pattern of i − k − 2 beats. Subtract these, adding the modulus so that the result is never negative. Summing over every length of the last run takes n × k steps, which is too slow.
    tags: [dynamic-programming]
