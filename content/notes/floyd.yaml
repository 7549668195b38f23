title: All-pairs shortest paths
level: 8
tags: [floyd]
body: |
  A road atlas has a table of distances between every pair of towns. [Floyd's algorithm](term:floyd-algorithm) fills in that table with three loops.

  Start with `d[i][j]` as the length of the direct road. `d[i][i]` is 0. Where there is no road, use a huge number that is still safe to add to itself.

  Then keep asking one question. **Is it shorter to go through town k?**

  ![The direct road from i to j is 9. Going through k takes 2 plus 4, which is 6](note-floyd-detour)

  ```cpp
  d[i][j] = min(d[i][j],
                d[i][k] + d[k][j]);
  ```

  The loop for **k must be outermost**. This is [dynamic programming](term:dynamic-programming). After round k, the table holds the best routes that stop only at the first k towns on the way.

  It takes O(n³) time and O(n²) space, however few roads there are. That is fine for a few hundred towns in the exam.

  | | Floyd | Dijkstra |
  | --- | --- | --- |
  | Starts from | every town | one town |
  | Simple version | O(n³) | O(n²) |
  | Negative edges | allowed | not allowed |

  Floyd works for one-way and two-way roads. It cannot cope with a **negative cycle**, because going round it again always makes the route shorter. You can spot one, since some `d[i][i]` drops below 0.

  If two roads join the same towns, keep the shorter one.
example:
  code: |
    #include <algorithm>
    #include <iostream>
    using namespace std;

    const int FAR = 1000000;  // no road
    int d[4][4] = {
      {0, 2, 9, FAR},
      {2, 0, 4, FAR},
      {9, 4, 0, 1},
      {FAR, FAR, 1, 0}};

    int main() {
      for (int k = 0; k < 4; k++)
        for (int i = 0; i < 4; i++)
          for (int j = 0; j < 4; j++)
            d[i][j] = min(d[i][j],
              d[i][k] + d[k][j]);
      for (int i = 0; i < 4; i++) {
        for (int j = 0; j < 4; j++)
          cout << d[i][j] << " ";
        cout << endl;
      }
      return 0;
    }
  output: "0 2 6 7 \n2 0 4 5 \n6 4 0 1 \n7 5 1 0 \n"
questions:
  - id: q1
    type: choice
    stem: In Floyd's algorithm, what does the outermost loop choose?
    options: [The town where a route starts, The town to pass through, The town where a route ends, The shortest unused road]
    answer: B
    explanation: Each round allows one more stop along the way, for every pair at once. With the start town outermost, some distances would be used before they are ready.
  - id: q2
    type: choice
    stem: '`d[1][3]` is 12, `d[1][2]` is 5, `d[2][3]` is 4 and `d[3][2]` is 1. What is `d[1][3]` after the round with k = 2?'
    options: ['12', '6', '9', '21']
    answer: C
    explanation: Going from 1 to 2 and then from 2 to 3 takes 5 + 4 = 9, which beats 12. `d[3][2]` goes the wrong way, so it is not used.
  - id: q3
    type: truefalse
    stem: Floyd's algorithm can handle negative edges if there is no negative cycle.
    answer: true
    explanation: It tries every stop for every pair, and never assumes that more edges make a longer route.
