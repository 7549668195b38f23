level: 8
title: Sample paper C
kind: sample
premium: true
items:
  - id: c1
    type: choice
    stem: |-
      Four different maths books and three different story books go on a shelf. No two story books may be next to each other. How many orders are possible?
    options:
      - '144'
      - '240'
      - '4320'
      - '1440'
    answer: D
    explanation: |-
      Arrange the maths books in 24 ways. They make 5 gaps, counting both ends, and the story books take different gaps in 5 × 4 × 3 ways. Forgetting the two ends gives 144.
    tags: [combinatorics]

  - id: c2
    type: choice
    stem: |-
      You walk along the lines from A to B, always going right or up. How many routes pass through P?
    images:
      - id: paper-8c-street-routes
        description: |-
          A street grid 5 blocks wide and 3 blocks high. A is at the bottom left and B at the top right. P is 2 blocks right of A and 1 block up.
    options:
      - '56'
      - '26'
      - '13'
      - '30'
    answer: D
    explanation: |-
      There are C(3, 1) = 3 routes from A to P and C(5, 2) = 10 from P to B. Any first part goes with any second part, so multiply rather than add.
    tags: [combinatorics]

  - id: c3
    type: choice
    stem: |-
      Kruskal's algorithm runs on this graph. What is the weight of the first edge that it rejects?
    images:
      - id: paper-8c-kruskal
        description: |-
          An undirected graph with vertices A, B, C, D, E. Edges and weights: A to B (6), B to C (2), A to D (1), B to D (7), B to E (4), C to E (3), D to E (5).
    options:
      - '4'
      - '5'
      - '7'
      - '6'
    answer: A
    explanation: |-
      After the edges 1, 2 and 3, the vertices B and E are already joined through C, so 4 would close a cycle. Edge 5 also joins two vertices that have been used, but they are in different groups, so it is kept.
    tags: [spanning-trees]

  - id: c4
    type: choice
    stem: |-
      Floyd's algorithm is run on this graph, which has one negative edge. What distance does it find from 1 to 4?
    images:
      - id: paper-8c-negative-edge
        description: |-
          A directed graph with vertices 1, 2, 3, 4. Edges and weights: 1 to 2 (3), 1 to 3 (6), 3 to 2 (-5), 2 to 4 (4), 3 to 4 (2).
    options:
      - '8'
      - '1'
      - '7'
      - '5'
    answer: D
    explanation: |-
      The route 1, 3, 2, 4 costs 6 − 5 + 4 = 5. Floyd's algorithm copes with negative edges when there is no negative cycle. Settling vertex 2 early, as Dijkstra's would, gives 7.
    tags: [floyd, shortest-paths]

  - id: c5
    type: choice
    stem: |-
      Dijkstra's algorithm should print the distances from vertex 0. The value 99 means no edge. What goes in the gap?
    code: |
      int w[4][4] = {{0, 8, 2, 99},
                     {8, 0, 3, 1},
                     {2, 3, 0, 7},
                     {99, 1, 7, 0}};
      int d[4] = {0, 99, 99, 99};
      bool done[4] = {};
      for (int step = 0; step < 4; step++) {
        int u = -1;
        for (int v = 0; v < 4; v++)
          if (!done[v] && (u < 0 || ____))
            u = v;
        done[u] = true;
        for (int v = 0; v < 4; v++)
          d[v] = min(d[v], d[u] + w[u][v]);
      }
      for (int x : d) cout << x;
    options:
      - 'v < u'
      - 'd[v] < d[u]'
      - 'd[v] == d[u]'
      - 'd[v] > d[u]'
    optionFormat: code
    answer: B
    check: fill
    prints: '0526'
    explanation: |-
      The next vertex must be the unfinished one that is nearest to the start, because only its distance is certain. Choosing the furthest passes on distances that are not yet final.
    tags: [shortest-paths]

  - id: c6
    type: choice
    stem: |-
      Four children put their hats in a box, and each takes one out. In how many ways can it happen that nobody gets their own hat?
    options:
      - '12'
      - '9'
      - '23'
      - '6'
    answer: B
    explanation: |-
      The hats can pass round one ring of four, in 6 ways, or be swapped in two pairs, in 3 ways. The answer 23 removes only the case where everybody gets their own hat.
    tags: [combinatorics]

  - id: c7
    type: choice
    stem: |-
      What is the area of this trapezium?
    images:
      - id: paper-8c-trapezium
        description: |-
          A trapezium whose parallel sides are 10 and 22. Its left side meets both at right angles, and its sloping right side is 15.
    options:
      - '144'
      - '192'
      - '240'
      - '288'
    answer: A
    explanation: |-
      The sloping side covers 22 − 10 = 12 across, so by Pythagoras the height is 9. The area is (10 + 22) / 2 × 9. Using the sloping 15 as the height gives 240.
    tags: [algebra-geometry]

  - id: c8
    type: choice
    stem: |-
      How does the number of calls made by `f(n)` grow with n?
    code: |
      int calls = 0;
      void f(int n) {
        calls++;
        for (int i = 0; i < n; i++) f(i);
      }
      int main() {
        f(5);
        cout << calls;
      }
    options:
      - 'Θ(n²)'
      - 'Θ(n log n)'
      - 'Θ(2ⁿ)'
      - 'Θ(n!)'
    answer: C
    prints: '32'
    explanation: |-
      `f(n)` does everything that `f(n - 1)` does and then calls `f(n - 1)` too, so the count doubles each time. It would be like n! only if all n calls were to `f(n - 1)`.
    tags: [complexity, recursion]

  - id: c9
    type: choice
    stem: |-
      `best[k][i]` is the largest of the 2ᵏ values starting at index i. Which two entries together give the largest value from index 3 to index 13, including both?
    options:
      - '`best[3][3]` and `best[3][5]`'
      - '`best[3][3]` and `best[3][11]`'
      - '`best[2][3]` and `best[2][10]`'
      - '`best[3][3]` and `best[3][6]`'
    answer: D
    explanation: |-
      The range has 11 values, so use two blocks of 8: indexes 3 to 10 and 6 to 13. Starting the second at 13 − 8 = 5 would miss index 13.
    tags: [binary-lifting]

  - id: c10
    type: choice
    stem: |-
      A judge allows about 10⁸ simple steps, and n can be 200000. Which is the largest of these step counts that still fits?
    options:
      - 'n² / 100'
      - 'n'
      - 'n log₂ n'
      - 'n²'
    answer: C
    explanation: |-
      n log₂ n is about 3.5 million. n² is 4 × 10¹⁰, and making that 100 times faster still leaves 4 × 10⁸.
    tags: [optimisation, complexity]

  - id: c11
    type: choice
    stem: |-
      The code should print C(9, 4), the number of ways to choose 4 things from 9. What goes in the gap?
    code: |
      int n = 9, k = 4, c = 1;
      for (int i = 1; i <= k; i++)
        c = ____;
      cout << c;
    options:
      - 'c * (n - i + 1) / i'
      - 'c * (n - i) / i'
      - 'c / i * (n - i + 1)'
      - 'c * (n - i + 1) / k'
    optionFormat: code
    answer: A
    check: fill
    prints: '126'
    explanation: |-
      After step i, c is C(n, i), so multiplying first always leaves an exact division. Dividing first can throw away a remainder: the second step would work out 9 / 2 as 4.
    tags: [combinatorics]

  - id: c12
    type: choice
    stem: |-
      A straight line passes through the points (2, 1) and (6, 9). Where does it cross the y-axis?
    options:
      - 'At y = 3'
      - 'At y = −3'
      - 'At y = 1.5'
      - 'At y = 0'
    answer: B
    explanation: |-
      It rises 8 over a distance of 4, so y = 2x + b. Putting in (2, 1) gives b = −3. The value 1.5 is where it crosses the x-axis.
    tags: [algebra-geometry]

  - id: c13
    type: choice
    stem: |-
      Two fair six-sided dice are rolled. What is the probability that at least one shows a 6?
    options:
      - '1/6'
      - '11/36'
      - '5/18'
      - '1/3'
    answer: B
    explanation: |-
      Of the 36 outcomes, 5 × 5 = 25 have no 6, which leaves 11. Adding 1/6 and 1/6 counts the double 6 twice.
    tags: [combinatorics]

  - id: c14
    type: choice
    stem: |-
      A graph has n vertices and an edge between every pair. Which method finds a minimum spanning tree in O(n²) time?
    options:
      - 'Prim''s, scanning an array for the nearest vertex'
      - 'Floyd''s, keeping the shortest edge at each vertex'
      - 'Kruskal''s, after a merge sort of all of the edges'
      - 'Breadth-first search, starting at the lightest edge'
    answer: A
    explanation: |-
      Prim's algorithm adds n vertices and spends O(n) on each. Kruskal's must first sort about n² / 2 edges, which takes O(n² log n).
    tags: [spanning-trees, complexity]

  - id: c15
    type: choice
    stem: |-
      How many different shapes can a binary tree with 4 nodes have? Left and right children count as different.
    options:
      - '16'
      - '8'
      - '14'
      - '24'
    answer: C
    explanation: |-
      Trees of 0, 1, 2 and 3 nodes have 1, 1, 2 and 5 shapes. Sharing three nodes between the root's sides gives 1 × 5 + 1 × 2 + 2 × 1 + 5 × 1. The answer 8 counts only the chains.
    tags: [combinatorics, trees]

  - id: t1
    type: truefalse
    stem: |-
      For 1 ≤ k < n, C(n, k) = C(n − 1, k − 1) + C(n − 1, k).
    answer: true
    explanation: |-
      The last item is either chosen, leaving k − 1 to pick from the rest, or not chosen, leaving k. This is the rule that builds Pascal's triangle.
    tags: [combinatorics]

  - id: t2
    type: truefalse
    stem: |-
      The heaviest edge of a connected graph can never be in a minimum spanning tree.
    answer: false
    explanation: |-
      If it is the only link between two parts of the graph, every spanning tree must use it. It can be left out only when it lies on a cycle.
    tags: [spanning-trees]

  - id: t3
    type: truefalse
    stem: |-
      If a shortest path from A to C passes through B, its first part is a shortest path from A to B. All the weights are positive.
    answer: true
    explanation: |-
      If there were a shorter way to B, swapping it in would shorten the whole path. Dijkstra's and Floyd's algorithms both rely on this.
    tags: [shortest-paths]

  - id: t4
    type: truefalse
    stem: |-
      Fast powering halves the exponent on each pass, like this loop. For the exponent 100 the loop makes 50 passes.
    code: |
      int passes = 0;
      for (int e = 100; e > 0; e /= 2)
        passes++;
      cout << passes;
    answer: false
    prints: '7'
    explanation: |-
      The exponent is halved again and again, not just once: 100, 50, 25, 12, 6, 3, 1. That is 7 passes, one for each binary digit.
    tags: [binary-lifting]

  - id: t5
    type: truefalse
    stem: |-
      Doubling every side of a triangle doubles its area.
    answer: false
    explanation: |-
      The base and the height both double, so the area becomes four times as large. It is the perimeter that doubles.
    tags: [algebra-geometry]

  - id: t6
    type: truefalse
    stem: |-
      O(log₂ n) and O(log₁₀ n) describe the same rate of growth.
    answer: true
    explanation: |-
      log₂ n is always about 3.32 times log₁₀ n, and big O ignores constant factors. The base does matter for powers such as 2ⁿ and 10ⁿ.
    tags: [complexity]

  - id: t7
    type: truefalse
    stem: |-
      This code prints 0, which shows that the three points lie on one straight line.
    code: |
      int ax = 1, ay = 2, bx = 3, by = 5;
      int cx = 7, cy = 11;
      cout << (bx - ax) * (cy - ay) -
              (by - ay) * (cx - ax);
    answer: true
    prints: '0'
    explanation: |-
      It works out 2 × 9 − 3 × 6. Ignoring its sign, this expression is twice the area of the triangle ABC, and an area of 0 means that the points are in line.
    tags: [algebra-geometry]

  - id: t8
    type: truefalse
    stem: |-
      Prefix sums let a program both change one value and find a range's sum in O(1) time each.
    answer: false
    explanation: |-
      A range's sum takes O(1), but changing one value alters every prefix sum after it, which takes O(n).
    tags: [optimisation]

  - id: t9
    type: truefalse
    stem: |-
      There are 5³ ways to post 5 different letters into 3 different postboxes, if boxes may stay empty.
    answer: false
    explanation: |-
      Each of the 5 letters chooses one of 3 boxes, so there are 3⁵ = 243 ways. The number 5³ would have each box choosing one letter.
    tags: [combinatorics]

  - id: t10
    type: truefalse
    stem: |-
      If `d[i][i]` starts at 0 and is negative after Floyd's algorithm, the graph has a cycle of negative total weight.
    answer: true
    explanation: |-
      `d[i][i]` is the cost of a trip from i back to itself. It drops below 0 only if such a round trip has a negative total. A negative edge alone is not enough.
    tags: [floyd]

  - id: p1
    type: program
    title: New paths in the park
    stem: |-
      A park has n fountains and m two-way paths. It is possible to walk between any two fountains. The gardener is about to build q new two-way paths, one after another.

      A toddler can walk at most L metres between drinks. After each new path is built, the gardener wants to know the park's **toddler score**: how many pairs of fountains have a route of at most L metres between them. Each pair counts once.
    inputFormat: |-
      The first line has n, m, q and L. Each of the next m lines has u, v and w: a path of length w between the different fountains u and v. The next q lines give the new paths in the same way. Two fountains may be joined by several paths.
    outputFormat: |-
      q lines: the toddler score after each new path.
    constraints: |-
      2 ≤ n ≤ 50, 1 ≤ m ≤ 500, 1 ≤ q ≤ 1500, 1 ≤ w ≤ 10000, 1 ≤ L ≤ 10⁶
    samples:
      - input: "3 2 2 4\n1 2 4\n2 3 5\n1 3 2\n1 2 1\n"
        expected: |
          2
          3
      - input: "2 1 2 5\n1 2 7\n2 1 9\n1 2 3\n"
        expected: |
          0
          1
    tests:
      - input: "2 1 1 1\n1 2 1\n1 2 1\n"
        expected: "1\n"
      - input: "2 2 1 2\n1 2 3\n1 2 8\n2 1 5\n"
        expected: "0\n"
      - input: "4 3 1 3\n1 2 1\n2 3 100\n3 4 1\n3 2 1\n"
        expected: "6\n"
      - input: "4 3 2 10001\n1 2 10000\n1 3 10000\n1 4 10000\n2 3 1\n4 3 1\n"
        expected: |
          4
          6
      - input: "5 4 2 3\n1 4 2\n4 2 2\n2 5 2\n5 3 2\n1 3 9\n3 1 1\n"
        expected: |
          4
          7
      - generate: "10 9 20 90\n{tree 10 50 99}\n{graph 10 20 1 60}\n"
        expected: |
          11
          16
          18
          20
          23
          25
          25
          31
          35
          36
          39
          39
          40
          40
          40
          43
          44
          45
          45
          45
      - generate: "30 60 40 4000\n{graph 30 60 1 10000}\n{graph 30 40 1 5000}\n"
        expected: "74\n77\n86\n86\n88\n89\n93\n95\n99\n99\n99\n100\n101\n102\n102\n114\n131\n138\n138\n147\n147\n160\n164\n164\n164\n168\n171\n182\n184\n184\n184\n188\n201\n203\n211\n217\n226\n253\n253\n269\n"
      - generate: "50 500 1500 520\n{graph 50 500 100 999}\n{rows 1500 1..25 26..50 500..10000}\n"
        expected: "701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n701\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n702\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n703\n"
      - generate: "50 49 60 5000\n{tree 50 5000 10000}\n{graph 50 60 1 3000}\n"
        expected: "1\n2\n4\n5\n6\n8\n9\n11\n13\n16\n19\n22\n26\n29\n30\n34\n35\n36\n38\n43\n53\n57\n58\n62\n63\n64\n65\n68\n72\n81\n87\n94\n96\n99\n112\n116\n119\n121\n148\n162\n171\n176\n183\n190\n211\n224\n247\n291\n293\n304\n311\n349\n451\n504\n521\n536\n557\n601\n620\n646\n"
    referenceCode: |
      #include <bits/stdc++.h>
      using namespace std;

      int n, limit, d[51][51];

      // Lets every route stop at fountain k.
      void relaxThrough(int k) {
        for (int i = 1; i <= n; i++)
          for (int j = 1; j <= n; j++)
            if (d[i][k] + d[k][j] < d[i][j])
              d[i][j] = d[i][k] + d[k][j];
      }

      int getScore() {
        int total = 0;
        for (int i = 1; i <= n; i++)
          for (int j = 1; j < i; j++)
            if (d[i][j] <= limit) total++;
        return total;
      }

      int main() {
        int m, q, u, v, w;
        cin >> n >> m >> q >> limit;
        for (int i = 1; i <= n; i++)
          for (int j = 1; j <= n; j++)
            d[i][j] = i == j ? 0 : 100000000;
        while (m--) {
          cin >> u >> v >> w;
          if (w < d[u][v])
            d[u][v] = d[v][u] = w;
        }
        for (int k = 1; k <= n; k++)
          relaxThrough(k);
        int score = getScore();
        while (q--) {
          cin >> u >> v >> w;
          // Only a shorter path matters.
          if (w < d[u][v]) {
            d[u][v] = d[v][u] = w;
            relaxThrough(u);
            relaxThrough(v);
            score = getScore();
          }
          cout << score << "\n";
        }
      }
    wrongCode: |
      #include <bits/stdc++.h>
      using namespace std;

      int n, limit, d[51][51];

      void relaxThrough(int k) {
        for (int i = 1; i <= n; i++)
          for (int j = 1; j <= n; j++)
            if (d[i][k] + d[k][j] < d[i][j])
              d[i][j] = d[i][k] + d[k][j];
      }

      int getScore() {
        int total = 0;
        for (int i = 1; i <= n; i++)
          for (int j = 1; j < i; j++)
            if (d[i][j] <= limit) total++;
        return total;
      }

      int main() {
        int m, q, u, v, w;
        cin >> n >> m >> q >> limit;
        for (int i = 1; i <= n; i++)
          for (int j = 1; j <= n; j++)
            d[i][j] = i == j ? 0 : 100000000;
        while (m--) {
          cin >> u >> v >> w;
          if (w < d[u][v])
            d[u][v] = d[v][u] = w;
        }
        for (int k = 1; k <= n; k++)
          relaxThrough(k);
        int score = getScore();
        while (q--) {
          cin >> u >> v >> w;
          if (w < d[u][v]) {
            d[u][v] = d[v][u] = w;
            relaxThrough(u);
            score = getScore();
          }
          cout << score << "\n";
        }
      }
    slowCode: |
      #include <bits/stdc++.h>
      using namespace std;

      int n, limit, d[51][51];

      void relaxThrough(int k) {
        for (int i = 1; i <= n; i++)
          for (int j = 1; j <= n; j++)
            if (d[i][k] + d[k][j] < d[i][j])
              d[i][j] = d[i][k] + d[k][j];
      }

      int getScore() {
        int total = 0;
        for (int i = 1; i <= n; i++)
          for (int j = 1; j < i; j++)
            if (d[i][j] <= limit) total++;
        return total;
      }

      int main() {
        int m, q, u, v, w;
        cin >> n >> m >> q >> limit;
        for (int i = 1; i <= n; i++)
          for (int j = 1; j <= n; j++)
            d[i][j] = i == j ? 0 : 100000000;
        while (m--) {
          cin >> u >> v >> w;
          if (w < d[u][v])
            d[u][v] = d[v][u] = w;
        }
        for (int k = 1; k <= n; k++)
          relaxThrough(k);
        int score = getScore();
        while (q--) {
          cin >> u >> v >> w;
          if (w < d[u][v])
            d[u][v] = d[v][u] = w;
          for (int k = 1; k <= n; k++)
            relaxThrough(k);
          score = getScore();
          cout << score << "\n";
        }
      }
    explanation: |-
      Run Floyd's algorithm once. A new path that is no shorter than the known distance changes nothing. Otherwise, any improved route uses the new path, so it is enough to repeat Floyd's step for its two ends. Both are needed, because a route may continue beyond each end. That takes O(n²) for each path, instead of O(n³) for starting again.
    tags: [floyd, optimisation]

  - id: p2
    type: program
    title: Bands on the pegboard
    stem: |-
      There are n pegs on a board, at different points (xᵢ, yᵢ). You choose exactly k of them and stretch an elastic band round the chosen pegs. If all k lie on one straight line, the band is flat. Otherwise it makes a shape with some area inside.

      How many sets of k pegs make a band that is **not** flat? Give the answer modulo 1000000007.
    inputFormat: |-
      The first line has n and k. Each of the next n lines has xᵢ and yᵢ.
    outputFormat: |-
      The number of sets, modulo 1000000007.
    constraints: |-
      3 ≤ k ≤ n ≤ 150, −10⁴ ≤ xᵢ, yᵢ ≤ 10⁴
    samples:
      - input: "4 3\n0 0\n1 1\n2 2\n0 3\n"
        expected: "3\n"
      - input: "5 4\n5 1\n5 9\n5 4\n5 0\n2 2\n"
        expected: "4\n"
    tests:
      - input: "3 3\n0 0\n1 0\n0 1\n"
        expected: "1\n"
      - input: "3 3\n0 0\n-1 -1\n1 1\n"
        expected: "0\n"
      - input: "5 3\n0 0\n0 2\n0 -2\n2 0\n-2 0\n"
        expected: "8\n"
      - input: "3 3\n-10000 -10000\n9999 9998\n10000 9999\n"
        expected: "1\n"
      - input: "9 3\n1 1\n0 2\n2 0\n0 0\n2 1\n0 1\n2 2\n1 2\n1 0\n"
        expected: "76\n"
      - input: "13 5\n-15 17\n15 -3\n-12 15\n-6 11\n-3 9\n9 1\n12 -1\n3 5\n-18 19\n0 7\n18 -5\n6 3\n-9 13\n"
        expected: "0\n"
      - input: "21 21\n10 100\n-5 25\n9 81\n6 36\n1 1\n-1 1\n-7 49\n4 16\n0 0\n-6 36\n-9 81\n3 9\n7 49\n-4 16\n8 64\n-2 4\n-10 100\n-3 9\n5 25\n-8 64\n2 4\n"
        expected: "1\n"
      - input: "150 7\n3 2\n-4 0\n0 8\n0 5\n7 2\n3 0\n3 8\n3 5\n-6 8\n-3 7\n-3 6\n4 9\n-4 5\n7 9\n0 4\n-5 7\n6 4\n-5 6\n7 8\n7 1\n0 0\n-6 5\n-3 1\n6 0\n-1 1\n2 7\n-2 8\n1 1\n2 9\n5 3\n-7 5\n-6 1\n-7 2\n1 5\n-6 3\n5 4\n-7 0\n0 1\n1 3\n7 6\n4 8\n-7 7\n-1 6\n-1 2\n5 9\n0 7\n6 6\n5 8\n4 4\n4 0\n6 9\n-2 6\n4 7\n3 4\n2 6\n-2 1\n4 2\n-5 3\n-2 9\n-4 3\n5 6\n-7 6\n-3 2\n-1 8\n2 8\n-6 2\n4 5\n-7 8\n-6 0\n2 2\n0 6\n-2 7\n-2 2\n-6 7\n-5 9\n-2 5\n0 2\n1 7\n3 1\n2 5\n4 1\n1 8\n2 4\n-5 0\n5 0\n-7 3\n2 3\n-5 1\n-6 4\n-2 0\n6 5\n7 7\n7 4\n2 0\n-4 8\n-3 8\n-4 2\n-2 4\n-7 4\n6 1\n3 6\n-3 3\n6 7\n-7 1\n-4 1\n-3 4\n-5 8\n-1 9\n1 9\n5 2\n7 5\n3 3\n7 0\n1 4\n-1 5\n7 3\n-1 7\n-3 5\n-6 9\n-4 9\n-5 5\n0 9\n-1 4\n-1 3\n3 7\n1 2\n5 1\n6 3\n1 0\n-5 4\n-3 0\n-4 4\n3 9\n2 1\n0 3\n4 3\n4 6\n-4 7\n-3 9\n5 5\n-7 9\n6 8\n-6 6\n-4 6\n-2 3\n6 2\n5 7\n-5 2\n-1 0\n1 6\n"
        expected: "109659312\n"
      - input: "13 13\n-15 17\n15 -3\n-12 15\n-6 11\n-3 9\n9 1\n12 -1\n3 5\n-18 19\n0 7\n18 -5\n6 3\n-9 13\n"
        expected: "0\n"
      - input: "21 10\n10 100\n-5 25\n9 81\n6 36\n1 1\n-1 1\n-7 49\n4 16\n0 0\n-6 36\n-9 81\n3 9\n7 49\n-4 16\n8 64\n-2 4\n-10 100\n-3 9\n5 25\n-8 64\n2 4\n"
        expected: "352716\n"
      - input: "150 15\n3 2\n-4 0\n0 8\n0 5\n7 2\n3 0\n3 8\n3 5\n-6 8\n-3 7\n-3 6\n4 9\n-4 5\n7 9\n0 4\n-5 7\n6 4\n-5 6\n7 8\n7 1\n0 0\n-6 5\n-3 1\n6 0\n-1 1\n2 7\n-2 8\n1 1\n2 9\n5 3\n-7 5\n-6 1\n-7 2\n1 5\n-6 3\n5 4\n-7 0\n0 1\n1 3\n7 6\n4 8\n-7 7\n-1 6\n-1 2\n5 9\n0 7\n6 6\n5 8\n4 4\n4 0\n6 9\n-2 6\n4 7\n3 4\n2 6\n-2 1\n4 2\n-5 3\n-2 9\n-4 3\n5 6\n-7 6\n-3 2\n-1 8\n2 8\n-6 2\n4 5\n-7 8\n-6 0\n2 2\n0 6\n-2 7\n-2 2\n-6 7\n-5 9\n-2 5\n0 2\n1 7\n3 1\n2 5\n4 1\n1 8\n2 4\n-5 0\n5 0\n-7 3\n2 3\n-5 1\n-6 4\n-2 0\n6 5\n7 7\n7 4\n2 0\n-4 8\n-3 8\n-4 2\n-2 4\n-7 4\n6 1\n3 6\n-3 3\n6 7\n-7 1\n-4 1\n-3 4\n-5 8\n-1 9\n1 9\n5 2\n7 5\n3 3\n7 0\n1 4\n-1 5\n7 3\n-1 7\n-3 5\n-6 9\n-4 9\n-5 5\n0 9\n-1 4\n-1 3\n3 7\n1 2\n5 1\n6 3\n1 0\n-5 4\n-3 0\n-4 4\n3 9\n2 1\n0 3\n4 3\n4 6\n-4 7\n-3 9\n5 5\n-7 9\n6 8\n-6 6\n-4 6\n-2 3\n6 2\n5 7\n-5 2\n-1 0\n1 6\n"
        expected: "288110563\n"
    referenceCode: |
      #include <bits/stdc++.h>
      using namespace std;

      const int MOD = 1000000007;
      int x[150], y[150], c[151][151];

      int getGcd(int a, int b) {
        return b ? getGcd(b, a % b) : a;
      }

      int main() {
        int n, k;
        cin >> n >> k;
        for (int i = 0; i < n; i++)
          cin >> x[i] >> y[i];
        // Pascal's triangle.
        for (int i = 0; i <= n; i++) {
          c[i][0] = 1;
          for (int j = 1; j <= i; j++)
            c[i][j] = (c[i - 1][j - 1] +
                       c[i - 1][j]) % MOD;
        }
        int total = c[n][k];
        for (int i = 0; i < n; i++) {
          // Later pegs on each line from i.
          map<int, int> onLine;
          for (int j = i + 1; j < n; j++) {
            int dx = x[j] - x[i];
            int dy = y[j] - y[i];
            int g = getGcd(abs(dx), abs(dy));
            // One number for the direction.
            int key = dx / g * 50000 + dy / g;
            // Opposite ways share a line.
            onLine[abs(key)]++;
          }
          // Flat sets whose first peg is i.
          for (auto line : onLine) {
            int flat = c[line.second][k - 1];
            total = (total - flat + MOD) % MOD;
          }
        }
        cout << total << endl;
      }
    wrongCode: |
      #include <bits/stdc++.h>
      using namespace std;

      const int MOD = 1000000007;
      int x[150], y[150], c[151][151];

      int getGcd(int a, int b) {
        return b ? getGcd(b, a % b) : a;
      }

      int main() {
        int n, k;
        cin >> n >> k;
        for (int i = 0; i < n; i++)
          cin >> x[i] >> y[i];
        for (int i = 0; i <= n; i++) {
          c[i][0] = 1;
          for (int j = 1; j <= i; j++)
            c[i][j] = (c[i - 1][j - 1] +
                       c[i - 1][j]) % MOD;
        }
        int total = c[n][k];
        for (int i = 0; i < n; i++) {
          map<int, int> onLine;
          for (int j = i + 1; j < n; j++) {
            int dx = x[j] - x[i];
            int dy = y[j] - y[i];
            int g = getGcd(abs(dx), abs(dy));
            int key = dx / g * 50000 + dy / g;
            onLine[key]++;
          }
          for (auto line : onLine) {
            int flat = c[line.second][k - 1];
            total = (total - flat + MOD) % MOD;
          }
        }
        cout << total << endl;
      }
    explanation: |-
      Start from all C(n, k) sets and subtract the flat ones. From each peg, group the later pegs by direction, dividing both steps by their GCD so that equal slopes match exactly. Opposite directions are the same line. A group of g pegs gives C(g, k − 1) flat sets, and each flat set is counted once, at its first peg.
    tags: [combinatorics, gcd, algebra-geometry]
