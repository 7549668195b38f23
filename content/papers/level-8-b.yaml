level: 8
title: Sample paper B
kind: sample
premium: true
items:
  - id: c1
    type: choice
    stem: |-
      How many three-digit even numbers can be made from the digits 0, 1, 2, 3 and 4, with no digit used twice? A number may not start with 0.
    options:
      - '36'
      - '24'
      - '30'
      - '27'
    answer: C
    explanation: |-
      Ending in 0 gives 4 × 3 = 12. Ending in 2 or 4 leaves only 3 choices for the first digit, giving 2 × 3 × 3 = 18. The answer 36 includes numbers that start with 0.
    tags: [combinatorics]

  - id: c2
    type: choice
    stem: |-
      A team of 3 is chosen from 5 girls and 4 boys. It must have at least one girl and at least one boy. How many teams are possible?
    options:
      - '140'
      - '80'
      - '70'
      - '84'
    answer: C
    explanation: |-
      From all 84 teams, remove the 10 with only girls and the 4 with only boys. Picking a girl, a boy and then anyone gives 140, which counts every team twice.
    tags: [combinatorics]

  - id: c3
    type: choice
    stem: |-
      Prim's algorithm starts at A. Which edge is the third one that it adds?
    images:
      - id: paper-8b-prim
        description: |-
          An undirected graph with vertices A, B, C, D, E, F. Edges and weights: A to B (4), B to C (7), A to D (3), B to E (5), C to F (1), D to E (6), E to F (2).
    options:
      - 'B–E'
      - 'D–E'
      - 'E–F'
      - 'A–D'
    answer: A
    explanation: |-
      Prim takes the lightest edge that leaves its tree: A–D, A–B and then B–E. Kruskal's algorithm, which looks at the whole graph, would add A–D third.
    tags: [spanning-trees]

  - id: c4
    type: choice
    stem: |-
      How many different shortest paths are there from S to T?
    images:
      - id: paper-8b-count-paths
        description: |-
          An undirected graph with vertices S, A, B, C, D, T. Edges and weights: S to A (1), S to B (3), A to B (2), A to C (4), B to C (2), B to D (3), C to T (3), D to T (3).
    options:
      - '3'
      - '5'
      - '4'
      - '2'
    answer: A
    explanation: |-
      B is 3 away by two routes. C is 5 away, once straight from A and twice through B. So three routes reach T with length 8. The two routes through D have length 9.
    tags: [shortest-paths]

  - id: c5
    type: choice
    stem: |-
      The edges are already sorted by weight. Kruskal's algorithm should print the weight of a minimum spanning tree. What goes in the gap?
    code: |
      int up[4] = {0, 1, 2, 3};
      int findRoot(int x) {
        while (up[x] != x) x = up[x];
        return x;
      }
      int main() {
        int e[4][3] = {{0, 1, 1}, {0, 2, 2},
                       {1, 2, 3}, {2, 3, 5}};
        int total = 0;
        for (int i = 0; i < 4; i++) {
          int u = e[i][0], v = e[i][1];
          int a = findRoot(u);
          int b = findRoot(v);
          if (a == b) continue;
          ____;
          total += e[i][2];
        }
        cout << total;
      }
    options:
      - 'up[u] = b'
      - 'a = b'
      - 'up[u] = v'
      - 'up[a] = b'
    optionFormat: code
    answer: D
    check: fill
    prints: '8'
    explanation: |-
      Two groups are joined by linking one root to the other. Changing `up[u]` moves just u and breaks its old link, so the edge from 1 to 2 no longer seems to close a cycle.
    tags: [spanning-trees]

  - id: c6
    type: choice
    stem: |-
      What is the coefficient of x³ when (x + 2)⁵ is multiplied out?
    options:
      - '40'
      - '10'
      - '80'
      - '20'
    answer: A
    explanation: |-
      Choose the 3 brackets that give an x in C(5, 3) = 10 ways. The other two each give a 2, so multiply by 4. Pascal's triangle alone gives 10, which is right only for (x + 1)⁵.
    tags: [combinatorics]

  - id: c7
    type: choice
    stem: |-
      To find the lowest common ancestor of J and H, binary lifting first raises the deeper node until both are at the same depth. Where is that node then, and what is the final answer?
    images:
      - id: paper-8b-common-ancestor
        description: |-
          A tree with root A, whose children are B and C. B has children D and E. C has child F. D has child G. E has children H and I. G has children J and K.
    options:
      - 'It is at D, and the answer is B'
      - 'It is at G, and the answer is D'
      - 'It is at G, and the answer is B'
      - 'It is at G, and the answer is A'
    answer: C
    explanation: |-
      J is one level deeper than H, so it rises to G. Both then climb as far as they can without meeting, to D and E. The answer is one step above those, not D itself.
    tags: [binary-lifting, trees]

  - id: c8
    type: choice
    stem: |-
      A circle fits exactly inside a square with sides of 10. What is the area of the four corners outside the circle, added together?
    images:
      - id: paper-8b-circle-in-square
        description: |-
          A square with sides of 10 and a circle touching all four sides. The four corners outside the circle are shaded.
    options:
      - '100 − 5π'
      - '100 − 25π'
      - '40 − 10π'
      - '100 − 10π'
    answer: B
    explanation: |-
      The radius is 5, so the circle's area is π × 5² = 25π. The value 10π is the distance round the circle, not its area.
    tags: [algebra-geometry]

  - id: c9
    type: choice
    stem: |-
      An algorithm's time obeys T(n) = T(n / 2) + n, with T(1) = 1. How fast does T(n) grow?
    options:
      - 'Θ(n log n)'
      - 'Θ(log n)'
      - 'Θ(n²)'
      - 'Θ(n)'
    answer: D
    explanation: |-
      The work is n + n / 2 + n / 4 + …, which stays below 2n. Merge sort takes n log n because it makes two calls on halves, and this makes only one.
    tags: [complexity, divide-and-conquer]

  - id: c10
    type: choice
    stem: |-
      Floyd's algorithm runs on vertices 1 to n. Its outer loop has just finished k = 3. What does `d[i][j]` hold?
    options:
      - 'The best route that has to pass through vertex 3'
      - 'The best route that uses at most three edges'
      - 'The best route that has exactly three stops'
      - 'The best route with only 1, 2 or 3 as stops'
    answer: D
    explanation: |-
      Each round allows one more vertex to be used between the two ends. The number k names a vertex; it does not count edges. A route through 1, 2 and 3 has four edges.
    tags: [floyd]

  - id: c11
    type: choice
    stem: |-
      What does this code print?
    code: |
      int a[8] = {4, 1, 2, 1, 6, 2, 1, 3};
      int l = 0, sum = 0, best = 0;
      for (int r = 0; r < 8; r++) {
        sum += a[r];
        while (sum > 7) sum -= a[l++];
        best = max(best, r - l + 1);
      }
      cout << best << " " << l;
    options:
      - '5 3'
      - '3 5'
      - '3 4'
      - '4 5'
    optionFormat: code
    answer: B
    check: output
    explanation: |-
      The window is the longest run ending at r whose sum is at most 7. It never holds four values, because even 4 + 1 + 2 + 1 is 8. At the end it is 2, 1, 3, starting at index 5.
    tags: [optimisation]

  - id: c12
    type: choice
    stem: |-
      Six friends sit at a round table. Two seatings count as the same if one is just the other turned round the table. How many different seatings are there?
    options:
      - '36'
      - '120'
      - '720'
      - '60'
    answer: B
    explanation: |-
      Fix one friend's seat and arrange the other five in 5! ways. The 720 orders in a row count every seating six times, once for each turn.
    tags: [combinatorics]

  - id: c13
    type: choice
    stem: |-
      Square i of a game sends you to square `go[0][i]`. The entry `go[k][i]` should be where you are after 2ᵏ moves. What goes in the gap?
    code: |
      int go[3][7] = {{3, 0, 6, 5, 1, 2, 4}};
      for (int k = 1; k < 3; k++)
        for (int i = 0; i < 7; i++)
          go[k][i] = ____;
      cout << go[2][0] << go[2][1];
    options:
      - 'go[0][go[k - 1][i]]'
      - 'go[k - 1][go[k - 1][i]]'
      - 'go[k - 1][i] * 2 % 7'
      - 'go[k - 1][(i + k) % 7]'
    optionFormat: code
    answer: B
    check: fill
    prints: '62'
    explanation: |-
      A jump of 2ᵏ moves is two jumps of 2ᵏ⁻¹, with the second starting where the first lands. Using `go[0]` for the second jump adds just one more move.
    tags: [binary-lifting]

  - id: c14
    type: choice
    stem: |-
      For which value of k do the equations 2x + 3y = 7 and 6x + ky = 10 have no solution?
    options:
      - '3'
      - '6'
      - '9'
      - '0'
    answer: C
    explanation: |-
      Three times the first equation is 6x + 9y = 21. With k = 9, the same expression would have to equal both 21 and 10. For any other k, even 0, the two lines cross once.
    tags: [algebra-geometry]

  - id: c15
    type: choice
    stem: |-
      How many of the integers from 1 to 200 are multiples of 4 or of 6, or both?
    options:
      - '75'
      - '51'
      - '83'
      - '67'
    answer: D
    explanation: |-
      Add 50 multiples of 4 and 33 of 6, then subtract the 16 multiples of 12 that were counted twice. Subtracting only the multiples of 24 gives 75, but the overlap uses the LCM.
    tags: [combinatorics]

  - id: t1
    type: truefalse
    stem: |-
      In any group of 25 people, at least three were born in the same month.
    answer: true
    explanation: |-
      Twelve months with at most two people each hold only 24. So some month must have a third, however the birthdays fall.
    tags: [combinatorics]

  - id: t2
    type: truefalse
    stem: |-
      Adding 10 to the weight of every edge never changes which path between two vertices is the shortest.
    answer: false
    explanation: |-
      A path with more edges gains more. Two edges of weight 1 beat one edge of weight 3, but afterwards 22 loses to 13.
    tags: [shortest-paths]

  - id: t3
    type: truefalse
    stem: |-
      Kruskal's algorithm still finds a minimum spanning tree when some edge weights are negative.
    answer: true
    explanation: |-
      It depends only on the order of the weights. It is Dijkstra's algorithm that has trouble with negative edges.
    tags: [spanning-trees]

  - id: t4
    type: truefalse
    stem: |-
      This code prints 64, and in general it takes Θ(n log n) steps.
    code: |
      int n = 16, steps = 0;
      for (int i = 1; i <= n; i *= 2)
        for (int j = 0; j < i; j++)
          steps++;
      cout << steps;
    answer: false
    prints: '31'
    explanation: |-
      The inner loop runs i times, not n times: 1 + 2 + 4 + 8 + 16 = 31. That is below 2n, so the time is Θ(n).
    tags: [complexity]

  - id: t5
    type: truefalse
    stem: |-
      To find C(n, k) modulo a prime p, you can reduce n!, k! and (n − k)! modulo p and then use ordinary integer division.
    answer: false
    explanation: |-
      Division does not survive taking remainders. C(5, 2) = 10 is 3 modulo 7, but 120 reduces to 1, and 1 / (2 × 6) gives 0. Use Pascal's triangle or a modular inverse.
    tags: [combinatorics, congruence]

  - id: t6
    type: truefalse
    stem: |-
      Floyd's algorithm takes O(n³) time on n vertices, even if the graph has very few edges.
    answer: true
    explanation: |-
      Its three loops run over all the vertices without looking at the number of edges. On a sparse graph, running Dijkstra from each vertex can be faster.
    tags: [floyd, complexity]

  - id: t7
    type: truefalse
    stem: |-
      This code prints 84, the area of a triangle with sides 13, 14 and 15.
    code: |
      double a = 13, b = 14, c = 15;
      double s = (a + b + c) / 2;
      cout << sqrt(s * (s - a) *
                   (s - b) * (s - c));
    answer: true
    prints: '84'
    explanation: |-
      This is Heron's formula: s = 21, and 21 × 8 × 7 × 6 = 7056 = 84². It works for any triangle, not just those with a right angle.
    tags: [algebra-geometry]

  - id: t8
    type: truefalse
    stem: |-
      After O(n log n) preparation, a table of the minimum of every range whose length is a power of two can give the minimum of any range in O(1).
    answer: true
    explanation: |-
      Any range is covered by two such blocks, one from each end. They may overlap, which does not affect a minimum, although it would spoil a sum.
    tags: [binary-lifting]

  - id: t9
    type: truefalse
    stem: |-
      A search takes 2ⁿ steps. A computer that is 1000 times faster can handle an n about 1000 times larger in the same time.
    answer: false
    explanation: |-
      Each extra 1 in n doubles the work, and 2¹⁰ is about 1000. So n grows by only about 10. A better algorithm helps far more.
    tags: [optimisation]

  - id: t10
    type: truefalse
    stem: |-
      There are 56 ways to choose a captain and a different vice-captain from 8 players, so there are also 56 ways to choose 2 helpers from them.
    answer: false
    explanation: |-
      The helpers have no separate roles, so each pair appears twice among the 56. There are 28 pairs.
    tags: [combinatorics]

  - id: p1
    type: program
    title: Every third ferry is free
    stem: |-
      There are n islands and m ferry routes. Each route joins two islands, runs both ways and has a fare. You want to travel from island 1 to island n.

      The ferry company stamps your card on every ride. Your 3rd, 6th, 9th ride and so on are free. You may visit an island or use a route more than once. What is the least you can pay for the journey?
    inputFormat: |-
      The first line has n and m. Each of the next m lines has u, v and c: a route between the different islands u and v, with fare c.
    outputFormat: |-
      The least total fare, or -1 if island n cannot be reached.
    constraints: |-
      2 ≤ n ≤ 1200, 0 ≤ m ≤ 2400, 1 ≤ c ≤ 10⁹
    samples:
      - input: "3 2\n1 2 1\n1 3 20\n"
        expected: "2\n"
      - input: "3 1\n1 2 5\n"
        expected: "-1\n"
    tests:
      - input: "2 0\n"
        expected: "-1\n"
      - input: "2 1\n2 1 1000000000\n"
        expected: "1000000000\n"
      - input: "3 3\n1 2 1\n2 3 1\n1 3 99\n"
        expected: "2\n"
      - input: "4 4\n2 1 7\n1 2 2\n3 2 9\n4 3 5\n"
        expected: "11\n"
      - input: "6 5\n1 2 1000000000\n2 3 1000000000\n3 4 1000000000\n4 5 1000000000\n5 6 1000000000\n"
        expected: "4000000000\n"
      - input: "5 3\n1 2 4\n2 3 4\n4 5 4\n"
        expected: "-1\n"
      - generate: "50 80\n{graph 50 80 1 100}\n"
        expected: "26\n"
      - generate: "700 699\n{tree 700 1 1000000000}\n"
        expected: "656675752\n"
      - generate: "1200 2400\n{graph 1200 2400 1 999}\n"
        expected: "562\n"
    referenceCode: |
      #include <bits/stdc++.h>
      using namespace std;

      typedef long long ll;
      const ll FAR = 1e15;
      vector<pair<int, int>> adj[1201];
      // State 3 * u + s: at island u with s
      // stamps on the card.
      vector<ll> dist(3603, FAR);
      // Costs are negated, so that the
      // cheapest state is on top.
      priority_queue<pair<ll, int>> heap;

      void relax(int state, ll cost) {
        if (cost >= dist[state]) return;
        dist[state] = cost;
        heap.push({-cost, state});
      }

      int main() {
        int n, m;
        cin >> n >> m;
        while (m--) {
          int u, v, c;
          cin >> u >> v >> c;
          adj[u].push_back({v, c});
          adj[v].push_back({u, c});
        }
        relax(3, 0);
        while (!heap.empty()) {
          ll cost = -heap.top().first;
          int state = heap.top().second;
          heap.pop();
          if (cost > dist[state]) continue;
          int stamps = state % 3;
          for (auto e : adj[state / 3]) {
            int to = 3 * e.first;
            if (stamps == 2) relax(to, cost);
            else relax(to + stamps + 1,
                       cost + e.second);
          }
        }
        ll best = FAR;
        for (int s = 0; s < 3; s++)
          best = min(best, dist[3 * n + s]);
        cout << (best == FAR ? -1 : best);
        cout << endl;
      }
    wrongCode: |
      #include <bits/stdc++.h>
      using namespace std;

      typedef long long ll;
      const ll FAR = 1e15;
      vector<pair<int, int>> adj[1201];
      vector<ll> dist(1201, FAR);
      int rides[1201];

      int main() {
        int n, m;
        cin >> n >> m;
        while (m--) {
          int u, v, c;
          cin >> u >> v >> c;
          adj[u].push_back({v, c});
          adj[v].push_back({u, c});
        }
        priority_queue<pair<ll, int>> heap;
        dist[1] = 0;
        heap.push({0, 1});
        while (!heap.empty()) {
          int u = heap.top().second;
          heap.pop();
          for (auto e : adj[u]) {
            int v = e.first, c = e.second;
            if (rides[u] % 3 == 2) c = 0;
            if (dist[u] + c >= dist[v])
              continue;
            dist[v] = dist[u] + c;
            rides[v] = rides[u] + 1;
            heap.push({-dist[v], v});
          }
        }
        if (dist[n] == FAR) cout << -1;
        else cout << dist[n];
        cout << endl;
      }
    explanation: |-
      The island alone is not enough for a state, because the next fare depends on the rides so far. Make three copies of every island, for 0, 1 and 2 stamps since the last free ride. Run Dijkstra's algorithm on these 3n states. Keeping only the cheapest arrival at each island fails: in the first sample, it pays to go to island 2 and back before the expensive ride.
    tags: [shortest-paths]

  - id: p2
    type: program
    title: The travelling parcel
    stem: |-
      There are n post offices, numbered 1 to n. Office i sends every parcel on to office tᵢ, and takes cᵢ coins from its prepaid postage. An office may send parcels to itself. If a parcel has fewer than cᵢ coins left, it stays at office i for good.

      Answer q questions. Each one asks: if a parcel starts at office s with k coins of postage, where does it stop?
    inputFormat: |-
      The first line has n and q. Each of the next n lines has tᵢ and cᵢ. Each of the next q lines has s and k.
    outputFormat: |-
      For each question, one line with the number of the office.
    constraints: |-
      1 ≤ n, q ≤ 2000, 1 ≤ tᵢ, s ≤ n, 1 ≤ cᵢ ≤ 1000, 0 ≤ k ≤ 10⁹
    samples:
      - input: "4 3\n2 3\n3 1\n4 2\n2 5\n1 4\n1 12\n4 4\n"
        expected: |
          3
          3
          4
      - input: "2 2\n2 1\n1 1\n1 1000000\n2 7\n"
        expected: |
          1
          1
    tests:
      - input: "1 2\n1 1\n1 0\n1 9\n"
        expected: |
          1
          1
      - input: "3 3\n1 1\n2 2\n3 3\n1 5\n2 6\n3 7\n"
        expected: |
          1
          2
          3
      - input: "5 3\n2 1\n3 1\n4 1\n5 1\n5 1\n1 2\n1 3\n1 100\n"
        expected: |
          3
          4
          5
      - input: "3 1\n2 1\n3 1\n1 1\n1 536870912\n"
        expected: "3\n"
      - input: "3 3\n2 1000\n3 1000\n1 1000\n1 999\n1 1000\n2 1000000000\n"
        expected: |
          1
          2
          3
      - generate: "30 30\n{rows 30 1..30 1..9}\n{rows 30 1..30 0..40}\n"
        expected: "18\n15\n24\n7\n15\n24\n15\n15\n22\n24\n22\n24\n15\n16\n15\n15\n24\n22\n22\n15\n15\n15\n20\n14\n16\n13\n4\n20\n27\n24\n"
      - generate: "500 500\n{rows 500 1..500 1..1000}\n{rows 500 1..500 0..100000}\n"
        expected: "336\n496\n255\n350\n149\n39\n389\n27\n276\n27\n86\n382\n86\n149\n164\n488\n27\n36\n255\n488\n86\n27\n149\n169\n169\n488\n149\n496\n255\n496\n86\n382\n27\n461\n27\n382\n161\n162\n276\n461\n27\n276\n181\n149\n162\n132\n181\n492\n149\n336\n149\n36\n86\n149\n488\n336\n27\n488\n461\n27\n488\n149\n496\n162\n149\n133\n86\n86\n169\n488\n27\n382\n27\n296\n132\n161\n488\n382\n86\n149\n214\n181\n488\n336\n488\n496\n27\n149\n161\n112\n162\n382\n496\n39\n86\n161\n149\n395\n174\n461\n86\n488\n461\n382\n149\n255\n169\n181\n133\n27\n86\n336\n174\n149\n461\n37\n102\n149\n461\n133\n488\n164\n86\n214\n132\n461\n27\n395\n27\n27\n461\n382\n149\n169\n27\n169\n61\n389\n74\n27\n149\n149\n5\n169\n496\n483\n389\n306\n132\n181\n162\n382\n86\n395\n51\n86\n133\n255\n86\n488\n149\n488\n61\n382\n395\n149\n27\n382\n181\n496\n496\n27\n27\n488\n461\n169\n461\n461\n488\n395\n461\n149\n488\n40\n496\n161\n39\n149\n161\n382\n382\n27\n496\n27\n133\n382\n496\n382\n255\n133\n488\n51\n488\n86\n389\n162\n133\n395\n488\n461\n27\n488\n488\n162\n161\n488\n461\n395\n86\n40\n214\n27\n382\n458\n395\n43\n40\n433\n488\n133\n174\n255\n40\n193\n150\n492\n86\n292\n255\n149\n461\n162\n214\n40\n86\n467\n27\n461\n382\n382\n149\n133\n149\n27\n174\n220\n150\n382\n488\n132\n27\n276\n488\n467\n150\n488\n149\n496\n488\n27\n149\n255\n86\n86\n27\n488\n164\n488\n395\n132\n43\n395\n395\n39\n27\n162\n395\n27\n149\n496\n488\n86\n149\n149\n336\n174\n149\n149\n27\n149\n40\n86\n461\n395\n481\n395\n488\n336\n39\n461\n149\n133\n27\n461\n255\n395\n86\n488\n149\n27\n492\n255\n169\n496\n86\n27\n496\n496\n133\n27\n395\n395\n461\n27\n450\n149\n150\n27\n461\n382\n483\n133\n461\n336\n337\n112\n27\n162\n181\n276\n74\n488\n39\n174\n174\n382\n61\n481\n467\n174\n255\n174\n350\n389\n488\n161\n488\n395\n248\n255\n496\n395\n488\n36\n276\n51\n461\n336\n467\n149\n496\n128\n149\n488\n255\n488\n336\n370\n337\n395\n492\n86\n382\n164\n363\n132\n395\n149\n382\n337\n39\n149\n86\n133\n382\n74\n132\n133\n488\n496\n74\n149\n174\n496\n488\n496\n276\n150\n149\n481\n86\n336\n496\n86\n149\n214\n255\n461\n86\n382\n382\n39\n40\n461\n61\n27\n86\n488\n149\n51\n169\n149\n149\n27\n149\n149\n461\n314\n174\n220\n169\n382\n149\n488\n74\n395\n149\n461\n382\n132\n149\n255\n382\n395\n149\n27\n169\n36\n255\n336\n433\n86\n395\n149\n149\n395\n382\n488\n488\n488\n255\n161\n395\n488\n149\n255\n5\n255\n488\n86\n496\n496\n86\n86\n169\n27\n395\n395\n461\n174\n"
      - generate: "2000 2000\n{rows 2000 1..2000 1..2}\n{rows 2000 1..2000 0..300000}\n"
        expected: "1426\n986\n1215\n1384\n1713\n917\n1207\n1976\n139\n1976\n1207\n139\n1851\n566\n1799\n917\n871\n1865\n340\n1180\n610\n116\n1730\n1865\n1142\n1799\n340\n1180\n1174\n1713\n1680\n1384\n1633\n1851\n1174\n658\n671\n1633\n1142\n1384\n1215\n1426\n340\n658\n658\n1454\n610\n196\n1215\n986\n919\n196\n1976\n1180\n340\n139\n477\n1069\n671\n139\n1485\n1384\n919\n1713\n1561\n1180\n1215\n1069\n1561\n1875\n477\n871\n1561\n196\n1976\n1454\n1561\n1426\n1215\n917\n658\n1799\n196\n1976\n986\n1142\n1180\n1180\n1207\n871\n139\n1875\n986\n917\n1069\n1207\n575\n477\n1865\n1384\n1865\n196\n116\n1180\n139\n1069\n139\n1799\n671\n329\n1349\n1215\n1633\n1384\n1384\n1561\n343\n340\n1207\n196\n340\n658\n1799\n610\n1680\n1851\n1875\n1426\n986\n343\n329\n1180\n1865\n1976\n1851\n1793\n1207\n566\n1799\n986\n139\n1799\n1349\n340\n139\n1561\n1865\n658\n1426\n1561\n1851\n1454\n1976\n1976\n1142\n575\n1633\n919\n116\n477\n1976\n1793\n1069\n1793\n1426\n340\n575\n1384\n1174\n1561\n343\n1793\n205\n1180\n1520\n1865\n116\n1808\n1793\n1426\n658\n1976\n1180\n1793\n1180\n196\n1454\n919\n1215\n343\n610\n919\n1730\n1851\n1\n1976\n1485\n637\n1865\n1174\n116\n1069\n1069\n1215\n1069\n329\n1851\n1174\n637\n871\n671\n1003\n1384\n871\n1003\n917\n1180\n1003\n139\n1520\n116\n329\n1174\n1142\n1384\n1713\n671\n1561\n477\n1003\n871\n1426\n637\n196\n1520\n1865\n575\n1713\n1384\n919\n196\n1069\n566\n1865\n1426\n1561\n566\n1003\n340\n1207\n1561\n671\n1207\n1207\n1180\n917\n566\n871\n637\n196\n1215\n1713\n340\n116\n1680\n116\n1180\n1426\n1384\n986\n139\n692\n1426\n196\n566\n692\n205\n1349\n1215\n340\n196\n1454\n986\n340\n1851\n919\n658\n658\n1851\n1142\n139\n477\n1808\n139\n1207\n196\n1349\n294\n116\n610\n340\n1713\n1207\n116\n1561\n1215\n1207\n1680\n1793\n1976\n477\n1384\n1865\n566\n1799\n1426\n1215\n566\n139\n871\n871\n477\n1384\n871\n871\n637\n1142\n1174\n1799\n329\n610\n917\n1142\n1426\n1215\n637\n1174\n1142\n637\n1520\n1215\n1680\n658\n871\n340\n610\n1069\n477\n1349\n1207\n477\n1875\n610\n1875\n919\n340\n196\n329\n196\n1633\n919\n1426\n1976\n1384\n196\n610\n196\n1215\n671\n1215\n1561\n1180\n871\n340\n917\n986\n340\n986\n1003\n1793\n1485\n658\n1680\n116\n917\n1180\n871\n343\n139\n340\n658\n1976\n575\n1142\n1174\n871\n1215\n1349\n1808\n917\n1207\n1174\n343\n1180\n871\n116\n919\n116\n658\n1799\n116\n919\n1454\n1808\n340\n1426\n1730\n1384\n294\n1561\n196\n1851\n575\n1069\n1793\n1180\n1865\n1793\n1454\n1003\n1180\n294\n1207\n871\n340\n658\n658\n1865\n1851\n1680\n1003\n871\n1215\n919\n919\n919\n1485\n671\n1633\n139\n1680\n1561\n566\n1976\n610\n986\n692\n1426\n1426\n1485\n343\n1561\n1680\n477\n1349\n692\n196\n1384\n329\n1793\n1713\n343\n1485\n116\n1384\n1180\n1561\n1680\n1713\n1215\n919\n1003\n1426\n1793\n1384\n139\n1215\n1485\n340\n1680\n575\n1865\n196\n1865\n343\n1561\n1976\n196\n477\n116\n1680\n329\n1349\n1875\n1633\n1207\n1680\n340\n1851\n340\n1976\n692\n1799\n329\n1976\n1851\n919\n1808\n610\n1180\n1976\n566\n1207\n871\n871\n1808\n1808\n1793\n671\n1215\n1561\n116\n1215\n1680\n1865\n1799\n1\n1207\n116\n116\n1426\n1384\n1003\n1174\n1730\n671\n1454\n1\n1069\n1808\n1680\n1207\n1799\n1976\n1875\n477\n1865\n340\n1799\n871\n1976\n1215\n1865\n566\n1793\n610\n477\n1976\n1851\n610\n1349\n1561\n1680\n196\n116\n1976\n1793\n1976\n1633\n329\n340\n1180\n1865\n340\n329\n1561\n566\n671\n1215\n917\n1808\n871\n1680\n1207\n196\n917\n1793\n1865\n1142\n1713\n871\n1793\n1976\n1875\n340\n1215\n986\n1426\n871\n1865\n1069\n477\n1851\n1561\n658\n1875\n1730\n1561\n1142\n917\n1730\n1207\n1207\n1003\n919\n1976\n1215\n1851\n196\n294\n1142\n692\n919\n1349\n116\n1174\n1793\n1520\n1485\n139\n1680\n1713\n575\n1713\n1561\n294\n919\n917\n1\n1851\n671\n1349\n1426\n1\n1485\n139\n1142\n340\n1976\n1875\n1680\n871\n1\n340\n139\n116\n692\n340\n1633\n1215\n610\n871\n340\n671\n1003\n658\n1976\n1976\n1349\n1680\n329\n1799\n1976\n343\n116\n1426\n692\n1003\n116\n919\n1426\n566\n1207\n566\n477\n610\n566\n637\n1454\n1851\n116\n917\n1349\n1851\n196\n637\n1180\n329\n871\n1633\n1180\n196\n1215\n343\n340\n196\n871\n340\n196\n1384\n1851\n196\n986\n1207\n116\n1180\n566\n919\n1003\n340\n1003\n139\n871\n139\n1207\n1207\n1384\n1561\n1174\n1713\n871\n1426\n116\n1680\n919\n1865\n116\n658\n658\n1\n340\n1808\n1180\n329\n1808\n986\n919\n575\n1207\n1561\n205\n1174\n1207\n1207\n340\n1215\n1875\n671\n1713\n917\n919\n566\n1561\n1680\n671\n196\n1865\n340\n1142\n1865\n1180\n1069\n139\n658\n1384\n116\n1865\n871\n116\n917\n658\n477\n1003\n1174\n1713\n1793\n329\n343\n871\n1426\n196\n196\n196\n1426\n116\n1976\n1454\n917\n1215\n575\n1180\n671\n1215\n1174\n1633\n1180\n566\n1215\n340\n1454\n1069\n1384\n671\n1875\n1349\n692\n1174\n917\n1426\n671\n1207\n637\n1384\n1713\n986\n658\n1142\n340\n1730\n1799\n1713\n477\n919\n1851\n1207\n1180\n671\n671\n871\n139\n658\n1561\n1384\n1215\n1865\n1174\n1713\n1003\n1174\n917\n1561\n139\n477\n116\n1865\n917\n1799\n196\n637\n871\n1384\n1426\n1561\n196\n1485\n1069\n986\n1142\n1976\n343\n917\n1561\n1207\n919\n1349\n139\n1793\n1207\n637\n917\n1730\n1485\n692\n1069\n1142\n1808\n340\n116\n1003\n1384\n1851\n1808\n1003\n1799\n1384\n1174\n671\n671\n196\n986\n1349\n196\n1561\n671\n671\n1215\n329\n919\n1454\n1851\n1207\n671\n1793\n205\n871\n1207\n610\n871\n1730\n343\n340\n1561\n692\n1793\n1793\n1793\n196\n671\n1207\n919\n196\n139\n1730\n1875\n692\n1003\n1851\n1207\n1799\n1426\n1215\n637\n919\n196\n1207\n139\n566\n671\n1180\n477\n1851\n1799\n1142\n1976\n917\n1561\n1426\n1384\n1793\n671\n1174\n1799\n658\n1561\n1713\n1180\n871\n340\n1875\n1793\n139\n1384\n871\n1865\n610\n692\n1426\n566\n343\n1180\n340\n116\n1561\n671\n1561\n329\n917\n294\n139\n1976\n1851\n1730\n919\n1730\n1793\n329\n1793\n1730\n1384\n1865\n575\n1713\n637\n196\n1069\n340\n1180\n1561\n1865\n1520\n116\n196\n1485\n340\n343\n1142\n1976\n340\n116\n1520\n294\n1426\n658\n919\n610\n1180\n692\n917\n692\n917\n340\n1207\n637\n1875\n658\n658\n566\n1561\n1426\n1865\n116\n1851\n1808\n917\n1520\n1875\n477\n477\n196\n196\n917\n116\n1180\n637\n340\n1680\n1384\n1976\n919\n1561\n1142\n329\n610\n1426\n919\n658\n1808\n1730\n196\n477\n1454\n1976\n1808\n205\n1174\n116\n1207\n919\n477\n1713\n139\n477\n1215\n340\n1865\n1426\n671\n1454\n1384\n1384\n1633\n1207\n294\n196\n658\n1865\n1799\n139\n1426\n637\n1174\n1713\n1069\n1\n1808\n1976\n637\n1174\n1865\n692\n1561\n139\n1713\n294\n116\n1561\n610\n1561\n1680\n1851\n671\n196\n1808\n1426\n1349\n1976\n1384\n1793\n477\n139\n566\n477\n1207\n917\n919\n116\n1426\n1384\n566\n1003\n1207\n1454\n917\n658\n139\n1384\n139\n477\n917\n1680\n1207\n658\n917\n1561\n1875\n1207\n917\n1976\n1426\n1561\n986\n671\n1\n1142\n1561\n986\n637\n871\n1069\n1180\n1561\n917\n1180\n1349\n1793\n196\n205\n1875\n1180\n1\n1215\n139\n1215\n1207\n340\n1180\n566\n917\n1003\n1793\n919\n1384\n1215\n1520\n139\n692\n1730\n1174\n1069\n1215\n477\n340\n566\n1713\n340\n917\n477\n1\n1003\n1180\n1680\n1349\n917\n1793\n139\n1003\n1003\n343\n1851\n919\n610\n1215\n1680\n1793\n1793\n1069\n919\n575\n917\n671\n1384\n1069\n917\n566\n1069\n477\n343\n1865\n196\n1174\n658\n205\n575\n1384\n116\n1215\n566\n1384\n1454\n477\n1215\n139\n1976\n1003\n340\n139\n116\n1\n1180\n1349\n1384\n871\n986\n1142\n671\n575\n1808\n871\n139\n1349\n139\n1793\n692\n1454\n1851\n1\n671\n658\n692\n1730\n671\n1976\n294\n1485\n1384\n1384\n1680\n1793\n1793\n1561\n1215\n1207\n1865\n1426\n116\n671\n116\n1561\n1207\n1680\n566\n1680\n658\n329\n1207\n1793\n610\n343\n1793\n658\n1561\n1426\n329\n477\n1180\n986\n1069\n575\n871\n1799\n692\n116\n1865\n1561\n1207\n340\n1215\n566\n116\n139\n1799\n919\n139\n340\n1142\n1875\n566\n671\n671\n637\n1069\n1799\n1003\n1180\n917\n294\n1180\n477\n1799\n986\n294\n139\n477\n1180\n1142\n340\n1174\n566\n1\n919\n919\n575\n1561\n1851\n1384\n1485\n917\n1142\n658\n1520\n986\n919\n340\n1207\n1215\n1799\n1174\n637\n1215\n139\n1215\n1793\n1069\n1349\n1180\n340\n1349\n919\n1561\n1865\n1865\n1865\n1851\n340\n1215\n116\n1349\n871\n477\n116\n477\n1215\n1215\n986\n477\n1561\n1003\n294\n1384\n1713\n871\n917\n116\n116\n1180\n340\n477\n139\n1142\n1142\n294\n575\n139\n1069\n671\n1384\n1976\n637\n1633\n671\n1426\n196\n1\n1976\n1976\n139\n1865\n1384\n294\n1180\n1485\n1713\n1207\n1180\n1069\n1865\n196\n1142\n566\n1851\n1215\n1426\n196\n637\n1\n1384\n986\n658\n1384\n343\n329\n871\n139\n340\n1680\n658\n917\n1207\n1\n566\n196\n1793\n1174\n1865\n52\n1799\n1793\n1851\n1180\n477\n671\n1851\n340\n294\n1174\n1485\n139\n919\n658\n658\n1215\n692\n1561\n1215\n343\n1384\n116\n1976\n566\n1713\n871\n1384\n610\n340\n329\n566\n871\n1799\n692\n340\n919\n566\n1215\n1799\n919\n871\n1174\n671\n1561\n1875\n1799\n1384\n1215\n637\n1384\n1865\n871\n1426\n1003\n919\n671\n1713\n1142\n658\n1713\n1633\n986\n1976\n566\n1426\n1865\n671\n658\n566\n1215\n1\n566\n116\n1003\n116\n1865\n1174\n1\n196\n658\n1349\n1561\n658\n1865\n1680\n658\n477\n1485\n566\n671\n1180\n1142\n1207\n340\n658\n139\n658\n116\n1799\n1215\n340\n1003\n1976\n1349\n1384\n919\n658\n1426\n1454\n1426\n919\n917\n610\n1865\n139\n1384\n917\n196\n340\n1384\n329\n139\n1799\n1976\n329\n671\n1713\n1561\n116\n1808\n340\n919\n196\n566\n1349\n1875\n477\n1349\n575\n871\n917\n205\n1561\n1384\n1713\n566\n329\n139\n340\n1\n1003\n1713\n919\n671\n871\n871\n340\n340\n637\n871\n1174\n871\n1865\n1069\n1793\n1875\n1069\n1142\n658\n477\n1561\n340\n116\n658\n917\n1793\n1808\n919\n340\n1561\n637\n1875\n917\n477\n1793\n917\n1207\n1215\n637\n1180\n1875\n205\n116\n1633\n329\n637\n1384\n1865\n1454\n340\n1426\n1851\n196\n610\n1713\n1865\n477\n671\n139\n1426\n1426\n1215\n1851\n871\n575\n658\n1793\n692\n139\n1180\n1485\n919\n1865\n116\n671\n919\n566\n116\n1976\n1180\n871\n1207\n917\n917\n692\n139\n871\n917\n1142\n692\n1485\n1207\n1730\n1069\n196\n871\n1485\n1180\n1384\n575\n986\n116\n1180\n575\n1713\n871\n116\n139\n1799\n658\n658\n566\n1561\n139\n1793\n1454\n116\n610\n116\n1180\n986\n1003\n1426\n1180\n1180\n477\n637\n671\n477\n1180\n658\n1875\n658\n1520\n1426\n1069\n477\n343\n1976\n658\n1\n340\n1349\n294\n116\n1633\n1207\n566\n1142\n1561\n1384\n116\n1215\n1865\n1680\n139\n139\n1142\n340\n1\n1\n610\n1207\n917\n1215\n1\n1384\n329\n1349\n610\n769\n139\n340\n1454\n116\n566\n1384\n1680\n1633\n871\n1976\n1976\n294\n477\n1865\n1069\n116\n658\n1384\n1180\n196\n139\n919\n919\n1561\n919\n1207\n871\n329\n575\n917\n340\n1851\n871\n1976\n1349\n658\n116\n610\n1215\n1174\n1793\n196\n658\n919\n1793\n1454\n477\n1808\n1174\n1174\n1976\n477\n637\n1426\n1875\n477\n658\n917\n1713\n919\n1426\n919\n1215\n917\n1561\n477\n1793\n1793\n196\n1180\n917\n1207\n658\n575\n1520\n671\n986\n1713\n1215\n329\n917\n658\n1799\n139\n919\n610\n294\n986\n343\n1454\n1865\n1142\n566\n1793\n610\n1454\n658\n1793\n917\n1215\n871\n575\n566\n116\n1976\n917\n329\n1793\n1384\n116\n1142\n1180\n1180\n1207\n917\n329\n1180\n1561\n658\n671\n1426\n1793\n1793\n1520\n329\n1680\n1\n1215\n658\n1793\n637\n1180\n116\n340\n1851\n1180\n1865\n477\n1003\n1851\n1207\n566\n1426\n340\n658\n1180\n917\n1180\n294\n986\n1142\n1180\n1793\n917\n116\n1976\n1808\n205\n196\n1875\n477\n1851\n116\n329\n1069\n917\n1485\n1485\n917\n1215\n919\n1207\n1215\n566\n1520\n1808\n477\n1875\n1865\n1\n340\n1215\n1561\n1\n343\n139\n1215\n919\n1808\n1384\n1349\n139\n919\n1384\n"
    referenceCode: |
      #include <bits/stdc++.h>
      using namespace std;

      // After 2^b trips from office i, a
      // parcel is at jump[b][i] and has used
      // fee[b][i] coins.
      int jump[30][2001];
      long long fee[30][2001];

      int main() {
        int n, q;
        cin >> n >> q;
        for (int i = 1; i <= n; i++)
          cin >> jump[0][i] >> fee[0][i];
        for (int b = 1; b < 30; b++)
          for (int i = 1; i <= n; i++) {
            int half = jump[b - 1][i];
            jump[b][i] = jump[b - 1][half];
            fee[b][i] = fee[b - 1][i] +
                        fee[b - 1][half];
          }
        while (q--) {
          int s, k;
          cin >> s >> k;
          // Longest jump first, if it can pay.
          for (int b = 29; b >= 0; b--)
            if (fee[b][s] <= k) {
              k -= fee[b][s];
              s = jump[b][s];
            }
          cout << s << "\n";
        }
      }
    wrongCode: |
      #include <bits/stdc++.h>
      using namespace std;

      int jump[30][2001];
      long long fee[30][2001];

      int main() {
        int n, q;
        cin >> n >> q;
        for (int i = 1; i <= n; i++)
          cin >> jump[0][i] >> fee[0][i];
        for (int b = 1; b < 30; b++)
          for (int i = 1; i <= n; i++) {
            int half = jump[b - 1][i];
            jump[b][i] = jump[b - 1][half];
            fee[b][i] = fee[b - 1][i] +
                        fee[b - 1][half];
          }
        while (q--) {
          int s, k;
          cin >> s >> k;
          for (int b = 0; b < 30; b++)
            if (fee[b][s] <= k) {
              k -= fee[b][s];
              s = jump[b][s];
            }
          cout << s << "\n";
        }
      }
    slowCode: |
      #include <bits/stdc++.h>
      using namespace std;

      int t[2001], c[2001];

      int main() {
        int n, q;
        cin >> n >> q;
        for (int i = 1; i <= n; i++)
          cin >> t[i] >> c[i];
        while (q--) {
          int s, k;
          cin >> s >> k;
          while (k >= c[s]) {
            k -= c[s];
            s = t[s];
          }
          cout << s << "\n";
        }
      }
    explanation: |-
      Build tables of where a parcel is after 1, 2, 4, 8, … trips and what those trips cost. Each jump is two of the jumps before. For a question, try the jumps from longest to shortest and take each one that the postage can pay for. Starting with the shortest can stop too soon. The costs need `long long`, and following the parcel trip by trip is far too slow.
    tags: [binary-lifting]
