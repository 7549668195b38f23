level: 7
title: Sample paper C
kind: sample
premium: true
items:
  - id: c1
    type: choice
    stem: |-
      Which expression gives the logarithm of a positive `x` to base 5?
    options:
      - 'log(x) / log(5)'
      - 'log(5) / log(x)'
      - 'log(x) - log(5)'
      - 'log(x / 5)'
    optionFormat: code
    answer: A
    explanation: |-
      If x = 5ᵏ, then log x = k × log 5, so dividing gives k. Subtracting the logarithms gives the logarithm of x / 5 instead.
    tags: [advanced-maths]

  - id: c2
    type: choice
    stem: |-
      You want to draw this graph without lifting your pen, going along every edge exactly once. Where can you start?
    images:
      - id: paper-7c-one-stroke
        description: |-
          An undirected graph with vertices A, B, C, D, E. Edges: A to B, A to C, B to C, B to D, C to E, D to E, B to E.
    options:
      - 'Only at B'
      - 'At any vertex'
      - 'Only at C or E'
      - 'Only at A or D'
    answer: C
    explanation: |-
      Passing through a vertex uses two edges, so a vertex of odd degree must be the start or the end. C and E have degree 3. B has the most edges, but its degree, 4, is even.
    tags: [graph-properties, graphs]

  - id: c3
    type: choice
    stem: |-
      This table uses h(x) = x mod 7 and tries the next cell when one is taken. Nothing has been deleted. In which order could the keys have been inserted?
    images:
      - id: paper-7c-probing
        description: |-
          A hash table with cells 0 to 6. Cell 2 holds 16, cell 3 holds 9, cell 4 holds 3 and cell 5 holds 12. The other cells are empty.
    options:
      - '3, 12, 16, 9'
      - '9, 16, 3, 12'
      - '16, 3, 9, 12'
      - '12, 16, 9, 3'
    answer: D
    explanation: |-
      9 belongs in cell 2, so 16 was there first. 3 belongs in cell 3, so 9 was there first. 12 is in its own cell, so it could have come at any time, even though it is furthest right.
    tags: [hash-tables]

  - id: c4
    type: choice
    stem: |-
      What does this code print?
    code: |
      int g[3][4] = {{1, 1, 1, 0},
                     {1, 1, 1, 1},
                     {0, 1, 1, 1}};
      int total = 0;
      for (int i = 0; i < 3; i++)
        for (int j = 0; j < 4; j++) {
          if (i && j && g[i][j])
            g[i][j] += min(g[i - 1][j - 1],
              min(g[i - 1][j], g[i][j - 1]));
          total += g[i][j];
        }
      cout << total;
    options:
      - '16'
      - '15'
      - '10'
      - '14'
    optionFormat: code
    answer: D
    check: output
    explanation: |-
      Each cell becomes the side of the largest square of 1s with its bottom-right corner there. Four cells become 2 and none becomes 3. So the total counts the 10 single cells and also 4 larger squares.
    tags: [dynamic-programming, two-dimensional-arrays]

  - id: c5
    type: choice
    stem: |-
      A depth-first search starts at P and may choose the outgoing edges in any order. Which order of first visits is **impossible**?
    images:
      - id: paper-7c-impossible-order
        description: |-
          A directed graph with vertices P, Q, R, S, T. Edges: P to Q, P to R, Q to S, R to T, Q to T.
    options:
      - 'P Q S R T'
      - 'P R T Q S'
      - 'P Q S T R'
      - 'P Q T S R'
    answer: A
    explanation: |-
      After S the search returns to Q, which still has the unvisited neighbour T. It must go there before it returns to P and tries R.
    tags: [graphs, dfs]

  - id: c6
    type: choice
    stem: |-
      `dp[i]` is the length of the longest increasing subsequence that ends exactly at index i, for i from 0 to n − 1. How long is the longest one in the whole array?
    options:
      - 'The number of values in `dp` above 1'
      - 'The largest value in `dp`'
      - 'The sum of all the values in `dp`'
      - 'The value of `dp[n - 1]`'
    answer: B
    explanation: |-
      The best subsequence may end anywhere. For 2, 3, 4, 1, the last entry of `dp` is only 1, but the answer is 3.
    tags: [subsequences]

  - id: c7
    type: choice
    stem: |-
      The code should print the fewest edges from vertex 0 to each vertex. What goes in the gap?
    code: |
      vector<int> adj[5] = {
        {1, 2}, {3}, {3, 4}, {4}, {}};
      int dist[5] = {0, -1, -1, -1, -1};
      queue<int> q;
      q.push(0);
      while (!q.empty()) {
        int u = q.front();
        q.pop();
        for (int v : adj[u])
          if (____) {
            dist[v] = dist[u] + 1;
            q.push(v);
          }
      }
      for (int d : dist) cout << d;
    options:
      - 'dist[v] <= dist[u]'
      - 'dist[v] == -1'
      - 'dist[v] > dist[u]'
      - 'dist[u] != -1'
    optionFormat: code
    answer: B
    check: fill
    prints: '01122'
    explanation: |-
      The first visit to a vertex is by a shortest route, so only unvisited vertices may be changed. Testing `dist[u]` is always true, and lets a longer route overwrite the distance of vertex 4.
    tags: [graphs, bfs]

  - id: c8
    type: choice
    stem: |-
      Cards worth 3, 9, 4 and 2 lie in a row. Two players take turns to remove a card from either end. Both play as well as possible to get the largest total. What total does the first player get?
    options:
      - '11'
      - '13'
      - '7'
      - '12'
    answer: A
    explanation: |-
      Take the 2. Whichever end the other player takes, the 9 is then free, making 11. Grabbing the larger end, 3, hands over the 9 and ends with only 7.
    tags: [interval-dp]

  - id: c9
    type: choice
    stem: |-
      Angles are in radians, and π is about 3.14. Which of these values is negative?
    options:
      - '`log(2.0)`'
      - '`cos(2.0)`'
      - '`exp(-2.0)`'
      - '`sin(2.0)`'
    answer: B
    explanation: |-
      2 radians is between a quarter turn and a half turn, where the cosine is negative and the sine is positive. `exp(-2.0)` is 1 / e², which is small but positive.
    tags: [advanced-maths]

  - id: c10
    type: choice
    stem: |-
      An undirected graph has 14 vertices, 10 edges and no cycles. How many connected components does it have?
    options:
      - '5'
      - '3'
      - '4'
      - '1'
    answer: C
    explanation: |-
      Start with 14 separate vertices. With no cycles, every edge joins two components into one, leaving 14 − 10 = 4. One component would need 13 edges.
    tags: [graph-properties, graphs, trees]

  - id: c11
    type: choice
    stem: |-
      What does this code print?
    code: |
      int getHash(string s) {
        int h = 0;
        for (char c : s)
          h = (h * 3 + c - 'a' + 1) % 11;
        return h;
      }
      int main() {
        cout << getHash("bad") << " ";
        cout << getHash("dab");
      }
    options:
      - '25 41'
      - '7 7'
      - '8 3'
      - '3 8'
    optionFormat: code
    answer: D
    check: output
    explanation: |-
      For `bad`, h becomes 2, 7 and 25 mod 11 = 3. For `dab`, it becomes 4, 2 and 8. Just adding the letters would give 7 for both, but multiplying by 3 makes their order matter.
    tags: [hash-tables, strings]

  - id: c12
    type: choice
    stem: |-
      Two strings have lengths 12 and 9, and their longest common subsequence has length 5. What is the fewest letters you must delete, from both strings together, to make them equal?
    options:
      - '7'
      - '16'
      - '11'
      - '3'
    answer: C
    explanation: |-
      What remains must be a common subsequence, so delete 12 − 5 letters from one and 9 − 5 from the other. The answer 16 forgets that the 5 letters are kept in both strings.
    tags: [subsequences]

  - id: c13
    type: choice
    stem: |-
      Water starts in both cells marked W. Every minute it spreads from each wet cell to the cells that share a side with it, except crossed ones. After how many minutes are all the open cells wet?
    images:
      - id: paper-7c-flood
        description: |-
          A grid of 3 rows and 6 columns. Water starts at the top left and the bottom right. The crossed cells are rows 1 and 2 of column 3, and rows 2 and 3 of column 5.
    options:
      - '4'
      - '5'
      - '11'
      - '6'
    answer: B
    explanation: |-
      Put both sources into one breadth-first search. The last cells to get wet are the bottom two in the fourth column, each 5 steps from its nearest source. The top-left source alone would take 11 minutes.
    tags: [bfs]

  - id: c14
    type: choice
    stem: |-
      A bag has a weight limit W and also a volume limit V. Each of n items may be packed once, and we want the greatest value. What is the running time of the usual DP?
    options:
      - 'O(n × W × V)'
      - 'O(n × (W + V))'
      - 'O(n² × W)'
      - 'O(W × V)'
    answer: A
    explanation: |-
      The state must record both the weight and the volume, and each item updates every state. Two separate knapsacks would take O(n × (W + V)), but they might choose different items.
    tags: [dp-patterns, knapsack, dynamic-programming]

  - id: c15
    type: choice
    stem: |-
      A directed graph is stored as adjacency lists of outgoing edges, and nothing else. Which question may need all the lists to be read?
    options:
      - 'Is there an edge from u to v?'
      - 'Does v have an edge to itself?'
      - 'How many edges enter vertex v?'
      - 'How many edges leave vertex v?'
    answer: C
    explanation: |-
      An edge into v could be in any vertex's list. Looking for an edge from u to v needs only the list of u.
    tags: [graphs]

  - id: t1
    type: truefalse
    stem: |-
      For all positive a and b, log(a + b) = log(a) + log(b).
    answer: false
    explanation: |-
      The sum of the logarithms is log(a × b). With a = b = 1, the right side is 0 but the left side is log 2.
    tags: [advanced-maths]

  - id: t2
    type: truefalse
    stem: |-
      The adjacency matrix of an undirected graph is symmetric: `g[u][v]` always equals `g[v][u]`.
    answer: true
    explanation: |-
      An undirected edge can be followed both ways, so it is stored in both cells. In a directed graph the two cells may differ.
    tags: [graphs]

  - id: t3
    type: truefalse
    stem: |-
      If a hash table has more cells than keys, no collision can happen.
    answer: false
    explanation: |-
      Spare cells make collisions less likely, not impossible. With 100 cells and h(x) = x mod 100, the two keys 7 and 107 already collide.
    tags: [hash-tables]

  - id: t4
    type: truefalse
    stem: |-
      This code prints 10.
    code: |
      int dp[4] = {1, 1, 1, 1};
      for (int i = 1; i < 3; i++)
        for (int j = 1; j < 4; j++)
          dp[j] += dp[j - 1];
      cout << dp[3];
    answer: true
    prints: '10'
    explanation: |-
      The row becomes 1, 2, 3, 4 and then 1, 3, 6, 10. Each step uses the new value on its left. It counts the right-and-down routes across a 3 by 4 grid.
    tags: [dynamic-programming]

  - id: t5
    type: truefalse
    stem: |-
      In a directed graph, if a depth-first search meets a vertex that it has visited before, the graph must have a cycle.
    answer: false
    explanation: |-
      With edges A → B, B → C and A → C, it meets C twice, but there is no cycle. A cycle needs an edge back to a vertex whose search is still unfinished.
    tags: [directed-graphs, dfs, graphs]

  - id: t6
    type: truefalse
    stem: |-
      The longest common subsequence of two strings is at least as long as their longest common substring.
    answer: true
    explanation: |-
      A substring is a subsequence that happens to have no gaps. Allowing gaps can only add more choices.
    tags: [subsequences]

  - id: t7
    type: truefalse
    stem: |-
      When only neighbouring piles may be joined, at a cost of their total size, always joining the cheapest neighbouring pair gives the least total cost.
    answer: false
    explanation: |-
      For 3, 2, 2, 3 that rule costs 4 + 7 + 10 = 21. Joining the two outer pairs first costs 5 + 5 + 10 = 20. That is why this problem needs interval DP.
    tags: [interval-dp, greedy]

  - id: t8
    type: truefalse
    stem: |-
      This code prints 6, the number of digits in 7⁷ = 823543.
    code: |
      double x = 7 * log10(7.0);
      cout << (int)x + 1;
    answer: true
    prints: '6'
    explanation: |-
      x is log₁₀(7⁷), about 5.9. A number from 10⁵ to just below 10⁶ has 6 digits, so the rule is to round down and add 1.
    tags: [advanced-maths]

  - id: t9
    type: truefalse
    stem: |-
      After a breadth-first search of a connected undirected graph, the two ends of any edge have distances from the start that differ by at most 1.
    answer: true
    explanation: |-
      The further end can always be reached through the nearer one in a single extra step. The distances may also be equal, as in a triangle.
    tags: [bfs, graphs]

  - id: t10
    type: truefalse
    stem: |-
      A recursive flood fill does not need to mark the cells it has visited, as long as it never leaves the grid.
    answer: false
    explanation: |-
      Two neighbouring cells would call each other for ever, until the call stack overflows. Recolouring a cell is one way of marking it.
    tags: [dfs]

  - id: p1
    type: program
    title: The chocolate bar
    stem: |-
      A long chocolate bar is made of n squares in a row. Square i contains aᵢ nuts. You must snap it into single squares, by snapping one piece into two at a time.

      A snap is harder when the two parts are uneven. Its effort is the difference between the numbers of nuts in the two parts that it makes. For example, parts with 3 nuts and 8 nuts need an effort of 5. What is the least total effort?
    inputFormat: |-
      The first line has n. The second line has the n numbers aᵢ.
    outputFormat: |-
      One integer: the least total effort.
    constraints: |-
      1 ≤ n ≤ 100, 0 ≤ aᵢ ≤ 10000
    samples:
      - input: "3\n1 2 4\n"
        expected: "2\n"
      - input: "4\n5 1 1 5\n"
        expected: "5\n"
    tests:
      - input: "1\n7\n"
        expected: "0\n"
      - input: "2\n0 10000\n"
        expected: "10000\n"
      - input: "4\n3 3 3 3\n"
        expected: "0\n"
      - input: "5\n0 0 0 0 0\n"
        expected: "0\n"
      - input: "6\n1 1 2 4 8 16\n"
        expected: "0\n"
      - input: "7\n9 1 8 2 7 3 6\n"
        expected: "15\n"
      - generate: "12\n{ints 12 0 20}\n"
        expected: "78\n"
      - generate: "19\n{ints 19 0 10000}\n"
        expected: "39778\n"
      - generate: "20\n{ints 20 1 99}\n"
        expected: "593\n"
      - generate: "100\n{ints 100 0 10000}\n"
        expected: "247005\n"
    referenceCode: |
      #include <bits/stdc++.h>
      using namespace std;

      // sum[i]: nuts in the first i squares.
      // dp[l][r]: effort for squares l..r.
      int sum[101], dp[101][101];

      int main() {
        int n;
        cin >> n;
        for (int i = 1; i <= n; i++) {
          cin >> sum[i];
          sum[i] += sum[i - 1];
        }
        for (int len = 2; len <= n; len++)
          for (int r = len; r <= n; r++) {
            int l = r - len + 1;
            int best = 1000000000;
            // Snap just after square k.
            for (int k = l; k < r; k++) {
              int a = sum[k] - sum[l - 1];
              int b = sum[r] - sum[k];
              best = min(best, abs(a - b) +
                dp[l][k] + dp[k + 1][r]);
            }
            dp[l][r] = best;
          }
        cout << dp[1][n] << endl;
      }
    wrongCode: |
      #include <bits/stdc++.h>
      using namespace std;

      int sum[101];

      int getGap(int l, int k, int r) {
        int a = sum[k] - sum[l - 1];
        return abs(sum[r] - sum[k] - a);
      }

      int snap(int l, int r) {
        if (l == r) return 0;
        int k = l;
        for (int i = l; i < r; i++)
          if (getGap(l, i, r) < getGap(l, k, r))
            k = i;
        return getGap(l, k, r) +
          snap(l, k) + snap(k + 1, r);
      }

      int main() {
        int n;
        cin >> n;
        for (int i = 1; i <= n; i++) {
          cin >> sum[i];
          sum[i] += sum[i - 1];
        }
        cout << snap(1, n) << endl;
      }
    explanation: |-
      Every piece is an interval of the bar. For each interval, try every first snap and add the best efforts for its two parts, working from short intervals to long ones. Prefix sums give the nuts in a part at once, so the time is O(n³). Always making the most even snap is not enough, because it may leave parts that snap badly.
    tags: [interval-dp]

  - id: p2
    type: program
    title: The lift's diary
    stem: |-
      A lift in a very tall building keeps a diary of its n trips. Trip i moves it aᵢ floors: up if aᵢ is positive, and down if it is negative.

      A **stretch** is one or more trips that follow each other in the diary. How many stretches leave the lift exactly k floors higher than it was when the stretch began? If k is negative, that means lower.
    inputFormat: |-
      The first line has n and k. The second line has the n numbers aᵢ.
    outputFormat: |-
      One integer: the number of stretches.
    constraints: |-
      1 ≤ n ≤ 16000, −10⁹ ≤ k, aᵢ ≤ 10⁹
    samples:
      - input: "5 3\n1 2 -2 2 3\n"
        expected: "4\n"
      - input: "3 0\n4 -4 4\n"
        expected: "2\n"
    tests:
      - input: "1 5\n5\n"
        expected: "1\n"
      - input: "1 0\n5\n"
        expected: "0\n"
      - input: "4 0\n0 0 0 0\n"
        expected: "10\n"
      - input: "5 -2\n-1 -1 -1 -1 -1\n"
        expected: "4\n"
      - input: "6 1000000000\n1000000000 1000000000 1000000000 1000000000 -1000000000 1000000000\n"
        expected: "7\n"
      - input: "5 0\n1000000000 1000000000 1000000000 1000000000 294967296\n"
        expected: "0\n"
      - generate: "200 0\n{ints 200 -1 1}\n"
        expected: "1582\n"
      - generate: "3000 -40\n{ints 3000 -99 99}\n"
        expected: "1045\n"
      - generate: "16000 7\n{ints 16000 -9 9}\n"
        expected: "295908\n"
    referenceCode: |
      #include <bits/stdc++.h>
      using namespace std;

      int main() {
        int n;
        long long k;
        cin >> n >> k;
        // How often the lift has been at
        // each height, starting from 0.
        unordered_map<long long, int> visits;
        visits[0] = 1;
        long long height = 0, total = 0;
        while (n--) {
          int a;
          cin >> a;
          height += a;
          // Count stretches that end here.
          total += visits[height - k];
          visits[height]++;
        }
        cout << total << endl;
      }
    wrongCode: |
      #include <bits/stdc++.h>
      using namespace std;

      int main() {
        int n;
        long long k;
        cin >> n >> k;
        unordered_map<long long, int> visits;
        long long height = 0, total = 0;
        while (n--) {
          int a;
          cin >> a;
          height += a;
          total += visits[height - k];
          visits[height]++;
        }
        cout << total << endl;
      }
    slowCode: |
      #include <bits/stdc++.h>
      using namespace std;

      int a[16000];

      int main() {
        int n, k, total = 0;
        cin >> n >> k;
        for (int i = 0; i < n; i++) {
          cin >> a[i];
          long long sum = 0;
          for (int j = i; j >= 0; j--) {
            sum += a[j];
            if (sum == k) total++;
          }
        }
        cout << total << endl;
      }
    explanation: |-
      Track the lift's height, which is a prefix sum. A stretch that ends now works if it began when the height was k lower, so keep a hash table of how often each height has occurred. Record the starting height 0 first, and look up before recording the new height. Trying every stretch takes over 10⁸ steps.
    tags: [hash-tables, prefix-sums]
