title: Degrees and routes
level: 7
tags: [graph-properties, graphs]
body: |
  You can learn a lot about an undirected [graph](term:graph) just by counting.

  ![A, B and C form a triangle, and D hangs from C. Their degrees are 2, 2, 3 and 1, which add up to 8, twice the 4 edges](note-graph-degrees)

  Every edge has two ends, so the [degrees](term:degree) add up to **twice the number of edges**. That total is always even.

  - Joining every pair of n vertices takes n(n − 1) ÷ 2 edges. This is a **complete graph**.
  - A connected graph with no cycles is a [tree](term:tree). It has n − 1 edges.
  - With no cycles, each edge joins two [components](term:connected-component) into one. So m edges leave n − m components.

  **Every edge once**

  A snowplough wants to clear each road exactly once. Its route is an [Euler path](term:euler-path) (say "OY-ler").

  Driving through a vertex uses two edges, one in and one out. So a vertex of **odd** degree must be where the plough starts or stops. In a connected graph, count the odd vertices.

  | Odd vertices | Euler path |
  | --- | --- |
  | 0 | Start anywhere, and end there too |
  | 2 | Start at one, and end at the other |
  | More | There is none |

  Above, C and D are odd. The plough can drive C, A, B, C, D.

  **Two colours**

  Can you paint the vertices red and blue so that every edge joins different colours? If so, the graph is [bipartite](term:bipartite-graph).

  Search each component, and give every new neighbour the opposite colour. This fails only if some cycle has an odd length, like the triangle above.

  **Several starts**

  To find each vertex's distance from its nearest fire station, put **all** the stations in the queue at distance 0. Then run one [breadth-first search](term:breadth-first-search).

  A search takes O(n + m) time with lists. With a matrix it reads a whole row for each vertex, which takes O(n²).
example:
  code: |
    #include <iostream>
    using namespace std;

    int degree[101];

    int main() {
      // The graph must be connected.
      int n, u, v, oddCount = 0;
      cin >> n;
      while (cin >> u >> v) {
        degree[u]++;
        degree[v]++;
      }
      for (int i = 1; i <= n; i++)
        oddCount += degree[i] % 2;
      cout << oddCount << " odd" << endl;
      if (oddCount <= 2)
        cout << "Euler path" << endl;
      else
        cout << "No Euler path" << endl;
      return 0;
    }
  input: |
    4
    1 2
    2 3
    3 1
    3 4
  output: |
    2 odd
    Euler path
questions:
  - id: q1
    type: choice
    stem: This code joins every pair of 6 vertices. What does it print?
    code: |
      int edges = 0, degreeSum = 0;
      for (int u = 1; u <= 6; u++)
        for (int v = u + 1; v <= 6; v++) {
          edges++;
          degreeSum += 2;
        }
      cout << edges << " " << degreeSum;
    options: ['30 60', '21 42', '15 30', '36 72']
    optionFormat: code
    answer: C
    check: output
    explanation: Each of the 6 vertices has degree 5, so the degrees add up to 30. That counts every edge from both ends, so there are 15 edges.
  - id: q2
    type: choice
    stem: These are the degrees of vertices 0 to 5 in a connected graph. What fills the gap so that the code prints the two ends of an Euler path?
    code: |
      int d[6] = {2, 3, 4, 2, 1, 2};
      for (int v = 0; v < 6; v++)
        if (____) cout << v;
    options: ['d[v] % 2 == 1', 'd[v] == 1', 'd[v] % 2 == 0', 'd[v] >= 3']
    optionFormat: code
    answer: A
    check: fill
    prints: '14'
    explanation: The ends are the two vertices of odd degree, 1 and 4. An end need not have degree 1, since the path may also pass through it on the way.
  - id: q3
    type: choice
    stem: Seven vertices form a ring. This code colours them 0 and 1 in turn, then counts the edges whose ends match. What does it print?
    code: |
      int clashes = 0;
      for (int u = 0; u < 7; u++) {
        int v = (u + 1) % 7;
        if (u % 2 == v % 2) clashes++;
      }
      cout << clashes;
    options: ['0', '3', '7', '1']
    optionFormat: code
    answer: D
    check: output
    explanation: The colours take turns until the ring closes. Vertices 6 and 0 are neighbours, and both have colour 0. A ring of odd length is never bipartite.
