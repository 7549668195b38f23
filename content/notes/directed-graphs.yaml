title: Directed graphs
level: 7
tags: [directed-graphs, graphs]
body: |
  In a town of one-way streets, each [edge](term:edge) is an arrow. A vertex's **in-degree** counts the arrows that enter it. Its **out-degree** counts those that leave.

  Every arrow has one start and one end, so both kinds add up to the number of edges. In an [adjacency matrix](term:adjacency-matrix), a row adds up to an out-degree, and a column to an in-degree.

  **There and back**

  You may be able to drive somewhere but not home again. A [strongly connected component](term:strongly-connected-component) is a group in which every vertex can reach every other, made as large as possible.

  ![Arrows run round 1, 2, 3 and 4, then lead from 3 to 5 and from 5 to 6. The ring is one component. Vertices 5 and 6 are each a component alone](note-strong-components)

  The vertices of a cycle always share a component. A vertex on no cycle is a component by itself.

  **What comes first?**

  Socks go on before shoes, and so do trousers. Draw an arrow for each rule. A [topological order](term:topological-order) lists the vertices so that every arrow points forwards.

  1. Take any vertex with in-degree 0.
  2. Remove it and its arrows.
  3. Repeat until no vertex is left.

  There may be several orders: socks and trousers can swap. If vertices remain but none has in-degree 0, the graph has a **cycle**, and no order works.

  [Depth-first search](term:depth-first-search) can find a cycle too. Look for an arrow to a vertex whose call has **not finished yet**. An arrow to a finished vertex is only a second way to get there.
example:
  code: |
    #include <iostream>
    #include <queue>
    #include <vector>
    using namespace std;

    vector<int> adj[101];
    int inDegree[101];

    int main() {
      // Prints a topological order.
      int n, from, to;
      cin >> n;
      while (cin >> from >> to) {
        adj[from].push_back(to);
        inDegree[to]++;
      }
      queue<int> ready;
      for (int v = 1; v <= n; v++)
        if (inDegree[v] == 0) ready.push(v);
      while (!ready.empty()) {
        int u = ready.front();
        ready.pop();
        cout << u << endl;
        for (int v : adj[u]) {
          inDegree[v]--;
          if (inDegree[v] == 0)
            ready.push(v);
        }
      }
      return 0;
    }
  input: |
    4
    3 1
    4 1
    1 2
  output: |
    3
    4
    1
    2
questions:
  - id: q1
    type: choice
    stem: Arrow i goes from `from[i]` to `to[i]`. The code prints the vertices that can come first in a topological order. What does it print?
    code: |
      int from[4] = {2, 2, 4, 1};
      int to[4] = {1, 3, 3, 5};
      int inDegree[6] = {};
      for (int i = 0; i < 4; i++)
        inDegree[to[i]]++;
      for (int v = 1; v <= 5; v++)
        if (inDegree[v] == 0) cout << v;
    options: ['35', '24', '124', '2']
    optionFormat: code
    answer: B
    check: output
    explanation: No arrow enters 2 or 4, so either can come first. No arrow leaves 3 or 5, so those are the ones that can come last.
  - id: q2
    type: choice
    stem: '`r[u][v]` is 1 if u can reach v. What fills the gap so that the code prints the strongly connected component of vertex 1?'
    code: |
      int r[4][4] = {{1, 1, 1, 1},
                     {0, 1, 1, 1},
                     {0, 1, 1, 1},
                     {0, 0, 0, 1}};
      for (int v = 0; v < 4; v++)
        if (____) cout << v;
    options: ['r[1][v]', 'r[v][1]', 'r[1][v] || r[v][1]', 'r[1][v] && r[v][1]']
    optionFormat: code
    answer: D
    check: fill
    prints: '12'
    explanation: You must be able to get there and back. Vertex 1 reaches 3, but 3 cannot return. Vertex 0 reaches 1, but 1 cannot reach 0.
  - id: q3
    type: choice
    stem: '`g[u][v]` is 1 if an arrow goes from u to v. What fills the gap so that the code prints the in-degree of vertex 0?'
    code: |
      int g[3][3] = {{0, 1, 1},
                     {0, 0, 0},
                     {1, 1, 0}};
      int total = 0;
      for (int i = 0; i < 3; i++)
        total += ____;
      cout << total;
    options: ['g[i][0]', 'g[0][i]', 'g[i][i]', 'g[i][0] + g[0][i]']
    optionFormat: code
    answer: A
    check: fill
    prints: '1'
    explanation: Column 0 holds the arrows that end at vertex 0, and only vertex 2 sends one. Row 0 holds the two arrows that leave it.
