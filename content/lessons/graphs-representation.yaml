unit: graphs
order: 1
title: Dots and lines
summary: Store maps and friendships in a program.
durationMin: 9
level: 7
tags: [graphs]
requiredUnits: [loops, arrays, grids]
animations: [dijkstra]
pages:
  - id: who-is-joined-to-whom
    kind: explain
    title: Who is joined to whom?
    body: |
      Four islands are joined by bridges. Their shapes do not matter. We only care which is joined to which, so we draw dots and lines.

      ![Four vertices and four edges, with each vertex's neighbours](algorithm-graph)

      This is a [graph](term:graph). Each dot is a [vertex](term:vertex), and several are **vertices**. Each line is an [edge](term:edge). The number of edges at a vertex is its [degree](term:degree).

      One way to store a graph is a table called an [adjacency matrix](term:adjacency-matrix). A 1 in row u, column v means an edge joins them.
  - id: a-table-of-bridges
    kind: example
    title: A table of bridges
    body: |
      Each input line is a bridge. You can cross it both ways, so we fill in two cells. A graph like this is **undirected**.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int joined[5][5] = {};
        for (int i = 0; i < 4; i++) {
          int u, v;
          cin >> u >> v;
          joined[u][v] = 1;
          joined[v][u] = 1;
        }
        for (int u = 1; u <= 4; u++) {
          for (int v = 1; v <= 4; v++)
            cout << joined[u][v] << " ";
          cout << endl;
        }
        return 0;
      }
    input: |
      1 2
      1 3
      2 3
      3 4
    output: "0 1 1 0 \n1 0 1 0 \n1 1 0 1 \n0 0 1 0 \n"
  - id: practice-1
    kind: exercise
    item:
      type: blank
      stem: |
        A graph has the edges 1–2, 2–3, 2–5 and 4–5. What is the degree of vertex 2?
      answer: '3'
      explanation: |
        It is joined to 1, 3 and 5. The edge 1–2 counts too, although the 2 is written second.
  - id: just-list-the-neighbours
    kind: explain
    title: Just list the neighbours
    body: |
      With 10,000 islands, a matrix needs 100 million cells. Nearly all of them would be 0.

      An [adjacency list](term:adjacency-list) stores only the real neighbours. Make an array with one vector for each vertex:

      ```cpp
      vector<int> adj[5];
      ```

      `adj[3]` is the list of vertex 3's neighbours.

      In a **directed** graph, each edge is a one-way street. Then you add it only to the list of the vertex it leaves.
  - id: lists-of-neighbours
    kind: example
    title: Lists of neighbours
    body: |
      These are the same bridges. `for (int v : adj[u])` is a short way to loop through a vector. It gives `v` each value in turn.
    code: |
      #include <iostream>
      #include <vector>
      using namespace std;

      int main() {
        vector<int> adj[5];
        for (int i = 0; i < 4; i++) {
          int u, v;
          cin >> u >> v;
          adj[u].push_back(v);
          adj[v].push_back(u);
        }
        for (int u = 1; u <= 4; u++) {
          cout << u << ":";
          for (int v : adj[u]) cout << " " << v;
          cout << endl;
        }
        return 0;
      }
    input: |
      1 2
      1 3
      2 3
      3 4
    output: |
      1: 2 3
      2: 1 3
      3: 1 2 4
      4: 3
  - id: practice-2
    kind: exercise
    item:
      type: choice
      stem: |
        A one-way street goes from 2 to 5. How do you add it to an adjacency list?
      options:
        - '`adj[2].push_back(5);`'
        - '`adj[5].push_back(2);`'
        - '`adj[2][5] = 1;`'
        - '`adj[2] = 5;`'
      answer: A
      explanation: |
        The list for 2 says where you can go from 2. Writing `adj[2][5] = 1` is how you would fill in a matrix.
  - id: write-it
    kind: exercise
    item:
      type: program
      title: Pen pals
      stem: |
        A club has n members, numbered from 1. There are m pairs of pen pals, who write to each other. Find the member with the most pen pals. If several tie, choose the smallest number.
      inputFormat: The first line has n and m. Each of the next m lines has a pair, u and v. No pair is repeated, and u is never v.
      outputFormat: The member's number, then how many pen pals they have.
      constraints: 1 ≤ n ≤ 100, 0 ≤ m ≤ 500
      samples:
        - input: |
            4 4
            1 2
            1 3
            2 3
            3 4
          expected: "3 3"
        - input: |
            3 1
            2 3
          expected: "2 1"
      tests:
        - input: |
            1 0
          expected: "1 0"
        - input: |
            5 0
          expected: "1 0"
        - input: |
            2 1
            2 1
          expected: "1 1"
        - input: |
            5 4
            1 5
            2 5
            3 5
            4 5
          expected: "5 4"
        - input: |
            4 4
            1 2
            2 3
            3 4
            4 1
          expected: "1 2"
        - input: |
            6 3
            6 4
            4 5
            1 2
          expected: "4 2"
        - generate: |
            100 500
            {graph 100 500}
          expected: "3 22"
        - generate: |
            30 29
            {tree 30}
          expected: "2 4"
      hints:
        - Members are vertices and pairs are edges. You are looking for the biggest degree.
        - Add each edge to both lists. The degree of u is `adj[u].size()`.
      referenceCode: |
        #include <iostream>
        #include <vector>
        using namespace std;

        vector<int> adj[101];

        int main() {
          int n, m, best = 1;
          cin >> n >> m;
          for (int i = 0; i < m; i++) {
            int u, v;
            cin >> u >> v;
            // Store both directions.
            adj[u].push_back(v);
            adj[v].push_back(u);
          }
          for (int u = 2; u <= n; u++)
            if (adj[u].size() > adj[best].size())
              best = u;
          cout << best << " " << adj[best].size();
          return 0;
        }
      wrongCode: |
        #include <iostream>
        #include <vector>
        using namespace std;

        vector<int> adj[101];

        int main() {
          int n, m, best = 1;
          cin >> n >> m;
          for (int i = 0; i < m; i++) {
            int u, v;
            cin >> u >> v;
            adj[u].push_back(v);
          }
          for (int u = 2; u <= n; u++)
            if (adj[u].size() > adj[best].size())
              best = u;
          cout << best << " " << adj[best].size();
          return 0;
        }
      explanation: |
        Each pair gives both members a pen pal. Changing `best` only for a strictly bigger degree keeps the smallest number in a tie.
  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - A graph is vertices joined by edges.
      - A matrix says at once whether two vertices are joined.
      - Adjacency lists save room when there are few edges.
      - Store an undirected edge in both directions.
