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
    title: One free ferry
    stem: |-
      There are n islands and m ferry routes. Each route joins two islands, runs both ways and has a fare. You want to travel from island 1 to island n.

      You have one golden ticket, which makes a single ferry ride free. What is the least you can pay for the journey?
    inputFormat: |-
      The first line has n and m. Each of the next m lines has u, v and c: a route between the different islands u and v, with fare c.
    outputFormat: |-
      The least total fare, or -1 if island n cannot be reached.
    constraints: |-
      2 ≤ n ≤ 2000, 0 ≤ m ≤ 4000, 1 ≤ c ≤ 10⁹
    samples:
      - input: "4 4\n1 2 3\n2 4 4\n1 3 1\n3 4 20\n"
        expected: "1\n"
      - input: "3 1\n1 2 5\n"
        expected: "-1\n"
    tests:
      - input: "2 0\n"
        expected: "-1\n"
      - input: "2 1\n2 1 1000000000\n"
        expected: "0\n"
      - input: "3 3\n1 2 1\n2 3 1\n1 3 99\n"
        expected: "0\n"
      - input: "4 4\n2 1 7\n1 2 2\n3 2 9\n4 3 5\n"
        expected: "7\n"
      - input: "6 5\n1 2 1000000000\n2 3 1000000000\n3 4 1000000000\n4 5 1000000000\n5 6 1000000000\n"
        expected: "4000000000\n"
      - input: "5 3\n1 2 4\n2 3 4\n4 5 4\n"
        expected: "-1\n"
      - generate: "50 80\n{graph 50 80 1 100}\n"
        expected: "0\n"
      - generate: "700 699\n{tree 700 1 1000000000}\n"
        expected: "1065952692\n"
      - generate: "2000 4000\n{graph 2000 4000 1 999}\n"
        expected: "2454\n"
    referenceCode: |
      #include <bits/stdc++.h>
      using namespace std;

      typedef long long ll;
      const ll FAR = 1e15;
      vector<pair<int, int>> adj[2001];
      // State 2 * u: at u with the ticket.
      // State 2 * u + 1: at u, ticket used.
      vector<ll> dist(4002, FAR);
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
        relax(2, 0);
        while (!heap.empty()) {
          ll cost = -heap.top().first;
          int state = heap.top().second;
          heap.pop();
          if (cost > dist[state]) continue;
          int used = state % 2;
          for (auto e : adj[state / 2]) {
            int to = 2 * e.first;
            relax(to + used, cost + e.second);
            if (!used) relax(to + 1, cost);
          }
        }
        ll best = dist[2 * n + 1];
        cout << (best == FAR ? -1 : best);
        cout << endl;
      }
    wrongCode: |
      #include <bits/stdc++.h>
      using namespace std;

      typedef long long ll;
      const ll FAR = 1e15;
      vector<pair<int, int>> adj[2001];
      vector<ll> dist(2001, FAR);
      int dearest[2001];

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
            if (dist[u] + c >= dist[v])
              continue;
            dist[v] = dist[u] + c;
            dearest[v] = max(dearest[u], c);
            heap.push({-dist[v], v});
          }
        }
        if (dist[n] == FAR) cout << -1;
        else cout << dist[n] - dearest[n];
        cout << endl;
      }
    explanation: |-
      Make two copies of every island: one for arriving with the ticket and one for arriving without it. A paid ride stays in the same copy, and the free ride crosses from the first to the second. Run Dijkstra's algorithm on these 2n states. Finding the cheapest ordinary route and then removing its dearest fare fails, as the first sample shows.
    tags: [shortest-paths]

  - id: p2
    type: program
    title: The travelling parcel
    stem: |-
      There are n post offices, numbered 1 to n. Every morning, office i sends all its parcels to office tᵢ, where they arrive that evening. An office may send parcels to itself.

      Answer q questions. Each one asks: if a parcel starts at office s, where is it after k days?
    inputFormat: |-
      The first line has n and q. The second line has the n numbers tᵢ. Each of the next q lines has s and k.
    outputFormat: |-
      For each question, one line with the number of the office.
    constraints: |-
      1 ≤ n, q ≤ 2000, 1 ≤ tᵢ, s ≤ n, 0 ≤ k ≤ 10⁹
    samples:
      - input: "4 3\n2 3 4 2\n1 1\n1 4\n3 0\n"
        expected: "2\n2\n3\n"
      - input: "2 2\n2 1\n1 1000000\n2 7\n"
        expected: "1\n1\n"
    tests:
      - input: "1 2\n1\n1 0\n1 9\n"
        expected: |
          1
          1
      - input: "3 3\n1 2 3\n1 5\n2 6\n3 7\n"
        expected: |
          1
          2
          3
      - input: "5 3\n2 3 4 5 5\n1 3\n1 4\n1 100\n"
        expected: |
          4
          5
          5
      - input: "3 1\n2 3 1\n1 536870912\n"
        expected: "3\n"
      - input: "6 4\n2 1 4 5 3 3\n6 1\n6 4\n1 1024\n3 1023\n"
        expected: |
          3
          3
          1
          3
      - generate: "30 30\n{ints 30 1 30}\n{rows 30 1..30 0..40}\n"
        expected: "4\n10\n22\n22\n27\n22\n7\n20\n20\n11\n5\n7\n27\n18\n27\n22\n7\n18\n22\n20\n7\n18\n20\n4\n18\n5\n27\n5\n2\n4\n"
      - generate: "500 500\n{permutation 500}\n{rows 500 1..500 0..100000}\n"
        expected: "145\n55\n372\n286\n58\n65\n123\n372\n330\n135\n299\n29\n226\n365\n146\n272\n450\n135\n122\n78\n171\n13\n451\n159\n3\n465\n279\n434\n289\n36\n129\n289\n486\n335\n93\n90\n315\n88\n405\n256\n453\n310\n482\n264\n87\n255\n181\n280\n21\n128\n152\n458\n170\n346\n118\n275\n441\n90\n328\n458\n189\n131\n95\n223\n465\n478\n493\n213\n361\n368\n300\n86\n255\n103\n463\n24\n267\n40\n211\n498\n322\n418\n89\n49\n370\n178\n428\n390\n205\n275\n187\n331\n237\n195\n61\n380\n303\n127\n475\n85\n313\n411\n408\n10\n209\n384\n70\n385\n172\n280\n332\n283\n233\n361\n92\n258\n414\n229\n354\n85\n404\n386\n369\n257\n258\n287\n340\n363\n399\n147\n333\n222\n231\n77\n430\n109\n411\n367\n227\n32\n26\n66\n210\n191\n69\n419\n476\n295\n497\n20\n189\n42\n79\n441\n241\n298\n437\n282\n340\n244\n79\n460\n467\n363\n239\n434\n331\n56\n16\n110\n21\n182\n332\n438\n13\n84\n125\n307\n64\n492\n220\n70\n487\n440\n305\n108\n382\n164\n349\n245\n186\n15\n37\n83\n213\n396\n269\n84\n391\n38\n290\n241\n370\n452\n472\n93\n145\n360\n361\n57\n48\n481\n497\n409\n293\n486\n383\n318\n64\n233\n277\n186\n279\n126\n313\n488\n148\n347\n428\n194\n72\n294\n491\n58\n222\n129\n164\n500\n376\n155\n120\n325\n494\n321\n214\n295\n104\n390\n183\n301\n255\n270\n468\n263\n278\n93\n129\n236\n222\n73\n400\n220\n177\n142\n30\n30\n466\n248\n346\n359\n125\n9\n384\n124\n28\n23\n481\n424\n173\n393\n35\n89\n354\n125\n57\n55\n269\n403\n390\n442\n124\n339\n167\n202\n406\n358\n426\n195\n219\n302\n66\n47\n342\n6\n264\n268\n456\n55\n285\n273\n485\n412\n66\n419\n2\n410\n338\n497\n128\n225\n331\n256\n320\n238\n461\n253\n47\n100\n244\n195\n317\n222\n35\n82\n200\n152\n180\n135\n63\n124\n276\n76\n48\n314\n384\n189\n388\n40\n463\n373\n217\n101\n136\n327\n351\n403\n88\n339\n33\n224\n495\n95\n296\n131\n175\n65\n318\n121\n385\n445\n76\n191\n23\n444\n318\n266\n316\n340\n61\n67\n482\n290\n29\n329\n223\n140\n388\n284\n113\n134\n492\n91\n152\n444\n156\n139\n146\n286\n439\n324\n56\n221\n37\n135\n4\n362\n197\n136\n460\n356\n234\n428\n372\n414\n202\n374\n265\n171\n130\n219\n492\n265\n284\n373\n196\n154\n459\n236\n248\n491\n206\n484\n122\n151\n436\n456\n456\n323\n79\n246\n382\n231\n259\n129\n422\n323\n356\n170\n254\n371\n313\n188\n20\n92\n17\n488\n39\n421\n423\n488\n119\n240\n155\n114\n382\n355\n249\n413\n292\n458\n475\n471\n341\n251\n478\n173\n256\n314\n415\n141\n12\n349\n471\n66\n126\n273\n256\n120\n35\n228\n236\n9\n450\n323\n97\n491\n250\n201\n125\n489\n"
      - generate: "2000 2000\n{ints 2000 1 2000}\n{rows 2000 1..2000 0..300000}\n"
        expected: "12\n1443\n1723\n551\n703\n742\n823\n1443\n1384\n724\n823\n1642\n724\n742\n823\n458\n846\n1615\n727\n1265\n660\n823\n1449\n458\n571\n170\n1556\n660\n1723\n1917\n162\n742\n1443\n1463\n1053\n1595\n1876\n1148\n1113\n846\n1566\n1004\n1285\n458\n1566\n653\n1609\n1113\n703\n703\n1004\n1511\n672\n366\n1917\n1463\n752\n660\n703\n1463\n1844\n904\n366\n727\n922\n551\n904\n1053\n1014\n1844\n1615\n1148\n1727\n823\n571\n1384\n1609\n1990\n1519\n1463\n775\n1004\n1650\n162\n366\n508\n366\n1463\n1053\n1285\n1519\n1639\n940\n1463\n1514\n672\n1990\n1265\n1014\n1109\n1844\n1639\n162\n775\n170\n1384\n470\n1990\n1844\n1633\n1053\n1285\n922\n436\n1014\n1113\n437\n742\n571\n1990\n170\n1463\n703\n703\n1449\n1556\n703\n823\n533\n170\n922\n458\n1265\n727\n940\n1569\n1514\n366\n458\n162\n170\n703\n436\n727\n672\n1014\n1650\n1858\n940\n533\n742\n12\n1917\n1113\n846\n1514\n1858\n162\n1723\n540\n940\n1569\n241\n1844\n940\n533\n1424\n1595\n1595\n1004\n436\n508\n1514\n1609\n540\n1511\n1990\n1844\n458\n551\n1997\n1876\n1265\n533\n1639\n1569\n437\n1876\n1844\n551\n1443\n241\n1595\n1642\n533\n1113\n366\n703\n823\n742\n1633\n904\n1633\n922\n1395\n508\n540\n540\n170\n1642\n1615\n1053\n1609\n458\n551\n437\n1858\n846\n436\n1004\n1639\n904\n904\n1556\n1566\n1285\n1519\n912\n1148\n922\n1990\n1424\n458\n571\n752\n1463\n1424\n1633\n1265\n1004\n672\n912\n1615\n1265\n540\n1514\n1424\n241\n12\n1014\n724\n742\n1519\n672\n1519\n1285\n940\n12\n1148\n727\n533\n1569\n540\n1148\n1639\n436\n846\n1514\n12\n1917\n1463\n1384\n727\n1615\n1424\n540\n848\n437\n1148\n1285\n1633\n162\n162\n1519\n1004\n1265\n1109\n1876\n162\n1876\n940\n533\n1443\n1285\n1650\n162\n1356\n1595\n1384\n436\n1443\n940\n912\n1615\n1285\n922\n727\n508\n1642\n904\n727\n436\n1053\n12\n1395\n1014\n571\n922\n1595\n1723\n1424\n1356\n1917\n1650\n1395\n1265\n703\n724\n1844\n1265\n540\n1424\n1395\n436\n1642\n1424\n1566\n1113\n1384\n1844\n1395\n533\n1053\n1449\n1595\n1511\n1449\n571\n170\n1566\n1384\n823\n1424\n1917\n1633\n1595\n1463\n940\n823\n775\n1858\n1723\n823\n1109\n846\n1844\n724\n912\n1443\n823\n241\n1595\n458\n1053\n724\n904\n742\n660\n540\n1463\n727\n1595\n653\n1443\n1443\n437\n727\n1569\n1556\n1113\n775\n1642\n1844\n1109\n1615\n727\n724\n912\n571\n660\n1265\n437\n1148\n846\n1511\n1463\n1639\n1285\n551\n533\n653\n922\n551\n1449\n1443\n1265\n703\n436\n1639\n1519\n1004\n1566\n1004\n533\n1727\n1004\n1511\n823\n458\n1858\n571\n904\n436\n922\n846\n1384\n1723\n1285\n1053\n1569\n1384\n1384\n912\n823\n508\n1356\n1443\n711\n1595\n1356\n170\n1569\n1609\n1285\n1994\n508\n703\n1633\n508\n1014\n823\n823\n458\n1937\n1449\n1285\n551\n366\n1650\n1395\n724\n1519\n436\n1463\n1384\n1642\n775\n940\n1356\n1265\n1356\n458\n904\n1876\n1148\n1511\n551\n775\n1615\n1395\n1449\n1511\n1858\n727\n1609\n1014\n1395\n540\n162\n1639\n846\n1917\n1514\n1443\n1519\n508\n1356\n1642\n540\n1917\n653\n823\n571\n540\n1650\n703\n1615\n1723\n162\n1424\n1395\n436\n170\n1384\n775\n571\n1519\n823\n724\n1844\n1113\n1004\n1639\n653\n1844\n940\n571\n727\n571\n660\n724\n436\n1994\n1556\n904\n1994\n912\n1113\n1384\n1463\n1511\n533\n1148\n436\n1514\n1994\n1148\n846\n1990\n940\n1148\n1395\n672\n703\n1650\n660\n1990\n571\n1519\n703\n458\n1449\n823\n1004\n437\n775\n1642\n775\n436\n1844\n458\n727\n1511\n742\n922\n1994\n1595\n1990\n1615\n1990\n653\n727\n1395\n458\n775\n1424\n533\n436\n1014\n1395\n1424\n1997\n703\n724\n1595\n703\n672\n533\n366\n752\n1569\n1615\n742\n1633\n1642\n660\n1639\n1609\n653\n571\n1443\n1004\n1014\n775\n1639\n540\n1384\n1615\n1569\n1937\n1443\n1556\n533\n1014\n922\n660\n170\n1642\n1633\n1514\n846\n1148\n1556\n1595\n1917\n703\n1723\n12\n508\n1876\n1642\n1727\n1642\n1356\n660\n533\n12\n742\n653\n742\n533\n540\n1004\n1727\n904\n1556\n1514\n1723\n940\n1384\n241\n1609\n366\n904\n1449\n1595\n1642\n1395\n846\n727\n846\n1609\n162\n1109\n940\n1556\n1990\n846\n366\n508\n571\n724\n571\n904\n1642\n1113\n742\n1424\n1556\n241\n436\n1265\n1014\n1595\n1642\n846\n1113\n775\n436\n1511\n1511\n912\n1514\n1723\n1876\n1639\n1113\n508\n1356\n1639\n1514\n366\n458\n653\n551\n653\n703\n1858\n904\n1723\n1113\n437\n1265\n660\n922\n940\n1113\n912\n1615\n508\n904\n1723\n1424\n1148\n1723\n1511\n458\n1449\n1519\n1987\n241\n1917\n162\n1876\n846\n458\n703\n904\n436\n1556\n660\n366\n1917\n1148\n1639\n1639\n366\n1876\n1148\n1463\n1395\n551\n912\n1876\n904\n922\n1053\n775\n742\n12\n1511\n366\n823\n922\n1615\n1727\n1014\n775\n1463\n1265\n1566\n508\n742\n1556\n540\n1511\n940\n1113\n1844\n653\n1395\n823\n653\n1569\n1053\n912\n1615\n1633\n1650\n1285\n508\n1148\n1639\n436\n1514\n1285\n660\n1642\n653\n1265\n12\n241\n904\n1858\n1917\n1113\n436\n241\n508\n1990\n1595\n904\n848\n1265\n1615\n1723\n1148\n1917\n571\n912\n1650\n1615\n1858\n1990\n1723\n1014\n1642\n1519\n162\n1650\n12\n727\n508\n1004\n1727\n1109\n1569\n1395\n660\n458\n540\n1285\n904\n1285\n1615\n436\n436\n571\n1384\n727\n533\n170\n1876\n1595\n1443\n1633\n436\n1449\n170\n775\n162\n1514\n1650\n703\n1650\n660\n1642\n436\n1633\n1595\n1443\n1511\n724\n458\n1514\n1595\n1109\n823\n1569\n1615\n1650\n1844\n1004\n1994\n1876\n437\n1990\n1556\n1395\n1727\n1053\n922\n533\n241\n1609\n170\n436\n823\n1511\n846\n752\n366\n1113\n1449\n190\n1642\n1727\n1424\n1511\n162\n922\n1519\n1449\n162\n162\n1990\n742\n1285\n1994\n1148\n162\n672\n1990\n1595\n1113\n1449\n436\n1113\n437\n703\n170\n1642\n922\n1514\n1514\n1994\n1113\n703\n540\n1595\n823\n1876\n904\n1650\n1384\n1424\n1633\n1844\n533\n1395\n1556\n703\n1639\n1265\n1727\n1633\n1595\n672\n775\n1014\n1990\n1356\n1595\n12\n1449\n533\n1566\n190\n912\n846\n846\n1642\n12\n551\n922\n1595\n366\n940\n653\n672\n571\n1519\n727\n1990\n1449\n940\n1844\n162\n1109\n672\n571\n940\n1014\n752\n1569\n912\n1917\n922\n1650\n672\n912\n533\n1109\n653\n912\n823\n1519\n1053\n1384\n241\n1723\n912\n1844\n1014\n571\n904\n437\n653\n742\n1443\n1424\n458\n1395\n703\n1113\n1858\n1642\n742\n775\n922\n922\n1395\n1727\n1449\n1356\n823\n724\n508\n1595\n922\n1566\n1285\n366\n1858\n672\n1844\n1424\n1014\n436\n1615\n672\n170\n1615\n1519\n1408\n742\n1285\n1994\n437\n1265\n1384\n672\n846\n1014\n672\n1148\n1285\n1384\n1265\n458\n436\n660\n1113\n1997\n162\n1990\n1858\n508\n1990\n170\n846\n1990\n571\n1395\n1642\n458\n1569\n703\n1004\n1004\n1395\n703\n940\n540\n1148\n1113\n1395\n1384\n1642\n660\n1990\n540\n660\n1642\n1633\n366\n1844\n703\n1463\n366\n1449\n571\n1556\n1463\n508\n1994\n1723\n1395\n1285\n724\n823\n1113\n1615\n653\n940\n1858\n1858\n846\n672\n1519\n1004\n1384\n12\n1556\n1723\n1443\n1443\n1642\n571\n1443\n571\n1639\n1285\n162\n241\n12\n660\n508\n940\n846\n846\n1650\n912\n366\n1609\n1633\n703\n1511\n1424\n742\n940\n162\n1876\n458\n940\n1395\n660\n1148\n1994\n1876\n436\n241\n1642\n1566\n912\n1917\n724\n724\n436\n912\n1633\n1723\n1569\n653\n940\n1844\n1997\n1994\n904\n1609\n904\n540\n1265\n436\n1424\n940\n241\n1395\n1113\n672\n823\n1727\n912\n904\n1609\n1723\n1917\n1727\n1858\n653\n1463\n437\n1650\n571\n533\n1395\n1519\n823\n1113\n366\n1265\n823\n1053\n1511\n1633\n1384\n1639\n1595\n912\n1615\n1014\n940\n1639\n1609\n703\n1285\n922\n1463\n437\n458\n1395\n1113\n775\n1917\n653\n241\n912\n823\n1514\n1556\n940\n1642\n660\n742\n727\n1395\n1519\n1511\n1844\n162\n1395\n1569\n672\n1285\n1633\n1615\n1633\n1566\n1424\n1004\n1511\n904\n551\n1463\n533\n1844\n436\n1449\n162\n1053\n437\n1384\n823\n1463\n1408\n241\n1004\n1014\n1642\n366\n1109\n1511\n846\n703\n1424\n1556\n1556\n1642\n922\n1723\n540\n508\n1514\n1569\n571\n1569\n742\n846\n1395\n1109\n1595\n1615\n928\n922\n1569\n1569\n1443\n1858\n727\n775\n1113\n1511\n170\n1727\n1723\n775\n1514\n540\n1876\n1053\n904\n912\n1650\n1994\n703\n1356\n1566\n1113\n1566\n366\n458\n940\n1723\n1443\n1994\n1595\n724\n1642\n1443\n366\n1990\n1642\n653\n724\n1443\n1876\n904\n846\n437\n1990\n1566\n1639\n940\n508\n912\n653\n1569\n846\n1014\n1642\n653\n1844\n1642\n703\n922\n458\n1650\n1569\n1519\n1569\n1917\n1723\n672\n727\n1285\n436\n1356\n940\n551\n703\n727\n533\n1109\n1569\n1633\n1595\n742\n1723\n940\n904\n1569\n724\n1858\n922\n1511\n1569\n1639\n660\n12\n1511\n162\n1642\n1876\n1463\n703\n1650\n1633\n1285\n1463\n940\n1014\n1384\n366\n458\n1514\n904\n653\n1650\n1424\n1285\n1650\n912\n1384\n775\n1844\n1109\n1113\n437\n1514\n162\n1876\n1727\n1053\n1014\n1511\n912\n12\n703\n1463\n1053\n660\n1642\n1384\n1384\n1650\n1384\n1004\n533\n458\n1633\n823\n1053\n1511\n1014\n727\n752\n922\n1642\n940\n12\n703\n540\n1990\n1285\n437\n1285\n1727\n1569\n703\n727\n912\n1356\n1876\n1463\n366\n1384\n1463\n1990\n912\n1395\n1566\n1650\n1113\n540\n1463\n1566\n1424\n1014\n752\n458\n1356\n1424\n241\n1449\n660\n742\n1566\n1113\n458\n12\n922\n1285\n660\n1514\n703\n540\n1844\n437\n1609\n1443\n1917\n724\n1569\n1424\n436\n904\n1990\n846\n1424\n1384\n1053\n660\n162\n775\n1519\n533\n241\n742\n1569\n724\n742\n940\n1650\n1642\n1384\n533\n1727\n366\n1994\n1463\n703\n1014\n922\n1990\n846\n672\n1113\n1109\n1463\n1443\n1109\n1449\n1395\n533\n1395\n533\n540\n904\n1053\n1844\n1727\n1014\n12\n724\n1609\n1053\n1014\n436\n653\n1463\n241\n1004\n437\n912\n1639\n458\n436\n922\n1285\n533\n1994\n1987\n1615\n1395\n241\n1609\n1113\n672\n1844\n533\n1014\n1876\n922\n1113\n1395\n703\n1511\n1514\n1285\n1004\n12\n1633\n1511\n1285\n1844\n1113\n1876\n1615\n1609\n1723\n1265\n823\n1384\n1285\n170\n1642\n672\n1514\n940\n1727\n846\n660\n12\n1566\n1633\n533\n436\n437\n775\n1994\n940\n571\n437\n653\n1639\n1987\n1595\n1053\n458\n1633\n571\n540\n1615\n1727\n1395\n742\n1994\n1395\n1113\n1844\n727\n12\n660\n12\n1556\n775\n1004\n846\n846\n904\n1356\n1408\n846\n1650\n551\n904\n458\n1569\n1285\n1511\n1265\n170\n1727\n508\n922\n727\n1723\n1463\n1109\n1285\n162\n1148\n551\n1595\n1463\n672\n1109\n724\n1639\n1443\n823\n1569\n551\n1876\n1566\n1994\n672\n660\n1566\n940\n436\n1569\n1650\n1514\n1109\n170\n508\n912\n571\n904\n727\n940\n551\n1004\n660\n1609\n1858\n1844\n775\n571\n823\n1595\n1990\n660\n1650\n742\n1609\n724\n1615\n1609\n922\n727\n672\n1109\n1511\n571\n846\n436\n1463\n1053\n1519\n1148\n940\n1384\n1113\n436\n660\n437\n458\n775\n912\n1994\n1556\n848\n241\n653\n1285\n1723\n1723\n1449\n1727\n1384\n1449\n1053\n1265\n1990\n1014\n672\n1356\n1876\n366\n1519\n1556\n703\n1609\n672\n1113\n1642\n1566\n241\n1642\n366\n1265\n1650\n1633\n1876\n1595\n1053\n672\n170\n437\n1650\n775\n1443\n1356\n1858\n775\n660\n1633\n823\n1265\n540\n1395\n912\n1511\n775\n1917\n458\n1449\n1148\n660\n1556\n1876\n724\n672\n823\n1650\n1844\n436\n1443\n1395\n904\n1937\n775\n1395\n703\n1014\n922\n1014\n1990\n1876\n928\n1014\n1723\n672\n1566\n1053\n1424\n1650\n922\n1569\n540\n653\n724\n162\n508\n775\n1566\n436\n540\n922\n1109\n775\n1595\n458\n823\n1609\n1609\n1639\n1109\n170\n1639\n1917\n1424\n940\n170\n1994\n1642\n1384\n1615\n571\n1384\n533\n940\n571\n727\n922\n1109\n1844\n1609\n1285\n1556\n1443\n1384\n1994\n1463\n1004\n1609\n904\n1556\n436\n436\n366\n1609\n742\n703\n1443\n1844\n846\n1990\n1265\n241\n1285\n1443\n1858\n1511\n724\n1463\n1356\n1727\n241\n551\n1463\n672\n1449\n727\n912\n1556\n1004\n1285\n1723\n846\n1723\n727\n1639\n1265\n458\n12\n1109\n162\n241\n1395\n533\n1556\n1727\n1511\n551\n1285\n1858\n1053\n1639\n1917\n437\n1113\n1443\n928\n1723\n1053\n1595\n1723\n1569\n653\n1633\n366\n1443\n1265\n508\n1443\n1609\n1727\n1994\n1844\n823\n1511\n1844\n727\n1014\n724\n1109\n660\n"
    referenceCode: |
      #include <bits/stdc++.h>
      using namespace std;

      // jump[b][i]: where a parcel from
      // office i is after 2^b days.
      int jump[30][2001];

      int main() {
        int n, q;
        cin >> n >> q;
        for (int i = 1; i <= n; i++)
          cin >> jump[0][i];
        for (int b = 1; b < 30; b++)
          for (int i = 1; i <= n; i++) {
            int half = jump[b - 1][i];
            jump[b][i] = jump[b - 1][half];
          }
        while (q--) {
          int s, k;
          cin >> s >> k;
          // One jump for each 1 bit of k.
          for (int b = 0; b < 30; b++)
            if ((k >> b) & 1) s = jump[b][s];
          cout << s << "\n";
        }
      }
    wrongCode: |
      #include <bits/stdc++.h>
      using namespace std;

      int jump[20][2001];

      int main() {
        int n, q;
        cin >> n >> q;
        for (int i = 1; i <= n; i++)
          cin >> jump[0][i];
        for (int b = 1; b < 20; b++)
          for (int i = 1; i <= n; i++) {
            int half = jump[b - 1][i];
            jump[b][i] = jump[b - 1][half];
          }
        while (q--) {
          int s, k;
          cin >> s >> k;
          for (int b = 0; b < 20; b++)
            if ((k >> b) & 1) s = jump[b][s];
          cout << s << "\n";
        }
      }
    slowCode: |
      #include <bits/stdc++.h>
      using namespace std;

      int t[2001];

      int main() {
        int n, q;
        cin >> n >> q;
        for (int i = 1; i <= n; i++)
          cin >> t[i];
        while (q--) {
          int s, k;
          cin >> s >> k;
          while (k--) s = t[s];
          cout << s << "\n";
        }
      }
    explanation: |-
      Build a table of where each office's parcel is after 1, 2, 4, 8, … days; each jump is two of the jumps before. Then split k into powers of two and make one jump for each. The number of levels depends on k, not on n: 10⁹ needs 30. Following the parcel day by day is far too slow.
    tags: [binary-lifting]
