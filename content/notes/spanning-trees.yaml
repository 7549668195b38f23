title: Minimum spanning trees
level: 8
tags: [spanning-trees]
body: |
  Four villages need to be joined by cable, and each possible cable has a price. The cheapest way to join them all is a [minimum spanning tree](term:minimum-spanning-tree).

  It never has a cycle, since you could drop one edge of a cycle and stay joined. For n [vertices](term:vertex), it has exactly **n − 1** [edges](term:edge). The graph must be connected.

  ![Edges 1 to 2 costing 1, 2 to 3 costing 2, and 3 to 4 costing 4 are chosen. Edges 1 to 3 costing 3, and 1 to 4 costing 5 are not. The total is 7](note-spanning-tree)

  Both of the usual methods are [greedy](term:greedy-algorithm).

  **Kruskal: cheapest edge first**

  Sort the edges by price. Take each in turn, but skip it if its ends are already joined. Above, we take 1 and 2, skip 3, and take 4.

  A [disjoint-set union](term:disjoint-set) tracks the groups. Each group has a leader, and two vertices are joined if they have the same leader. With m edges, the time is O(m log m). This suits graphs with few edges.

  **Prim: grow one tree**

  Start at any vertex. Keep adding the cheapest edge that leads from the tree to a new vertex. With a matrix, this takes O(n²), which suits graphs with many edges.

  Both methods give the **same total**. If all the prices differ, there is only one such tree. With ties, there may be several.

  The tree has the lowest total price. It does not always give the shortest route between two villages.
example:
  code: |
    #include <iostream>
    using namespace std;

    int leader[5] = {0, 1, 2, 3, 4};

    int findLeader(int v) {
      if (leader[v] != v)
        leader[v] = findLeader(leader[v]);
      return leader[v];
    }

    int main() {
      // Edges arrive cheapest first.
      int u, v, price, total = 0;
      while (cin >> u >> v >> price) {
        int a = findLeader(u);
        int b = findLeader(v);
        if (a == b) continue;  // a cycle
        leader[a] = b;
        total += price;
        cout << u << "-" << v << endl;
      }
      cout << "total " << total << endl;
      return 0;
    }
  input: |
    1 2 1
    2 3 2
    1 3 3
    3 4 4
    1 4 5
  output: |
    1-2
    2-3
    3-4
    total 7
questions:
  - id: q1
    type: choice
    stem: A graph has these edges and prices. P–Q is 2, Q–R is 3, P–R is 4, R–S is 6 and Q–S is 8. What is the total of its minimum spanning tree?
    options: ['11', '9', '13', '15']
    answer: A
    explanation: Take 2 and 3, skip 4 because it makes a cycle, and take 6. The three cheapest edges add up to 9, but they leave S out.
  - id: q2
    type: blank
    stem: A connected graph has 9 vertices and 20 edges. How many of the edges are **not** in its minimum spanning tree?
    answer: 12
    explanation: The tree has 9 − 1 = 8 edges, which leaves 20 − 8 = 12.
  - id: q3
    type: truefalse
    stem: Starting Prim's algorithm from a different vertex can change the total price.
    answer: false
    explanation: Every start leads to a minimum spanning tree. With ties the edges may differ, but the total cannot.