quiz:
  - id: q1
    type: blank
    stem: |
      An undirected graph has 6 edges. What do the degrees of all its vertices add up to?
    answer: '12'
    explanation: |
      Every edge has two ends, and adds 1 to the degree at each. So the total is twice 6.
  - id: q2
    type: choice
    stem: |
      A map has 50,000 towns and 80,000 roads. Which is the better way to store it, and why?
    options:
      - 'A matrix, as it uses less memory'
      - 'Lists, as a matrix cannot hold towns'
      - 'Lists, as they store only real roads'
      - 'A matrix, as lists cannot hold two-way roads'
    answer: C
    explanation: |
      The lists need 160,000 entries. A matrix would need 2.5 billion cells, whether the roads exist or not.
  - id: q3
    type: truefalse
    stem: |
      In a directed graph, an edge from 1 to 2 means you can also travel from 2 to 1.
    answer: false
    explanation: |
      A directed edge goes one way. Coming back needs an edge of its own.
  - id: q4
    type: choice
    stem: |
      What does this print?
    code: |
      vector<int> adj[4];
      adj[1].push_back(3);
      adj[2].push_back(1);
      adj[1].push_back(2);
      for (int v : adj[1]) cout << v << " ";
    options:
      - '2 3'
      - '3 2'
      - '3 1 2'
      - '0 1'
    optionFormat: code
    answer: B
    check: output
    explanation: |
      Only 3 and 2 were added to vertex 1's list. A vector keeps them in the order they arrived, and does not sort them.
  - id: q5
    type: truefalse
    stem: |
      Moving the dots around in a drawing leaves the graph the same, as long as the same pairs are joined.
    answer: true
    explanation: |
      A graph records only the connections. Two drawings can look quite different and still have the same lists.
