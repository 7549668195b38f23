unit: search
order: 3
title: The shortest way out
summary: Spread like a ripple to find the fewest steps.
durationMin: 10
level: 6
tags: [bfs]
requiredUnits: [arrays, structs, grids]
animations: [maze-bfs, stack-queue]
pages:
  - id: wait-your-turn
    kind: explain
    title: Wait your turn
    body: |
      At an ice-cream van, new people join the back, and the person at the front is served. First in, first out.

      C++ has a container like this, called a [queue](term:queue). Add `#include <queue>` and declare `queue<int> q;`.

      - `q.push(x)` adds x at the back.
      - `q.front()` gives the front value.
      - `q.pop()` removes the front value.
      - `q.empty()` is true when nothing is waiting.

      It is just the tool we need to solve a maze.
  - id: serving-a-queue
    kind: example
    title: Serving a queue
    body: |
      The values come out in the order they went in. `front` only looks, so we need `pop` as well.
    code: |
      #include <iostream>
      #include <queue>
      using namespace std;

      int main() {
        queue<int> q;
        q.push(7);
        q.push(3);
        q.push(9);
        while (!q.empty()) {
          cout << q.front() << " ";
          q.pop();
        }
        return 0;
      }
    output: "7 3 9 "
  - id: practice-1
    kind: exercise
    item:
      type: blank
      stem: |
        What does this print?
      code: |
        queue<int> q;
        q.push(4);
        q.push(8);
        q.pop();
        q.push(2);
        cout << q.front();
      answer: '8'
      check: output
      explanation: |
        `pop` removes the 4, which has waited longest. The 2 joins behind the 8, even though it is smaller and newer.
  - id: ripples-in-a-maze
    kind: explain
    title: Ripples in a maze
    body: |
      Drop a pebble in a pond and the ripple reaches near places first. [Breadth-first search](term:breadth-first-search), or BFS, explores a maze like that.

      ![A maze whose cells show their distances, from 0 to 7](algorithm-bfs)

      Put the start in a queue. Take out the front cell, and add its unvisited neighbours, each one step further away.

      All the cells at distance 1 are served before any at distance 2. So the **first** time you reach a cell is by a shortest route.
  - id: solve-the-maze
    kind: example
    title: Solve the maze
    body: |
      `dist` holds −1 until a cell is reached. We set it as the cell **joins** the queue, so no cell joins twice. `{r, c}` makes a `Cell`, and a [direction array](term:direction-array) supplies the four moves.
    code: |
      #include <iostream>
      #include <queue>
      #include <string>
      using namespace std;

      struct Cell {
        int r, c;
      };
      string g[4] = {".....", ".#.#.",
                     ".#.#.", "....."};
      int dr[4] = {-1, 0, 1, 0};
      int dc[4] = {0, 1, 0, -1};
      int dist[4][5];

      int main() {
        for (int r = 0; r < 4; r++)
          for (int c = 0; c < 5; c++)
            dist[r][c] = -1;
        queue<Cell> q;
        q.push({0, 0});
        dist[0][0] = 0;
        while (!q.empty()) {
          Cell u = q.front();
          q.pop();
          for (int d = 0; d < 4; d++) {
            int r = u.r + dr[d];
            int c = u.c + dc[d];
            if (r < 0 || r >= 4) continue;
            if (c < 0 || c >= 5) continue;
            if (g[r][c] == '#') continue;
            if (dist[r][c] != -1) continue;
            dist[r][c] = dist[u.r][u.c] + 1;
            q.push({r, c});
          }
        }
        cout << dist[3][4] << " steps";
        return 0;
      }
    output: "7 steps"
  - id: practice-2
    kind: exercise
    item:
      type: choice
      stem: |
        BFS takes a cell at distance 4 from the queue. One neighbour already has distance 3. What happens to that neighbour?
      options:
        - 'Its distance becomes 5'
        - 'Its distance becomes 4'
        - 'It is left alone'
        - 'It joins the queue again'
      answer: C
      explanation: |
        It has already been reached by a shortest route. Writing 5 would replace that with a longer one.
  - id: write-it
    kind: exercise
    item:
      type: program
      title: The odd lift
      stem: |-
        A tower has floors 1 to n. Its lift has just two buttons. One goes up exactly a floors, and the other goes down exactly b floors. Floor w has wet paint, so the lift may pass it but not stop there. A button does nothing if it would end on floor w or outside the tower. What is the fewest presses from floor 1 to floor t?
      inputFormat: |-
        Five integers: n, a, b, t and w.
      outputFormat: The fewest presses, or -1 if floor t cannot be reached.
      constraints: |-
        1 ≤ a, b, t ≤ n ≤ 1000, and 2 ≤ w ≤ n
      samples:
        - input: "10 5 2 4 9\n"
          expected: "2\n"
        - input: "10 5 2 4 6\n"
          expected: "-1\n"
      tests:
        - input: "2 1 1 1 2\n"
          expected: "0\n"
        - input: "10 3 1 10 4\n"
          expected: "-1\n"
        - input: "10 3 1 10 7\n"
          expected: "-1\n"
        - input: "6 5 1 2 2\n"
          expected: "-1\n"
        - input: "7 4 3 7 4\n"
          expected: "5\n"
        - input: "1000 1 1 999 1000\n"
          expected: "998\n"
        - input: "1000 37 23 500 75\n"
          expected: "67\n"
        - input: "1000 600 599 3 500\n"
          expected: "4\n"
      hints:
        - "Treat each floor as a cell with two neighbours: `f + a` and `f - b`. Floor w is a wall."
        - "Fill `dist` with −1, give floor 1 a distance of 0, and run BFS. Then print `dist[t]`."
      referenceCode: |
        #include <iostream>
        #include <queue>
        using namespace std;

        int main() {
          int n, a, b, t, wet, dist[1001];
          cin >> n >> a >> b >> t >> wet;
          // -1 marks an unvisited floor.
          for (int f = 1; f <= n; f++)
            dist[f] = -1;
          int step[2] = {a, -b};
          queue<int> q;
          q.push(1);
          dist[1] = 0;
          while (!q.empty()) {
            int f = q.front();
            q.pop();
            for (int d = 0; d < 2; d++) {
              int to = f + step[d];
              if (to < 1 || to > n) continue;
              if (to == wet) continue;
              if (dist[to] != -1) continue;
              dist[to] = dist[f] + 1;
              q.push(to);
            }
          }
          cout << dist[t] << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        #include <queue>
        using namespace std;

        int main() {
          int n, a, b, t, wet, dist[1001];
          cin >> n >> a >> b >> t >> wet;
          for (int f = 1; f <= n; f++)
            dist[f] = -1;
          int step[2] = {a, -b};
          queue<int> q;
          q.push(1);
          dist[1] = 0;
          while (!q.empty()) {
            int f = q.front();
            q.pop();
            for (int d = 0; d < 2; d++) {
              int to = f + step[d];
              if (to < 1 || to > n) continue;
              if (dist[to] != -1) continue;
              dist[to] = dist[f] + 1;
              q.push(to);
            }
          }
          cout << dist[t] << endl;
          return 0;
        }
      explanation: |
        BFS needs no grid, only positions and moves that each cost one. A floor that is never reached keeps its −1.
  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - A queue is first in, first out.
      - BFS visits positions in order of distance from the start.
      - Mark a position when it joins the queue.
      - If every move costs the same, the first arrival is a shortest route.
quiz:
  - id: q1
    type: choice
    stem: |
      What does this print?
    code: |
      queue<int> q;
      q.push(1);
      while (!q.empty()) {
        int x = q.front();
        q.pop();
        cout << x;
        if (x < 4) {
          q.push(2 * x);
          q.push(2 * x + 1);
        }
      }
    options:
      - '1234567'
      - '1245367'
      - '1376254'
      - '123'
    optionFormat: code
    answer: A
    check: output
    explanation: |
      The 3 is already waiting when 4 and 5 join, so it is served before them. A depth-first search would give 1245367.
  - id: q2
    type: truefalse
    stem: |
      The first route that depth-first search finds through a maze is always a shortest one.
    answer: false
    explanation: |
      DFS follows one route as far as it can, even a winding one. It is BFS that tries near cells first.
  - id: q3
    type: blank
    stem: |
      Moving up, down, left or right, what is the fewest steps from S to E? A `#` is a wall.

      ```text
      S#E
      .#.
      ...
      ```
    answer: '6'
    explanation: |
      Go down two, right two and up two. That route has seven cells, but we count the steps between them.
  - id: q4
    type: choice
    stem: |
      BFS has emptied its queue, and the exit's distance is still −1. What does that mean?
    options:
      - 'The exit is next to the start'
      - 'The search needs to run again'
      - 'No route reaches the exit'
      - 'There are two shortest routes'
    answer: C
    explanation: |
      BFS has visited everything it can reach. Running it again would visit the very same cells.
  - id: q5
    type: truefalse
    stem: |
      BFS by itself may miss the quickest route if some moves take longer than others.
    answer: true
    explanation: |
      It counts moves, not minutes. Two slow moves might take longer than three quick ones.
