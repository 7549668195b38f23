level: 7
title: Sample paper A
kind: sample
premium: false
items:
  - id: c1
    type: choice
    stem: |-
      `PI` is a `double` holding π. Which expression gives the sine of 30 degrees?
    options:
      - 'sin(30 * 180 / PI)'
      - 'sin(30 / 180 * PI)'
      - 'sin(30 * PI / 180)'
      - 'sin(30)'
    optionFormat: code
    answer: C
    explanation: |-
      `sin` takes radians, and 180 degrees is π radians. The version that starts `30 / 180` looks the same, but it divides two integers and gets 0.
    tags: [advanced-maths]

  - id: c2
    type: choice
    stem: |-
      An undirected graph has 9 vertices. Four of them have degree 3 and the others have degree 2. How many edges does it have?
    options:
      - '12'
      - '9'
      - '11'
      - '22'
    answer: C
    explanation: |-
      The degrees add up to 4 × 3 + 5 × 2 = 22. That counts every edge twice, once at each end, so there are 11.
    tags: [graph-properties, graphs]

  - id: c3
    type: choice
    stem: |-
      A depth-first search starts at A and always tries neighbours in alphabetical order. In which order does it first visit the vertices?
    images:
      - id: paper-7a-depth-first
        description: |-
          An undirected graph with vertices A, B, C, D, E, F. Edges: A to B, A to C, B to D, B to E, C to D, D to F, E to F.
    options:
      - 'A B D F E C'
      - 'A B D C E F'
      - 'A B C D E F'
      - 'A B D C F E'
    answer: D
    explanation: |-
      It goes A, B, D, C and is stuck. It backs up only as far as D, which still has F, and F leads to E. It does not jump back to B for E while D has a neighbour left.
    tags: [graphs, dfs]

  - id: c4
    type: choice
    stem: |-
      A hash table has cells 0 to 6 and uses h(x) = x mod 7. When a cell is taken, it tries the next one, wrapping from 6 to 0. The keys 12, 20, 19 and 7 are inserted in that order. Which cell holds 7?
    options:
      - '2'
      - '6'
      - '1'
      - '0'
    answer: C
    explanation: |-
      12 takes cell 5 and 20 takes cell 6. Then 19 finds both taken and wraps round to 0. So 7 finds its own cell 0 taken and moves on to 1.
    tags: [hash-tables]

  - id: c5
    type: choice
    stem: |-
      How long is the longest strictly increasing subsequence of 4, 9, 2, 5, 5, 8, 3, 10, 7?
    options:
      - '4'
      - '6'
      - '3'
      - '5'
    answer: A
    explanation: |-
      One example is 2, 5, 8, 10. Using both 5s would give 5, but strictly increasing means that equal values are not allowed.
    tags: [subsequences]

  - id: c6
    type: choice
    stem: |-
      The code should print the length of the longest common subsequence of `a` and `b`. What goes in the gap?
    code: |
      string a = "PLANET", b = "PALETTE";
      int dp[7][8] = {};
      for (int i = 1; i <= 6; i++)
        for (int j = 1; j <= 7; j++)
          if (a[i - 1] == b[j - 1])
            dp[i][j] = ____;
          else
            dp[i][j] = max(dp[i - 1][j],
                           dp[i][j - 1]);
      cout << dp[6][7];
    options:
      - 'dp[i][j - 1] + 1'
      - 'dp[i - 1][j - 1]'
      - 'dp[i - 1][j - 1] + 2'
      - 'dp[i - 1][j - 1] + 1'
    optionFormat: code
    answer: D
    check: fill
    prints: '4'
    explanation: |-
      A matching pair uses up one letter of each string and adds 1 to the length. Using `dp[i][j - 1] + 1` lets the single T of PLANET match both Ts of PALETTE.
    tags: [subsequences, dynamic-programming]

  - id: c7
    type: choice
    stem: |-
      A robot goes from S to T, moving only right or down and never on to a crossed cell. How many routes are there?
    images:
      - id: paper-7a-routes
        description: |-
          A grid of 4 rows and 4 columns, with S at the top left and T at the bottom right. The crossed cells are row 2 column 2 and row 4 column 3.
    options:
      - '4'
      - '8'
      - '20'
      - '6'
    answer: A
    explanation: |-
      Each open cell's count is the count above plus the count to its left. The rows are 1 1 1 1, then 1 0 1 2, then 1 1 2 4, then 1 2 0 4. Forgetting the crossed cell beside T gives 8.
    tags: [dynamic-programming]

  - id: c8
    type: choice
    stem: |-
      A graph has 100000 vertices and 200000 edges. Why are adjacency lists a better way to store it than an adjacency matrix?
    options:
      - 'Lists use memory only for edges that exist'
      - 'A matrix cannot store the weights of edges'
      - 'A matrix cannot store edges with a direction'
      - 'Lists test for any given edge in O(1) time'
    answer: A
    explanation: |-
      Lists take O(n + m) memory, while the matrix would need 10¹⁰ cells. Testing for one edge in O(1) is the strength of the matrix, not of the lists.
    tags: [graphs, complexity]

  - id: c9
    type: choice
    stem: |-
      What does this code print?
    code: |
      string g[3] = {"##..#",
                     "..#.#",
                     "#.##."};
      int wipe(int r, int c) {
        if (r < 0 || r > 2 || c < 0 || c > 4)
          return 0;
        if (g[r][c] != '#') return 0;
        g[r][c] = '.';
        return 1 + wipe(r + 1, c) +
          wipe(r - 1, c) + wipe(r, c + 1) +
          wipe(r, c - 1);
      }
      int main() {
        for (int r = 0; r < 3; r++)
          for (int c = 0; c < 5; c++)
            if (g[r][c] == '#')
              cout << wipe(r, c);
      }
    options:
      - '71'
      - '2231'
      - '2321'
      - '1223'
    optionFormat: code
    answer: B
    check: output
    explanation: |-
      It prints the size of each region, in the order that the row-by-row scan meets them. The fill never moves diagonally, so the three regions that touch at corners stay separate instead of making one of size 7.
    tags: [dfs, two-dimensional-arrays]

  - id: c10
    type: choice
    stem: |-
      Piles of 4, 1, 2 and 5 stones stand in a row. Joining two neighbouring piles costs their total size. What is the least total cost of making one pile?
    options:
      - '12'
      - '23'
      - '22'
      - '24'
    answer: C
    explanation: |-
      Join 1 and 2 for 3, add the 4 for 7, then add the 5 for 12: 22 in all. Joining the left pair and the right pair first looks balanced, but costs 5 + 7 + 12 = 24.
    tags: [interval-dp]

  - id: c11
    type: choice
    stem: |-
      What does this code print?
    code: |
      double x = log2(32) + log10(1000);
      double y = exp(2 * log(3));
      printf("%.0f %.0f", x, y);
    options:
      - '8 6'
      - '8 9'
      - '15 9'
      - '8 8'
    optionFormat: code
    answer: B
    check: output
    explanation: |-
      2⁵ = 32 and 10³ = 1000, so x is 8. `exp` undoes `log`, and doubling a logarithm squares the number, so y is 3² rather than 2 × 3.
    tags: [advanced-maths]

  - id: c12
    type: choice
    stem: |-
      An order of these jobs is valid if every arrow points from an earlier job to a later one. Which order is valid?
    images:
      - id: paper-7a-job-order
        description: |-
          A directed graph with vertices 1, 2, 3, 4, 5. Edges: 1 to 3, 2 to 3, 2 to 4, 4 to 3, 3 to 5, 4 to 5.
    options:
      - '2, 4, 1, 3, 5'
      - '1, 2, 3, 4, 5'
      - '2, 4, 3, 1, 5'
      - '1, 4, 2, 3, 5'
    answer: A
    explanation: |-
      Job 3 must wait for 1, 2 and 4, and job 4 must wait for 2. Plain number order fails because of the arrow from 4 to 3.
    tags: [directed-graphs, graphs]

  - id: c13
    type: choice
    stem: |-
      What is a collision in a hash table?
    options:
      - 'A key is looked up before it has been inserted'
      - 'Two different keys get the same hash value'
      - 'The table runs out of empty cells to use'
      - 'One key gets two different hash values'
    answer: B
    explanation: |-
      There are far more possible keys than cells, so some must share. This can happen even in a nearly empty table; it does not mean that the table is full.
    tags: [hash-tables]

  - id: c14
    type: choice
    stem: |-
      A connected graph with n vertices and m edges is stored as an adjacency matrix. How long does a breadth-first search of it take?
    options:
      - 'O(n)'
      - 'O(n + m)'
      - 'O(m log n)'
      - 'O(n²)'
    answer: D
    explanation: |-
      To find the neighbours of a vertex, the search must read its whole row of n cells. O(n + m) is the time with adjacency lists.
    tags: [bfs, graphs, complexity]

  - id: c15
    type: choice
    stem: |-
      A table is filled row by row, and `dp[i][j]` depends only on `dp[i-1][j]` and `dp[i][j-1]`. To save memory you keep a single row. In which order must j run?
    options:
      - 'Any order gives the same result'
      - 'From small to large'
      - 'From large to small'
      - 'Even values and then odd values'
    answer: B
    explanation: |-
      The cell on the left must already hold the new row's value, while the current cell still holds the old one. Running downwards is for the 0/1 knapsack, which needs old values on the left.
    tags: [dp-patterns, dynamic-programming]

  - id: t1
    type: truefalse
    stem: |-
      In C++, `log(100)` returns 2.
    answer: false
    explanation: |-
      `log` is the natural logarithm, with base e, so the result is about 4.6. The function for base 10 is `log10`.
    tags: [advanced-maths]

  - id: t2
    type: truefalse
    stem: |-
      In every directed graph, the in-degrees of all the vertices add up to the same total as the out-degrees.
    answer: true
    explanation: |-
      Each edge leaves one vertex and enters one, so both totals equal the number of edges. A single vertex may still have different in-degree and out-degree.
    tags: [directed-graphs, graphs]

  - id: t3
    type: truefalse
    stem: |-
      Looking up a key in a hash table takes O(1) time even in the worst case, however the collisions fall.
    answer: false
    explanation: |-
      O(1) is the average with a good hash function. If all n keys land in the same cell, a search may have to check every one.
    tags: [hash-tables]

  - id: t4
    type: truefalse
    stem: |-
      This code prints 3.
    code: |
      int a[6] = {5, 1, 6, 2, 7, 3}, dp[6];
      for (int i = 0; i < 6; i++) {
        dp[i] = 1;
        for (int j = 0; j < i; j++)
          if (a[j] < a[i])
            dp[i] = max(dp[i], dp[j] + 1);
      }
      cout << dp[5];
    answer: true
    prints: '3'
    explanation: |-
      `dp[i]` is the length of the longest increasing subsequence that ends at index i. For the last value that is 1, 2, 3. The values need not be next to each other.
    tags: [subsequences]

  - id: t5
    type: truefalse
    stem: |-
      An undirected graph with n vertices and n − 1 edges is always a tree.
    answer: false
    explanation: |-
      It must be connected too. A triangle plus one lonely vertex has 4 vertices and 3 edges, and is not a tree.
    tags: [graph-properties, graphs]

  - id: t6
    type: truefalse
    stem: |-
      A flood fill colours the same cells whether it uses depth-first or breadth-first search.
    answer: true
    explanation: |-
      Both reach exactly the cells that are connected to the start. Only the order of colouring differs.
    tags: [dfs, bfs]

  - id: t7
    type: truefalse
    stem: |-
      In interval DP, working through the intervals from shortest to longest makes sure that the smaller answers are ready when they are needed.
    answer: true
    explanation: |-
      An interval's answer is built from shorter intervals inside it. Simply letting both ends count upwards would ask for right-hand parts that are not yet filled in.
    tags: [interval-dp]

  - id: t8
    type: truefalse
    stem: |-
      In this matrix, `g[u][v]` is 1 when an edge goes from u to v. The code prints the out-degree of vertex 2.
    code: |
      int g[4][4] = {{0, 1, 1, 0},
                     {0, 0, 1, 0},
                     {1, 0, 0, 0},
                     {0, 0, 1, 0}};
      int total = 0;
      for (int i = 0; i < 4; i++)
        total += g[i][2];
      cout << total;
    answer: false
    prints: '3'
    explanation: |-
      It adds up column 2, which counts the 3 edges coming in. The out-degree is the sum of row 2, which is 1.
    tags: [directed-graphs, graphs, two-dimensional-arrays]

  - id: t9
    type: truefalse
    stem: |-
      Two strings can have only one longest common subsequence.
    answer: false
    explanation: |-
      The length is fixed, but several subsequences may reach it. For AB and BA, both A and B are longest.
    tags: [subsequences]

  - id: t10
    type: truefalse
    stem: |-
      For every angle x, sin²x + cos²x = 1.
    answer: true
    explanation: |-
      Sine and cosine are the two short sides of a right-angled triangle whose longest side is 1, so this is Pythagoras' theorem. Without the squares the sum is not fixed.
    tags: [advanced-maths]

  - id: p1
    type: program
    title: Ponds on the island
    stem: |-
      A map has n rows and m columns. Each cell is land (`#`) or water (`.`). Water cells that share a side belong to the same body of water. Touching at a corner does not count.

      A body of water that has a cell on the edge of the map is part of the sea. Every other body of water is a pond. Find the number of ponds and the number of cells in the largest one.
    inputFormat: |-
      The first line has n and m. Each of the next n lines has m characters.
    outputFormat: |-
      Two integers: the number of ponds and the size of the largest. If there are no ponds, print `0 0`.
    constraints: |-
      1 ≤ n, m ≤ 120
    samples:
      - input: "4 6\n######\n#..#.#\n#.##..\n######\n"
        expected: "1 3\n"
      - input: "3 3\n.#.\n#.#\n.#.\n"
        expected: "1 1\n"
    tests:
      - input: "1 1\n.\n"
        expected: "0 0\n"
      - input: "1 1\n#\n"
        expected: "0 0\n"
      - input: "3 3\n...\n...\n...\n"
        expected: "0 0\n"
      - input: "5 5\n#####\n#...#\n#.#.#\n#...#\n#####\n"
        expected: "1 8\n"
      - input: "4 4\n####\n#..#\n##.#\n##.#\n"
        expected: "0 0\n"
      - input: "5 5\n#####\n#.#.#\n##.##\n#.#.#\n#####\n"
        expected: "5 1\n"
      - generate: "1 120\n{grid 1 120 .#}\n"
        expected: "0 0\n"
      - generate: "30 40\n{grid 30 40 .#}\n"
        expected: "55 58\n"
      - generate: "120 120\n{grid 120 120 ...##}\n"
        expected: "343 260\n"
      - generate: "120 120\n{grid 120 120 ..###}\n"
        expected: "1404 64\n"
    referenceCode: |
      #include <bits/stdc++.h>
      using namespace std;

      int n, m;
      string g[120];
      int dr[4] = {1, -1, 0, 0};
      int dc[4] = {0, 0, 1, -1};

      // Fills one body of water. Returns its
      // size, or 0 if it is part of the sea.
      int fillWater(int row, int col) {
        queue<int> q;
        q.push(row * m + col);
        g[row][col] = '#';
        int cells = 0;
        bool isSea = false;
        while (!q.empty()) {
          int at = q.front();
          q.pop();
          cells++;
          for (int d = 0; d < 4; d++) {
            int r = at / m + dr[d];
            int c = at % m + dc[d];
            if (r < 0 || r >= n ||
                c < 0 || c >= m) {
              isSea = true;
            } else if (g[r][c] == '.') {
              g[r][c] = '#';
              q.push(r * m + c);
            }
          }
        }
        return isSea ? 0 : cells;
      }

      int main() {
        cin >> n >> m;
        for (int r = 0; r < n; r++)
          cin >> g[r];
        int ponds = 0, best = 0;
        for (int r = 0; r < n; r++)
          for (int c = 0; c < m; c++) {
            if (g[r][c] != '.') continue;
            int cells = fillWater(r, c);
            if (cells > 0) ponds++;
            best = max(best, cells);
          }
        cout << ponds << " " << best << endl;
      }
    wrongCode: |
      #include <bits/stdc++.h>
      using namespace std;

      int n, m;
      string g[120];
      int dr[4] = {1, -1, 0, 0};
      int dc[4] = {0, 0, 1, -1};

      int fillWater(int row, int col) {
        queue<int> q;
        q.push(row * m + col);
        g[row][col] = '#';
        int cells = 0;
        while (!q.empty()) {
          int at = q.front();
          q.pop();
          cells++;
          for (int d = 0; d < 4; d++) {
            int r = at / m + dr[d];
            int c = at % m + dc[d];
            if (r < 0 || r >= n ||
                c < 0 || c >= m) {
              return 0;
            } else if (g[r][c] == '.') {
              g[r][c] = '#';
              q.push(r * m + c);
            }
          }
        }
        return cells;
      }

      int main() {
        cin >> n >> m;
        for (int r = 0; r < n; r++)
          cin >> g[r];
        int ponds = 0, best = 0;
        for (int r = 0; r < n; r++)
          for (int c = 0; c < m; c++) {
            if (g[r][c] != '.') continue;
            int cells = fillWater(r, c);
            if (cells > 0) ponds++;
            best = max(best, cells);
          }
        cout << ponds << " " << best << endl;
      }
    explanation: |-
      Flood fill each body of water, counting its cells and noting whether it reaches the edge. Always finish the fill, even after finding the edge. If you stop early, the unfilled part of the sea is later mistaken for a pond. Each cell is filled once, so the time is O(n × m).
    tags: [bfs, two-dimensional-arrays]

  - id: p2
    type: program
    title: The marble run
    stem: |-
      A marble run is a grid with n rows and m columns. Each cell has a score, which may be negative. A marble starts in the top-left cell and rolls to the bottom-right cell, moving one cell right or one cell down at a time. It collects the score of every cell it visits, including the first and last.

      The marble may set off in either direction, but after that it may change direction at most k times. What is the highest total score?
    inputFormat: |-
      The first line has n, m and k. Each of the next n lines has m scores.
    outputFormat: |-
      One integer: the highest total score.
    constraints: |-
      2 ≤ n, m ≤ 40, 1 ≤ k ≤ 20, and each score is from −1000 to 1000
    samples:
      - input: "3 3 1\n1 2 0\n0 9 0\n3 1 1\n"
        expected: "6\n"
      - input: "3 3 2\n1 2 0\n0 9 0\n3 1 1\n"
        expected: "14\n"
    tests:
      - input: "2 2 1\n-1 -2\n-3 -4\n"
        expected: "-7\n"
      - input: "2 2 20\n0 5\n6 0\n"
        expected: "6\n"
      - input: "3 3 2\n5 5 0\n0 5 5\n0 0 5\n"
        expected: "20\n"
      - input: "3 3 3\n5 5 0\n0 5 5\n0 0 5\n"
        expected: "25\n"
      - generate: "2 40 2\n{matrix 2 40 -50 50}\n"
        expected: "252\n"
      - generate: "40 2 1\n{matrix 40 2 -50 50}\n"
        expected: "158\n"
      - generate: "12 12 4\n{matrix 12 12 -1000 -1}\n"
        expected: "-7238\n"
      - generate: "25 30 7\n{matrix 25 30 -1000 1000}\n"
        expected: "18346\n"
      - generate: "40 40 20\n{matrix 40 40 -1000 1000}\n"
        expected: "34215\n"
    referenceCode: |
      #include <bits/stdc++.h>
      using namespace std;

      const int NONE = -100000000;
      // Best score at a cell with at most t
      // turns, when facing right or down.
      int east[41][41][21], south[41][41][21];

      int main() {
        int n, m, k;
        cin >> n >> m >> k;
        for (int r = 0; r < n; r++)
          for (int c = 0; c < m; c++) {
            int score;
            cin >> score;
            for (int t = 0; t <= k; t++) {
              int e = NONE, s = NONE;
              if (r == 0 && c == 0) e = s = 0;
              // Arrive without turning.
              if (c > 0) e = east[r][c-1][t];
              if (r > 0) s = south[r-1][c][t];
              e += score;
              s += score;
              // Or turn in this cell.
              if (t > 0) {
                e = max(e, south[r][c][t-1]);
                s = max(s, east[r][c][t-1]);
              }
              east[r][c][t] = e;
              south[r][c][t] = s;
            }
          }
        cout << max(east[n-1][m-1][k],
                    south[n-1][m-1][k]);
        cout << endl;
      }
    wrongCode: |
      #include <bits/stdc++.h>
      using namespace std;

      const int NONE = 0;
      int east[41][41][21], south[41][41][21];

      int main() {
        int n, m, k;
        cin >> n >> m >> k;
        for (int r = 0; r < n; r++)
          for (int c = 0; c < m; c++) {
            int score;
            cin >> score;
            for (int t = 0; t <= k; t++) {
              int e = NONE, s = NONE;
              if (r == 0 && c == 0) e = s = 0;
              if (c > 0) e = east[r][c-1][t];
              if (r > 0) s = south[r-1][c][t];
              e += score;
              s += score;
              if (t > 0) {
                e = max(e, south[r][c][t-1]);
                s = max(s, east[r][c][t-1]);
              }
              east[r][c][t] = e;
              south[r][c][t] = s;
            }
          }
        cout << max(east[n-1][m-1][k],
                    south[n-1][m-1][k]);
        cout << endl;
      }
    explanation: |-
      The cell alone is not enough for a state: we also need the direction and the number of turns allowed so far. The marble faces right in a cell either because it rolled in from the left, or because it was facing down there and used a turn. Impossible states need a very low score, not 0, or the marble could start in the middle of an edge. There are about 2 × n × m × k states.
    tags: [dynamic-programming]
