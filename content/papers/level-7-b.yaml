level: 7
title: Sample paper B
kind: sample
premium: true
items:
  - id: c1
    type: choice
    stem: |-
      This ramp is `d` metres long and rises at an angle of `t` radians. Which expression gives its height h?
    images:
      - id: paper-7b-ramp
        description: |-
          A right-angled triangle. The sloping longest side is d, the angle between it and the ground is t, and the upright side opposite that angle is h.
    options:
      - 'd * cos(t)'
      - 'd * tan(t)'
      - 'd / sin(t)'
      - 'd * sin(t)'
    optionFormat: code
    answer: D
    explanation: |-
      The sine is the opposite side divided by the longest side, so h = d × sin t. The cosine would give the distance along the ground.
    tags: [advanced-maths]

  - id: c2
    type: choice
    stem: |-
      A breadth-first search starts at vertex 1 and may take the neighbours of a vertex in any order. Which order of visits is possible?
    images:
      - id: paper-7b-breadth-first
        description: |-
          An undirected graph with vertices 1, 2, 3, 4, 5, 6. Edges: 1 to 2, 1 to 3, 2 to 4, 2 to 5, 3 to 5, 3 to 6.
    options:
      - '1 3 2 4 5 6'
      - '1 2 3 6 5 4'
      - '1 2 4 5 3 6'
      - '1 3 2 6 5 4'
    answer: D
    explanation: |-
      If 3 enters the queue before 2, then its neighbours 5 and 6 come before 4. Going level by level is not enough: 1 3 2 4 5 6 breaks the order of the queue.
    tags: [graphs, bfs]

  - id: c3
    type: choice
    stem: |-
      What is the largest number of edges in an undirected graph with 8 vertices that is **not** connected? There are no loops or repeated edges.
    options:
      - '12'
      - '27'
      - '6'
      - '21'
    answer: D
    explanation: |-
      Leave one vertex alone and join all the pairs of the other seven: 7 × 6 / 2 = 21. Removing just one of the 28 possible edges leaves the graph connected.
    tags: [graph-properties, graphs]

  - id: c4
    type: choice
    stem: |-
      All the keys for a hash table are multiples of 10, from 10 to 1000. Which hash function spreads them over the most cells?
    options:
      - 'x mod 25'
      - 'x mod 100'
      - 'x mod 20'
      - 'x mod 13'
    answer: D
    explanation: |-
      13 shares no factor with 10, so all 13 remainders appear. The modulus 100 gives a bigger table, but only its ten cells 0, 10, …, 90 are ever used.
    tags: [hash-tables]

  - id: c5
    type: choice
    stem: |-
      What does this code print?
    code: |
      int a[7] = {6, 2, 8, 3, 9, 4, 1};
      vector<int> t;
      for (int x : a) {
        auto p = lower_bound(
          t.begin(), t.end(), x);
        if (p == t.end()) t.push_back(x);
        else *p = x;
      }
      for (int x : t) cout << x;
    options:
      - '134'
      - '234'
      - '1234'
      - '689'
    optionFormat: code
    answer: A
    check: output
    explanation: |-
      `t[i]` is the smallest ending of an increasing subsequence of length i + 1. The final 1 replaces the 2. So the size of `t` is right, but `t` need not be a real subsequence such as 234.
    tags: [dp-patterns, subsequences, binary-search]

  - id: c6
    type: choice
    stem: |-
      The code should print the length of the longest subsequence of `s` that is a palindrome. What goes in the gap?
    code: |
      string s = "BANANAS";
      int dp[7][7] = {};
      for (int i = 6; i >= 0; i--) {
        dp[i][i] = 1;
        for (int j = i + 1; j < 7; j++)
          if (s[i] == s[j]) dp[i][j] = ____;
          else
            dp[i][j] = max(dp[i + 1][j],
                           dp[i][j - 1]);
      }
      cout << dp[0][6];
    options:
      - 'dp[i + 1][j] + 1'
      - 'dp[i + 1][j - 1] + 1'
      - 'dp[i + 1][j - 1] + 2'
      - 'dp[i + 1][j - 1] * 2'
    optionFormat: code
    answer: C
    check: fill
    prints: '5'
    explanation: |-
      Equal end letters wrap around the best palindrome between them and add two letters. Adding only 1 is the rule for a common subsequence, where a matching pair counts once.
    tags: [interval-dp, dynamic-programming]

  - id: c7
    type: choice
    stem: |-
      A strongly connected component is a largest possible group of vertices that can all reach each other. How many does this graph have?
    images:
      - id: paper-7b-components
        description: |-
          A directed graph with vertices A, B, C, D, E, F. Edges: A to B, B to C, C to A, B to D, C to E, D to E, E to F, D to F.
    options:
      - '3'
      - '4'
      - '2'
      - '1'
    answer: B
    explanation: |-
      A, B and C form a cycle, so they are one component. D, E and F look like another triangle, but their arrows do not go round, so each is a component by itself.
    tags: [directed-graphs, graphs]

  - id: c8
    type: choice
    stem: |-
      What is the length of the longest common subsequence of STREAM and MASTER?
    options:
      - '3'
      - '6'
      - '2'
      - '4'
    answer: A
    explanation: |-
      STR and STE both work, and nothing longer does, because R and E come in opposite orders. The longest common part with no gaps is ST, but a subsequence may skip letters.
    tags: [subsequences]

  - id: c9
    type: choice
    stem: |-
      Cells that share a side or a corner count as joined. How many separate regions of crossed cells does a flood fill find?
    images:
      - id: paper-7b-regions
        description: |-
          A grid of 5 rows and 7 columns. The crossed cells are row 1 columns 1, 4, 5 and 7, row 2 columns 2 and 7, row 3 columns 3 and 5, row 4 columns 1 and 6, and row 5 columns 1, 2 and 4.
    options:
      - '5'
      - '7'
      - '6'
      - '9'
    answer: C
    explanation: |-
      There is a diagonal of three, two pairs touching the top, a diagonal pair, a corner of three and one single cell. Joining cells only by their sides would give 9.
    tags: [dfs, bfs]

  - id: c10
    type: choice
    stem: |-
      What does this code print?
    code: |
      int a[4][4] = {{3}, {7, 4}, {2, 4, 6},
                     {1, 5, 3, 9}};
      for (int i = 2; i >= 0; i--)
        for (int j = 0; j <= i; j++)
          a[i][j] += max(a[i + 1][j],
                         a[i + 1][j + 1]);
      cout << a[0][0];
    options:
      - '13'
      - '22'
      - '25'
      - '19'
    optionFormat: code
    answer: B
    check: output
    explanation: |-
      It finds the best path down the triangle, which is 3 + 4 + 6 + 9. Greedily stepping to the larger number goes 3, 7, 4, 5 and gets only 19.
    tags: [dynamic-programming]

  - id: c11
    type: choice
    stem: |-
      Which of these equals log₂(8 × x) for every positive x?
    options:
      - '3 × log₂x'
      - '8 × log₂x'
      - '3 + log₂x'
      - '8 + log₂x'
    answer: C
    explanation: |-
      The logarithm of a product is the sum of the logarithms, and log₂8 = 3. Multiplying the logarithm by 3 would give log₂(x³).
    tags: [advanced-maths]

  - id: c12
    type: choice
    stem: |-
      A hash table keeps a linked list in each of its 5 cells and uses h(x) = x mod 5. The keys 11, 24, 6, 31, 9 and 15 are each added to the end of their list. How many keys are compared when searching for 21?
    options:
      - '3'
      - '1'
      - '6'
      - '4'
    answer: A
    explanation: |-
      21 belongs in cell 1, whose list is 11, 6, 31. All three must be compared before we know that 21 is missing. The keys in other cells are never looked at.
    tags: [hash-tables]

  - id: c13
    type: choice
    stem: |-
      An interval DP on n items has a state for every interval, and it tries every split point inside each one. What are its time and memory?
    options:
      - 'O(n³) time and O(n²) memory'
      - 'O(n³) time and O(n³) memory'
      - 'O(n²) time and O(n²) memory'
      - 'O(n²) time and O(n) memory'
    answer: A
    explanation: |-
      There are about n² / 2 intervals to store, and each tries up to n splits. The splits cost time but no memory, because only the best result is kept.
    tags: [interval-dp, complexity]

  - id: c14
    type: choice
    stem: |-
      An undirected graph with 6 vertices and 7 edges is stored as an adjacency matrix of 0s and 1s. It has no loops or repeated edges. How many cells hold 0?
    options:
      - '8'
      - '29'
      - '22'
      - '16'
    answer: C
    explanation: |-
      Each edge sets two cells, one for each direction, so 14 of the 36 cells hold 1. Setting only one cell per edge, as in a directed graph, would leave 29.
    tags: [graphs]

  - id: c15
    type: choice
    stem: |-
      One edit inserts, deletes or replaces a single letter. What is the smallest number of edits that turns STONE into TONES?
    options:
      - '1'
      - '2'
      - '4'
      - '5'
    answer: B
    explanation: |-
      Delete the first S and insert an S at the end. Comparing position by position finds five differences, but an insertion or a deletion shifts all the later letters.
    tags: [dp-patterns, dynamic-programming]

  - id: t1
    type: truefalse
    stem: |-
      This code prints 180.
    code: |
      printf("%.0f", atan(1.0) * 720 /
                     acos(-1.0));
    answer: true
    prints: '180'
    explanation: |-
      `atan(1.0)` is π / 4, the angle whose tangent is 1, and `acos(-1.0)` is π. Both are in radians, so the result is 720 / 4.
    tags: [advanced-maths]

  - id: t2
    type: truefalse
    stem: |-
      There is an undirected graph with 5 vertices in which every vertex has degree 3.
    answer: false
    explanation: |-
      The degrees would add up to 15. Every edge adds 2 to that total, so it must be even.
    tags: [graph-properties, graphs]

  - id: t3
    type: truefalse
    stem: |-
      In a hash table that resolves collisions by trying the next cell, simply emptying a deleted key's cell can make other keys impossible to find.
    answer: true
    explanation: |-
      A search stops at the first empty cell, so it would miss keys that had been pushed past that cell. The cell must be marked as deleted instead.
    tags: [hash-tables]

  - id: t4
    type: truefalse
    stem: |-
      Depth-first search always finds a path with the fewest edges between two vertices.
    answer: false
    explanation: |-
      It follows one branch as far as it can, and may arrive by a long way round. Breadth-first search is the one that finds the fewest edges.
    tags: [dfs, graphs]

  - id: t5
    type: truefalse
    stem: |-
      For an array of different numbers, the longest increasing subsequence is as long as the longest common subsequence of the array and its sorted copy.
    answer: true
    explanation: |-
      A subsequence of the sorted copy is increasing, and every increasing subsequence of the array appears in that copy. With repeated numbers this would allow ties.
    tags: [subsequences]

  - id: t6
    type: truefalse
    stem: |-
      This program prints 2, the number of connected components of its graph.
    code: |
      vector<int> adj[6] = {
        {1}, {0, 2}, {1}, {4}, {3}, {}};
      bool seen[6];
      void explore(int u) {
        seen[u] = true;
        for (int v : adj[u])
          if (!seen[v]) explore(v);
      }
      int main() {
        int parts = 0;
        for (int u = 0; u < 6; u++)
          if (!seen[u]) {
            explore(u);
            parts++;
          }
        cout << parts;
      }
    answer: false
    prints: '3'
    explanation: |-
      Vertex 5 has no edges, but it is still a component. With the groups 0, 1, 2 and 3, 4 that makes 3.
    tags: [graphs, dfs]

  - id: t7
    type: truefalse
    stem: |-
      If each row of a DP table depends only on the row before it, the last row can be worked out while storing just two rows.
    answer: true
    explanation: |-
      Older rows are never read again, so the two rows can take turns. This saves memory, although the running time stays the same.
    tags: [dp-patterns, dynamic-programming]

  - id: t8
    type: truefalse
    stem: |-
      `exp(x)` returns 10 raised to the power x.
    answer: false
    explanation: |-
      It returns eˣ, where e is about 2.718. For a power of ten, use `pow(10, x)`.
    tags: [advanced-maths]

  - id: t9
    type: truefalse
    stem: |-
      A directed graph with at least one vertex and no cycles must have a vertex with no incoming edges.
    answer: true
    explanation: |-
      If every vertex had an incoming edge, you could walk backwards for ever. You would have to repeat a vertex, and that makes a cycle.
    tags: [directed-graphs, graphs]

  - id: t10
    type: truefalse
    stem: |-
      A hash table keeps its keys in increasing order, so its smallest key can be found in O(1) time.
    answer: false
    explanation: |-
      A hash function scatters keys without regard to their order. Finding the smallest means looking at them all.
    tags: [hash-tables]

  - id: p1
    type: program
    title: Two teams for sports day
    stem: |-
      A class has n pupils, numbered 1 to n. There are m pairs of rivals. The teacher wants to put every pupil in the red team or the blue team, so that no two rivals are in the same team. A team may be empty.

      Each pupil has asked for one of the two colours, and is disappointed if they get the other. What is the smallest possible number of disappointed pupils?
    inputFormat: |-
      The first line has n and m. The second has n letters, `R` or `B`, with no spaces: the colour that each pupil asked for. Each of the next m lines has two different pupils, u and v, who are rivals. A pair may be listed more than once.
    outputFormat: |-
      The smallest number of disappointed pupils, or -1 if the teams cannot be made.
    constraints: |-
      1 ≤ n ≤ 5000, 0 ≤ m ≤ 5000
    samples:
      - input: "6 3\nRRRRBB\n1 2\n1 3\n4 5\n"
        expected: "1\n"
      - input: "3 3\nRBR\n1 2\n2 3\n3 1\n"
        expected: "-1\n"
    tests:
      - input: "1 0\nB\n"
        expected: "0\n"
      - generate: "5000 0\n{word 5000 RB}\n"
        expected: "0\n"
      - input: "2 2\nRR\n1 2\n2 1\n"
        expected: "1\n"
      - input: "4 4\nRBRB\n1 2\n2 3\n3 4\n4 1\n"
        expected: "0\n"
      - input: "8 6\nBBBBRRRB\n1 2\n1 3\n1 4\n5 8\n6 8\n7 8\n"
        expected: "1\n"
      - input: "7 6\nRBRBRBR\n1 2\n3 4\n4 5\n5 6\n6 7\n7 3\n"
        expected: "-1\n"
      - generate: "300 200\n{word 300 RB}\n{rows 200 1..140 141..300}\n"
        expected: "86\n"
      - generate: "500 900\n{word 500 RB}\n{graph 500 900}\n"
        expected: "-1\n"
      - generate: "3000 2999\n{word 3000 RB}\n{tree 3000}\n"
        expected: "1459\n"
      - generate: "5000 3000\n{word 5000 RB}\n{rows 3000 1..2500 2501..5000}\n"
        expected: "1371\n"
    referenceCode: |
      #include <bits/stdc++.h>
      using namespace std;

      vector<int> rivals[5001];
      // side is 1 or 2, or 0 if not chosen.
      int side[5001];

      int main() {
        int n, m;
        string wish;
        cin >> n >> m >> wish;
        while (m--) {
          int u, v;
          cin >> u >> v;
          rivals[u].push_back(v);
          rivals[v].push_back(u);
        }
        int sad = 0;
        for (int s = 1; s <= n; s++) {
          if (side[s] != 0) continue;
          // Colour one connected group.
          // Count who is pleased and who is
          // not, if side 1 wears red.
          int pleased = 0, upset = 0;
          queue<int> q;
          side[s] = 1;
          q.push(s);
          while (!q.empty()) {
            int u = q.front();
            q.pop();
            char team = side[u] == 1 ? 'R' : 'B';
            if (wish[u - 1] == team) pleased++;
            else upset++;
            for (int v : rivals[u]) {
              if (side[v] == side[u]) {
                cout << -1 << endl;
                return 0;
              }
              if (side[v] != 0) continue;
              side[v] = 3 - side[u];
              q.push(v);
            }
          }
          // Swapping colours swaps the counts.
          sad += min(pleased, upset);
        }
        cout << sad << endl;
      }
    wrongCode: |
      #include <bits/stdc++.h>
      using namespace std;

      vector<int> rivals[5001];
      int side[5001];

      int main() {
        int n, m;
        string wish;
        cin >> n >> m >> wish;
        while (m--) {
          int u, v;
          cin >> u >> v;
          rivals[u].push_back(v);
          rivals[v].push_back(u);
        }
        int sad = 0;
        for (int s = 1; s <= n; s++) {
          if (side[s] != 0) continue;
          int pleased = 0, upset = 0;
          queue<int> q;
          side[s] = 1;
          q.push(s);
          while (!q.empty()) {
            int u = q.front();
            q.pop();
            char team = side[u] == 1 ? 'R' : 'B';
            if (wish[u - 1] == team) pleased++;
            else upset++;
            for (int v : rivals[u]) {
              if (side[v] == side[u]) {
                cout << -1 << endl;
                return 0;
              }
              if (side[v] != 0) continue;
              side[v] = 3 - side[u];
              q.push(v);
            }
          }
          if (wish[s - 1] == 'R') sad += upset;
          else sad += pleased;
        }
        cout << sad << endl;
      }
    explanation: |-
      Pupils are vertices and rivalries are edges. Placing one pupil decides everybody in the same connected group, so search each group and give neighbours opposite sides. Two rivals on the same side make the task impossible. Each group can swap its colours by itself, so count the disappointed pupils both ways and keep the smaller number. Granting the first pupil's wish is not always best.
    tags: [graph-properties, graphs, bfs]

  - id: p2
    type: program
    title: The xylophone tune
    stem: |-
      A tune has n notes, and note i has pitch hᵢ. You may cross out any notes, and you play the rest in the same order on a xylophone.

      Your hand likes to move up: each note must be strictly higher than the one played before it. But **once** during the tune you may lift your hand and go to any pitch at all. What is the largest number of notes that you can play?
    inputFormat: |-
      The first line has n. The second line has the n pitches hᵢ.
    outputFormat: |-
      One integer: the largest number of notes.
    constraints: |-
      1 ≤ n ≤ 12000, 1 ≤ hᵢ ≤ 9999
    samples:
      - input: "7\n2 5 3 4 8 6 7\n"
        expected: "6\n"
      - input: "4\n9 7 5 3\n"
        expected: "2\n"
    tests:
      - input: "1\n5\n"
        expected: "1\n"
      - input: "3\n1 9 1\n"
        expected: "3\n"
      - input: "4\n7 7 7 7\n"
        expected: "2\n"
      - input: "5\n1 2 3 4 5\n"
        expected: "5\n"
      - input: "6\n1 2 2 2 1 1\n"
        expected: "3\n"
      - input: "8\n1 3 2 4 5 6 7 8\n"
        expected: "8\n"
      - input: "10\n6 7 8 9 5 5 1 2 3 4\n"
        expected: "8\n"
      - generate: "300\n{ints 300 1 20}\n"
        expected: "32\n"
      - generate: "2000\n{permutation 2000}\n"
        expected: "120\n"
      - generate: "12000\n{ints 12000 1 9999}\n"
        expected: "302\n"
    referenceCode: |
      #include <bits/stdc++.h>
      using namespace std;

      // For each index, the longest rising
      // subsequence that ends there.
      vector<int> findRises(vector<int> h) {
        vector<int> tails, lengths;
        for (int x : h) {
          int k = lower_bound(tails.begin(),
            tails.end(), x) - tails.begin();
          if (k == (int)tails.size())
            tails.push_back(x);
          else tails[k] = x;
          lengths.push_back(k + 1);
        }
        return lengths;
      }

      int main() {
        int n;
        cin >> n;
        vector<int> h(n);
        for (int& x : h) cin >> x;
        vector<int> ending = findRises(h);
        // Reversing and negating gives the
        // longest rise that starts at each h.
        reverse(h.begin(), h.end());
        for (int& x : h) x = -x;
        vector<int> starting = findRises(h);
        // before: best rise left of index i.
        int best = 0, before = 0;
        for (int i = 0; i < n; i++) {
          int after = starting[n - 1 - i];
          best = max(best, before + after);
          before = max(before, ending[i]);
        }
        cout << best << endl;
      }
    wrongCode: |
      #include <bits/stdc++.h>
      using namespace std;

      vector<int> findRises(vector<int> h) {
        vector<int> tails, lengths;
        for (int x : h) {
          int k = lower_bound(tails.begin(),
            tails.end(), x) - tails.begin();
          if (k == (int)tails.size())
            tails.push_back(x);
          else tails[k] = x;
          lengths.push_back(k + 1);
        }
        return lengths;
      }

      int main() {
        int n;
        cin >> n;
        vector<int> h(n);
        for (int& x : h) cin >> x;
        vector<int> ending = findRises(h);
        reverse(h.begin(), h.end());
        for (int& x : h) x = -x;
        vector<int> starting = findRises(h);
        int best = 0, before = 0;
        for (int i = 0; i < n; i++) {
          int after = starting[n - 1 - i];
          best = max(best, before + after);
          before = ending[i];
        }
        cout << best << endl;
      }
    slowCode: |
      #include <bits/stdc++.h>
      using namespace std;

      vector<int> findRises(vector<int> h) {
        int n = h.size();
        vector<int> len(n, 1);
        for (int i = 0; i < n; i++)
          for (int j = 0; j < i; j++)
            if (h[j] < h[i])
              len[i] = max(len[i], len[j] + 1);
        return len;
      }

      int main() {
        int n;
        cin >> n;
        vector<int> h(n);
        for (int& x : h) cin >> x;
        vector<int> ending = findRises(h);
        reverse(h.begin(), h.end());
        for (int& x : h) x = -x;
        vector<int> starting = findRises(h);
        int best = 0, before = 0;
        for (int i = 0; i < n; i++) {
          int after = starting[n - 1 - i];
          best = max(best, before + after);
          before = max(before, ending[i]);
        }
        cout << best << endl;
      }
    explanation: |-
      The notes played are one increasing subsequence followed by another. For each note, find the longest that ends there and the longest that starts there. Try each note as the start of the second part, and add the best first part that ends **anywhere** before it, not only at its neighbour. Keeping the smallest ending for each length and using binary search takes O(n log n); the O(n²) method is too slow.
    tags: [dp-patterns, subsequences, binary-search]
