unit: dp
order: 2
title: Paths across a grid
summary: Count routes and collect treasure, cell by cell.
durationMin: 9
level: 7
tags: [dynamic-programming]
requiredUnits: [functions, grids]
animations: [grid-paths]
pages:
  - id: walking-to-school
    kind: explain
    title: Walking to school
    body: |
      Home is at the top left of a map, and school is at the bottom right. You only walk **right** or **down**. How many routes are there?

      You enter each cell from above or from the left. So add the routes to those two cells.

      ![A table of route counts, with one blocked cell](algorithm-grid-paths)

      Home has 1 route: stay where you are. A blocked cell has 0. This is [dynamic programming](term:dynamic-programming) with a two-dimensional table.
  - id: count-the-routes
    kind: example
    title: Count the routes
    body: |
      We number rows and columns from 1. Row 0 and column 0 hold zeros, so the edges need no special rule. The cell at row 2, column 2 is blocked.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int dp[4][5] = {};
        for (int r = 1; r <= 3; r++) {
          for (int c = 1; c <= 4; c++) {
            dp[r][c] = dp[r-1][c] + dp[r][c-1];
            if (r == 1 && c == 1) dp[r][c] = 1;
            if (r == 2 && c == 2) dp[r][c] = 0;
            cout << dp[r][c] << " ";
          }
          cout << endl;
        }
        return 0;
      }
    output: "1 1 1 1 \n1 0 1 2 \n1 1 2 4 \n"
  - id: practice-1
    kind: exercise
    item:
      type: blank
      stem: |
        A grid has 3 rows, 3 columns and no blocked cells. Moving right or down, how many routes join the top left cell to the bottom right?
      answer: '6'
      explanation: |
        The rows of the table are 1 1 1, then 1 2 3, then 1 3 6. We count routes, not the 9 cells.
  - id: collecting-coins
    kind: explain
    title: Collecting coins
    body: |
      Now each cell holds coins, and you want the richest route.

      Let `dp[r][c]` be the most coins you can have on reaching that cell. You still arrive from above or from the left. But you can take only one route, so choose the **better** one. Then add this cell's coins.

      A poorer way to reach the same cell can never catch up, because the roads ahead are the same. That is why one number for each cell is enough.
  - id: the-richest-route
    kind: example
    title: The richest route
    body: |
      Stepping to the bigger neighbour would go right, to the 3, and miss the 9. The table is not fooled.
    code: |
      #include <algorithm>
      #include <iostream>
      using namespace std;

      int main() {
        int dp[4][4] = {};
        for (int r = 1; r <= 3; r++)
          for (int c = 1; c <= 3; c++) {
            int coins;
            cin >> coins;
            dp[r][c] = coins +
              max(dp[r-1][c], dp[r][c-1]);
          }
        cout << dp[3][3] << endl;
        return 0;
      }
    input: |
      1 3 1
      2 1 1
      9 2 1
    output: "15\n"
  - id: practice-2
    kind: exercise
    item:
      type: choice
      stem: |
        You collect coins, moving right or down. The best total for the cell above is 8. For the cell on the left it is 11. This cell has 3 coins. What is its best total?
      options:
        - '22'
        - '14'
        - '11'
        - '19'
      answer: B
      explanation: |
        Come from the left and add 3. Adding both neighbours to get 22 would mean walking two routes at once.
  - id: write-it
    kind: exercise
    item:
      type: program
      title: Mind the molehills
      stem: |
        A hedgehog crosses a garden from the top left square to the bottom right. She moves only right or down. A `.` is grass, and a `#` is a molehill that she cannot stand on. How many routes can she take? If her first or last square is a molehill, there are none.
      inputFormat: The first line has n and m. Then come n rows of m characters.
      outputFormat: The number of routes.
      constraints: 1 ≤ n, m ≤ 15
      samples:
        - input: |
            3 3
            ...
            .#.
            ...
          expected: "2\n"
        - input: |
            2 3
            ...
            ...
          expected: "3\n"
      tests:
        - input: |
            1 1
            .
          expected: "1\n"
        - input: |
            1 1
            #
          expected: "0\n"
        - input: |
            2 2
            #.
            ..
          expected: "0\n"
        - input: |
            2 2
            ..
            .#
          expected: "0\n"
        - input: |
            1 5
            ..#..
          expected: "0\n"
        - input: |
            3 3
            ..#
            .#.
            #..
          expected: "0\n"
        - generate: |
            15 15
            {grid 15 15 .}
          expected: "40116600\n"
        - generate: |
            12 15
            {grid 12 15 ...........#}
          expected: "66622\n"
      hints:
        - Read one `char` at a time, with rows and columns numbered from 1.
        - A molehill keeps 0. A grassy start gets 1. Every other square gets the sum of the entries above and to the left.
      referenceCode: |
        #include <iostream>
        using namespace std;

        int dp[16][16];

        int main() {
          int n, m;
          cin >> n >> m;
          for (int r = 1; r <= n; r++)
            for (int c = 1; c <= m; c++) {
              char cell;
              cin >> cell;
              // Blocked cells keep 0 routes.
              if (cell == '#') continue;
              dp[r][c] = dp[r-1][c] + dp[r][c-1];
              if (r == 1 && c == 1) dp[r][c] = 1;
            }
          cout << dp[n][m] << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int dp[16][16];

        int main() {
          int n, m;
          cin >> n >> m;
          for (int r = 1; r <= n; r++)
            for (int c = 1; c <= m; c++) {
              char cell;
              cin >> cell;
              if (cell == '#') continue;
              dp[r][c] = dp[r-1][c] + dp[r][c-1];
              if (r == 1 || c == 1) dp[r][c] = 1;
            }
          cout << dp[n][m] << endl;
          return 0;
        }
      slowCode: |
        #include <iostream>
        using namespace std;

        char garden[16][16];

        int countRoutes(int r, int c) {
          if (r == 0 || c == 0) return 0;
          if (garden[r][c] == '#') return 0;
          if (r == 1 && c == 1) return 1;
          return countRoutes(r - 1, c)
               + countRoutes(r, c - 1);
        }

        int main() {
          int n, m;
          cin >> n >> m;
          for (int r = 1; r <= n; r++)
            for (int c = 1; c <= m; c++)
              cin >> garden[r][c];
          cout << countRoutes(n, m) << endl;
          return 0;
        }
      explanation: |
        A molehill passes no routes on. Do not simply fill the top row with ones, because a molehill there cuts off every square to its right.
  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - Moving right or down, each cell depends on the cells above and to its left.
      - To count routes, add those two entries.
      - For the best total, take the better one and add this cell.
      - Fill the table row by row.
quiz:
  - id: q1
    type: choice
    stem: |
      Why do we fill a table of routes from the top row down, and from left to right?
    options:
      - 'Arrays can only be filled that way'
      - 'Both entries we need are then ready'
      - 'It visits the richest cells first'
      - 'It skips over the blocked cells'
    answer: B
    explanation: |
      Each cell uses the one above and the one on its left. Arrays can be filled in any order, but those two must come first.
  - id: q2
    type: choice
    stem: |-
      Here you may also step diagonally, down and to the right. What does this print?
    code: |
      int dp[4][4] = {};
      dp[0][0] = 1;
      for (int r = 1; r <= 2; r++)
        for (int c = 1; c <= 3; c++)
          dp[r][c] = dp[r-1][c] + dp[r][c-1]
                   + dp[r-1][c-1];
      cout << dp[2][3];
    check: output
    options:
      - "3"
      - "4"
      - "6"
      - "5"
    optionFormat: code
    answer: D
    explanation: |-
      The top row is 1 1 1. Each cell below adds three entries, so the second row is 1 3 5. Without the diagonal step there would be 3 routes.
  - id: q3
    type: truefalse
    stem: |
      You move right or down from the top left of a grid with no blocked cells. Every cell in the top row has exactly one route.
    answer: true
    explanation: |
      The only way there is straight along the top. Being further away makes the route longer, but does not add more routes.
  - id: q4
    type: choice
    stem: |
      Moving right or down from the top left to the bottom right, what is the biggest total?

      ```text
      1 5 1
      2 1 1
      8 1 1
      ```
    options:
      - '9'
      - '21'
      - '17'
      - '13'
    answer: D
    explanation: |
      Go down, down, right, right: 1 + 2 + 8 + 1 + 1. Grabbing the 5 first gives only 9, because you cannot go back for the 8.
  - id: q5
    type: truefalse
    stem: |
      A table of routes that is filled row by row still works if you may also move up and left.
    answer: false
    explanation: |
      A cell would then depend on cells that are not filled in yet. One-way moves are what give us a safe order.
