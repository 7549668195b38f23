unit: graphs
order: 2
title: Exploring a graph
summary: Find out who can reach whom, and in how many steps.
durationMin: 10
level: 7
tags: [graphs, dfs, bfs]
requiredUnits: [arrays, functions]
animations: [flood-fill, maze-bfs]
pages:
  - id: pass-it-on
    kind: explain
    title: Pass it on
    body: |
      You tell your friends a joke. They tell their friends, who tell theirs. Who hears it in the end?

      This is [flood fill](term:flood-fill) on a [graph](term:graph). Instead of four neighbouring cells, each [vertex](term:vertex) has a list of neighbours.

      Friendships can form a ring, called a **cycle**. The joke could go round it for ever! So keep a `seen` array, and never visit a vertex twice.
  - id: follow-the-joke
    kind: example
    title: Follow the joke
    body: |
      The braces fill in the neighbours of vertices 0 to 6. We do not use vertex 0.

      This [depth-first search](term:depth-first-search) follows 2 on to 4 before it comes back for 3. Vertices 5 and 6 never hear the joke.
    code: |
      #include <iostream>
      #include <vector>
      using namespace std;

      vector<int> adj[7] = {{}, {2, 3},
        {1, 4}, {1}, {2}, {6}, {5}};
      bool seen[7];

      void visitVertex(int u) {
        seen[u] = true;
        cout << u << " ";
        for (int v : adj[u])
          if (!seen[v]) visitVertex(v);
      }

      int main() {
        visitVertex(1);
        return 0;
      }
    output: "1 2 4 3 "
  - id: practice-1
    kind: exercise
    item:
      type: choice
      stem: |
        A graph has the edges 1–2, 1–3, 2–5 and 3–4. DFS starts at 1 and tries smaller neighbours first. In what order does it visit?
      options:
        - '1, 2, 3, 4, 5'
        - '1, 2, 3, 5, 4'
        - '1, 3, 4, 2, 5'
        - '1, 2, 5, 3, 4'
      answer: D
      explanation: |
        From 2 it goes deeper, to 5, before it returns to try 3. The order 1, 2, 3, 5, 4 is breadth-first.
  - id: groups-and-distances
    kind: explain
    title: Groups and distances
    body: |
      The vertices that one search reaches form a [connected component](term:connected-component).

      ![Vertices 1 to 4 form one component, and 5 and 6 another](algorithm-components)

      To count components, loop over the vertices. Start a new search from each one that is still unseen, just as you counted islands.

      [Breadth-first search](term:breadth-first-search) reaches the same vertices, nearest first. So it also tells you the fewest edges to each. With lists, both searches take O(n + m) time for n vertices and m edges.
  - id: how-many-tellings
    kind: example
    title: How many tellings?
    body: |
      Here is BFS on the same graph. Each line shows a vertex and its distance from vertex 1. This time 3 comes before 4.
    code: |
      #include <iostream>
      #include <queue>
      #include <vector>
      using namespace std;

      vector<int> adj[7] = {{}, {2, 3},
        {1, 4}, {1}, {2}, {6}, {5}};

      int main() {
        vector<int> dist(7, -1);
        queue<int> q;
        q.push(1);
        dist[1] = 0;
        while (!q.empty()) {
          int u = q.front();
          q.pop();
          cout << u << ": " << dist[u] << endl;
          for (int v : adj[u]) {
            if (dist[v] != -1) continue;
            dist[v] = dist[u] + 1;
            q.push(v);
          }
        }
        return 0;
      }
    output: |
      1: 0
      2: 1
      3: 1
      4: 2
  - id: practice-2
    kind: exercise
    item:
      type: blank
      stem: |
        A graph has vertices 1 to 6, and the edges 1–2, 2–3 and 4–5. How many connected components does it have?
      answer: '3'
      explanation: |
        They are 1, 2, 3, then 4, 5, and then 6 by itself. A vertex with no edges is a component too.
  - id: write-it
    kind: exercise
    item:
      type: program
      title: Treehouse bridges
      stem: |
        There are n treehouses and m rope bridges. You can cross a bridge either way. You want to be able to get from any treehouse to any other without climbing down. What is the fewest new bridges you must build?
      inputFormat: The first line has n and m. Each of the next m lines has the two treehouses that a bridge joins.
      outputFormat: The fewest new bridges.
      constraints: 1 ≤ n ≤ 200, 0 ≤ m ≤ 500, and treehouses are numbered from 1.
      samples:
        - input: |
            5 2
            1 2
            4 5
          expected: "2\n"
        - input: |
            3 3
            1 2
            2 3
            1 3
          expected: "0\n"
      tests:
        - input: |
            1 0
          expected: "0\n"
        - input: |
            6 0
          expected: "5\n"
        - input: |
            2 1
            2 1
          expected: "0\n"
        - input: |
            4 3
            1 2
            2 3
            3 1
          expected: "1\n"
        - input: |
            6 6
            1 2
            2 3
            3 1
            4 5
            5 6
            6 4
          expected: "1\n"
        - input: |
            4 3
            4 1
            4 2
            4 3
          expected: "0\n"
        - generate: |
            200 500
            {graph 200 500}
          expected: "0\n"
        - generate: |
            200 150
            {graph 90 150}
          expected: "110\n"
      hints:
        - Count the connected components first.
        - One new bridge can join two components into one. How many joins leave just one?
      referenceCode: |
        #include <iostream>
        #include <vector>
        using namespace std;

        vector<int> adj[201];
        bool seen[201];

        void visitVertex(int u) {
          seen[u] = true;
          for (int v : adj[u])
            if (!seen[v]) visitVertex(v);
        }

        int main() {
          int n, m, groups = 0;
          cin >> n >> m;
          for (int i = 0; i < m; i++) {
            int u, v;
            cin >> u >> v;
            adj[u].push_back(v);
            adj[v].push_back(u);
          }
          // Each search marks one component.
          for (int u = 1; u <= n; u++) {
            if (seen[u]) continue;
            groups++;
            visitVertex(u);
          }
          cout << groups - 1 << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        #include <vector>
        using namespace std;

        vector<int> adj[201];
        bool seen[201];

        void visitVertex(int u) {
          seen[u] = true;
          for (int v : adj[u])
            if (!seen[v]) visitVertex(v);
        }

        int main() {
          int n, m, groups = 0;
          cin >> n >> m;
          for (int i = 0; i < m; i++) {
            int u, v;
            cin >> u >> v;
            adj[u].push_back(v);
          }
          for (int u = 1; u <= n; u++) {
            if (seen[u]) continue;
            groups++;
            visitVertex(u);
          }
          cout << groups - 1 << endl;
          return 0;
        }
      explanation: |
        Each new bridge lowers the number of components by one at most. So you need one bridge fewer than there are components.
  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - DFS and BFS both work on adjacency lists.
      - Mark vertices so that cycles cannot trap you.
      - One search covers one connected component.
      - BFS also finds the fewest edges to each vertex.
quiz:
  - id: q1
    type: truefalse
    stem: |
      From the same start, DFS can reach vertices that BFS cannot.
    answer: false
    explanation: |
      Both follow every edge they can. Going deep changes the order of the visits, not which vertices are reached.
  - id: q2
    type: choice
    stem: |
      These edges are one-way. What is printed?
    code: |
      vector<int> adj[5] = {{}, {2}, {3},
                            {2}, {1}};
      bool seen[5];
      void visitVertex(int u) {
        seen[u] = true;
        cout << u;
        for (int v : adj[u])
          if (!seen[v]) visitVertex(v);
      }
      int main() {
        visitVertex(1);
      }
    options:
      - '123'
      - '1234'
      - '1232'
      - '12'
    optionFormat: code
    answer: A
    check: output
    explanation: |
      The edge from 3 leads back to 2, which is already seen. Vertex 4 has an edge to 1, but no edge leads to 4.
  - id: q3
    type: blank
    stem: |
      Six vertices form a ring: 1–2, 2–3, 3–4, 4–5, 5–6 and 6–1. What distance does BFS from vertex 1 give to vertex 5?
    answer: '2'
    explanation: |
      It goes through 6. The route through 2, 3 and 4 has four edges, and BFS finds the shorter one first.
  - id: q4
    type: choice
    stem: |
      You want the route with the fewest flights between two airports. Which tool fits?
    options:
      - 'The first route DFS finds'
      - 'Counting the components'
      - 'Sorting airports by degree'
      - 'Breadth-first search'
    answer: D
    explanation: |
      BFS tries every one-flight trip, then every two-flight trip, and so on. The first route DFS finds may wander.
  - id: q5
    type: truefalse
    stem: |
      Adding an edge between two vertices of the same component leaves the number of components unchanged.
    answer: true
    explanation: |
      They could already reach each other. The count drops only when an edge joins two different components.
