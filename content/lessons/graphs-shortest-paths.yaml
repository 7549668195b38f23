unit: graphs
order: 3
title: The quickest route
summary: Find shortest paths when roads have different lengths.
durationMin: 10
level: 8
tags: [shortest-paths, graphs]
requiredUnits: [arrays, functions, structs, grids]
animations: [dijkstra]
pages:
  - id: not-all-roads-are-equal
    kind: explain
    title: Not all roads are equal
    body: |
      On this map, each road shows how many minutes it takes. That number is its [edge weight](term:edge-weight).

      ![Four towns, with the quickest route going 1, 3, 2, 4](algorithm-weighted-graph)

      The direct road from 1 to 2 takes 7 minutes. Going through 3 takes only 5. Counting edges is no longer enough.

      Let `dist[v]` be the best time found so far to town v. If a road gives a quicker way there, lower it. That step is called [relaxation](term:relaxation).
  - id: try-a-short-cut
    kind: example
    title: Try a short cut
    body: |
      We know a 7 minute route to town 2 and a 2 minute route to town 3. Does the 3 minute road between them help?
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int dist[4] = {0, 0, 7, 2};
        int u = 3, v = 2, minutes = 3;
        if (dist[u] + minutes < dist[v])
          dist[v] = dist[u] + minutes;
        cout << dist[v] << endl;
        return 0;
      }
    output: "5\n"
  - id: practice-1
    kind: exercise
    item:
      type: blank
      stem: |
        `dist[u]` is 6 and `dist[v]` is 9. A road of weight 4 goes from u to v. What is `dist[v]` after trying it?
      answer: '9'
      explanation: |
        The new route takes 6 + 4 = 10, which is worse. Relaxation only ever lowers a distance.
  - id: nearest-first
    kind: explain
    title: Nearest first
    body: |
      [Dijkstra's algorithm](term:dijkstra-algorithm) (say "DIKE-stra") gives the start a distance of 0. Every other town gets a huge one, `INF`, meaning "no route yet". Then it repeats:

      1. Pick the unfinished town with the smallest distance.
      2. Mark it finished, and relax all its roads.

      Why is that town's distance final? Any other route must pass through an unfinished town that is at least as far away. Driving on from there cannot take time off.

      That is true only if **no weight is negative**.
  - id: all-the-quickest-times
    kind: example
    title: All the quickest times
    body: |
      `w` is an [adjacency matrix](term:adjacency-matrix) of minutes, with 0 for no road. The unused town 0 stays at `INF`, so any town we can reach beats it. The two nested loops take O(n²) time.
    code: |
      #include <algorithm>
      #include <iostream>
      #include <vector>
      using namespace std;

      const int INF = 1000000000;
      int w[5][5] = {{},
        {0, 0, 7, 2, 0},
        {0, 7, 0, 3, 1},
        {0, 2, 3, 0, 8},
        {0, 0, 1, 8, 0}};
      bool done[5];

      int main() {
        vector<int> dist(5, INF);
        dist[1] = 0;
        for (int i = 0; i < 4; i++) {
          int u = 0;
          for (int v = 1; v <= 4; v++)
            if (!done[v] && dist[v] < dist[u])
              u = v;
          done[u] = true;
          cout << u << ": " << dist[u] << endl;
          for (int v = 1; v <= 4; v++)
            if (w[u][v] > 0)
              dist[v] = min(dist[v],
                            dist[u] + w[u][v]);
        }
        return 0;
      }
    output: |
      1: 0
      3: 2
      2: 5
      4: 6
  - id: a-faster-way-to-pick
    kind: example
    title: A faster way to pick
    body: |
      On a huge map, scanning for the nearest town is slow. A [priority queue](term:priority-queue) does that job in O(log n) time.

      Its `top()` is normally the **biggest** value. Store each distance with a minus sign, and the nearest comes out first.
    code: |
      #include <iostream>
      #include <queue>
      using namespace std;

      int main() {
        priority_queue<int> waiting;
        waiting.push(-7);
        waiting.push(-2);
        waiting.push(-5);
        while (!waiting.empty()) {
          cout << -waiting.top() << " ";
          waiting.pop();
        }
        return 0;
      }
    output: "2 5 7 "
  - id: practice-2
    kind: exercise
    item:
      type: choice
      stem: |
        Dijkstra's algorithm has finished town 1. Towns 2, 3, 4 and 5 have distances 9, 4, `INF` and 6. Which is finished next?
      options:
        - 'Town 2'
        - 'Town 3'
        - 'Town 4'
        - 'Town 5'
      answer: B
      explanation: |
        It has the smallest distance, 4. Town 2 has the smallest number, but its 9 might still be improved.
  - id: write-it
    kind: exercise
    item:
      type: program
      title: The soup delivery
      stem: |
        You are cycling from house 1 to house n with a pot of hot soup. There are m two-way lanes, and each takes a known number of minutes. How soon can you arrive?
      inputFormat: The first line has n and m. Each of the next m lines has two different houses and the lane's minutes. At most one lane joins any two houses.
      outputFormat: The fewest minutes, or -1 if there is no route.
      constraints: 1 ≤ n ≤ 100, 0 ≤ m ≤ 500, and each lane takes 1 to 99 minutes.
      samples:
        - input: |
            3 3
            1 3 9
            1 2 2
            2 3 4
          expected: "6"
        - input: |
            3 1
            1 2 5
          expected: "-1"
      tests:
        - input: |
            1 0
          expected: "0"
        - input: |
            2 0
          expected: "-1"
        - input: |
            2 1
            2 1 99
          expected: "99"
        - input: |
            4 5
            1 2 7
            1 3 2
            3 2 3
            2 4 1
            3 4 8
          expected: "6"
        - input: |
            4 4
            1 2 1
            2 4 50
            1 3 5
            3 4 5
          expected: "10"
        - input: |
            5 3
            1 2 1
            3 4 1
            4 5 1
          expected: "-1"
        - generate: |
            100 500
            {graph 100 500 1 99}
          expected: "51"
        - generate: |
            80 100
            {graph 80 100 1 99}
          expected: "224"
      hints:
        - Store each lane in both directions in a matrix. Start every distance at `INF`, except `dist[1]`.
        - Repeatedly finish the nearest unfinished house and relax its lanes. If `dist[n]` stays at `INF`, print -1.
      referenceCode: |
        #include <algorithm>
        #include <iostream>
        #include <vector>
        using namespace std;

        const int INF = 1000000000;
        int w[101][101];
        bool done[101];

        int main() {
          int n, m;
          cin >> n >> m;
          for (int i = 0; i < m; i++) {
            int u, v;
            cin >> u >> v;
            cin >> w[u][v];
            w[v][u] = w[u][v];
          }
          vector<int> dist(n + 1, INF);
          dist[1] = 0;
          for (int i = 0; i < n; i++) {
            int u = 0;
            for (int v = 1; v <= n; v++)
              if (!done[v] && dist[v] < dist[u])
                u = v;
            // u == 0: the rest are unreachable.
            if (u == 0) break;
            done[u] = true;
            for (int v = 1; v <= n; v++)
              if (w[u][v] > 0)
                dist[v] = min(dist[v],
                              dist[u] + w[u][v]);
          }
          if (dist[n] == INF) cout << -1;
          else cout << dist[n];
          return 0;
        }
      wrongCode: |
        #include <algorithm>
        #include <iostream>
        #include <vector>
        using namespace std;

        const int INF = 1000000000;
        int w[101][101];
        bool done[101];

        int main() {
          int n, m;
          cin >> n >> m;
          for (int i = 0; i < m; i++) {
            int u, v;
            cin >> u >> v;
            cin >> w[u][v];
          }
          vector<int> dist(n + 1, INF);
          dist[1] = 0;
          for (int i = 0; i < n; i++) {
            int u = 0;
            for (int v = 1; v <= n; v++)
              if (!done[v] && dist[v] < dist[u])
                u = v;
            if (u == 0) break;
            done[u] = true;
            for (int v = 1; v <= n; v++)
              if (w[u][v] > 0)
                dist[v] = min(dist[v],
                              dist[u] + w[u][v]);
          }
          if (dist[n] == INF) cout << -1;
          else cout << dist[n];
          return 0;
        }
      explanation: |
        No lane takes negative time, so Dijkstra's algorithm is safe. A house with no route is never relaxed, and keeps its `INF`.
  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - Relaxing an edge keeps the smaller of the old and new distances.
      - Dijkstra's algorithm always finishes the nearest unfinished vertex.
      - It needs weights that are not negative.
      - A priority queue finds the nearest vertex quickly.
quiz:
  - id: q1
    type: blank
    stem: |
      Roads take these times: A–B 4, A–C 1, C–B 2, B–D 5 and C–D 9. What is the shortest time from A to D?
    answer: '8'
    explanation: |
      Go A, C, B, D for 1 + 2 + 5. Going A, B, D uses fewer roads, but takes 9.
  - id: q2
    type: truefalse
    stem: |
      The first distance that Dijkstra's algorithm writes for a vertex is always its final one.
    answer: false
    explanation: |
      A later short cut may lower it. It becomes final only when that vertex is picked as the nearest.
  - id: q3
    type: choice
    stem: |
      Which of these can make Dijkstra's algorithm give a wrong answer?
    options:
      - 'A cycle of three roads'
      - 'Two roads of equal weight'
      - 'An edge with a negative weight'
      - 'A one-way road'
    answer: C
    explanation: |
      A negative edge could improve a vertex after it has been finished. Going round a cycle of ordinary roads only adds time.
  - id: q4
    type: choice
    stem: |
      What does this print?
    code: |
      priority_queue<int> q;
      q.push(3);
      q.push(8);
      q.push(5);
      q.push(1);
      q.pop();
      cout << q.top();
    options:
      - '8'
      - '5'
      - '3'
      - '1'
    optionFormat: code
    answer: B
    check: output
    explanation: |
      `pop` removes the biggest value, 8, which leaves 5 on top. An ordinary queue would remove the 3 and show 8.
  - id: q5
    type: truefalse
    stem: |
      If every edge has weight 1, BFS and Dijkstra's algorithm find the same distances.
    answer: true
    explanation: |
      A route's total weight is then just its number of edges. So the lightest route is also the one with the fewest edges.
