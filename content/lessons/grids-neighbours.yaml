unit: grids
order: 3
title: Maps and neighbours
summary: Look around a cell without falling off the edge.
durationMin: 10
level: 4
tags: [two-dimensional-arrays]
requiredUnits: []
animations: []
pages:
  - id: map
    kind: explain
    title: Next door on a map
    body: |
      A game map can be a grid of characters: `#` for a tree and `.` for grass. An array of strings stores it neatly, one string for each row. `g[r][c]` is still one cell.

      From any cell, a player can step in four directions.

      ![The four neighbours of cell r, c and their indexes](course-neighbours)

      Row 0 is at the top. So going **up** makes the row number **smaller**.

  - id: look
    kind: example
    title: Look around
    body: |
      The player `P` is in row 1, column 1. We print what is above, below, to the left and to the right.
    code: |
      #include <iostream>
      #include <string>
      using namespace std;

      int main() {
        string g[3] = {
          ".#.",
          ".P#",
          "..."
        };
        int r = 1, c = 1;
        cout << "Up " << g[r - 1][c] << endl;
        cout << "Down " << g[r + 1][c] << endl;
        cout << "Left " << g[r][c - 1] << endl;
        cout << "Right " << g[r][c + 1] << endl;
        return 0;
      }
    output: |
      Up #
      Down .
      Left .
      Right #

  - id: predict
    kind: exercise
    item:
      type: blank
      stem: What does this print?
      code: |
        string g[3] = {"abc", "def", "ghi"};
        int r = 2, c = 1;
        cout << g[r - 1][c];
      answer: 'e'
      check: output
      explanation: '`g[2][1]` is h. Taking 1 from the row moves up to e. Taking 1 from the column would move left to g.'

  - id: directions
    kind: explain
    title: A list of steps
    body: |
      Writing four nearly equal lines is dull. Store the steps in two [direction arrays](term:direction-array), and loop over them.

      ```cpp
      int dr[4] = {-1, 1, 0, 0};
      int dc[4] = {0, 0, -1, 1};
      ```

      Step `d` leads to row `r + dr[d]` and column `c + dc[d]`. These four are up, down, left and right.

      **Mind the edge!** A cell in the top row has nothing above it. Before you look at a neighbour, check that its row is from 0 to `n - 1` and its column from 0 to `m - 1`.

  - id: corner
    kind: example
    title: Trees by the corner
    body: |
      We stand in the top left corner. Up and left are off the map, so `continue` skips them. One of the other two is a tree.
    code: |
      #include <iostream>
      #include <string>
      using namespace std;

      int main() {
        string g[2] = {".#.", "..#"};
        int dr[4] = {-1, 1, 0, 0};
        int dc[4] = {0, 0, -1, 1};
        int r = 0, c = 0, trees = 0;
        for (int d = 0; d < 4; d++) {
          int nr = r + dr[d], nc = c + dc[d];
          if (nr < 0 || nr >= 2 ||
              nc < 0 || nc >= 3) {
            continue;
          }
          if (g[nr][nc] == '#') {
            trees++;
          }
        }
        cout << trees << endl;
        return 0;
      }
    output: "1\n"

  - id: inside
    kind: exercise
    item:
      type: choice
      stem: 'A grid has `n` rows. Which condition says that row `r` is inside it?'
      options:
        - 'r > 0 && r < n'
        - 'r >= 0 && r < n'
        - 'r >= 0 && r <= n'
        - 'r >= 0 || r < n'
      optionFormat: code
      answer: B
      explanation: 'Row 0 is inside, and the last row is `n - 1`. Allowing `r <= n` would step off the bottom.'

  - id: write-it
    kind: exercise
    item:
      type: program
      title: Shady picnic spots
      stem: 'A park map has trees `#` and grass `.`. A grass cell is shady if there is a tree directly above, below, left or right of it. Count the shady grass cells.'
      inputFormat: Two integers n and m, then n rows of m characters.
      outputFormat: The number of shady grass cells.
      constraints: '1 ≤ n, m ≤ 20'
      samples:
        - input: |
            3 3
            ...
            .#.
            ...
          expected: "4\n"
        - input: |
            2 3
            #.#
            ...
          expected: "3\n"
      tests:
        - input: |
            1 1
            .
          expected: "0\n"
        - input: |
            1 1
            #
          expected: "0\n"
        - input: |
            2 2
            ##
            ##
          expected: "0\n"
        - input: |
            1 5
            .#.#.
          expected: "3\n"
        - input: |
            4 1
            #
            .
            .
            #
          expected: "2\n"
        - input: |
            3 3
            .#.
            #.#
            .#.
          expected: "5\n"
        - generate: |
            20 20
            {grid 20 20 ....#}
          expected: "192\n"
        - generate: |
            6 17
            {grid 6 17 ..#}
          expected: "51\n"
      hints:
        - Visit every grass cell and try its four neighbours. Skip any that are off the map.
        - 'A cell beside two trees still counts once. Write a `bool` function that returns true at the first tree.'
      referenceCode: |
        #include <iostream>
        #include <string>
        using namespace std;

        int n, m;
        string g[20];
        int dr[4] = {-1, 1, 0, 0};
        int dc[4] = {0, 0, -1, 1};

        bool isShady(int r, int c) {
          for (int d = 0; d < 4; d++) {
            int nr = r + dr[d], nc = c + dc[d];
            // Check the bounds before the cell.
            if (nr >= 0 && nr < n &&
                nc >= 0 && nc < m &&
                g[nr][nc] == '#') {
              return true;
            }
          }
          return false;
        }

        int main() {
          cin >> n >> m;
          for (int r = 0; r < n; r++) {
            cin >> g[r];
          }
          int count = 0;
          for (int r = 0; r < n; r++) {
            for (int c = 0; c < m; c++) {
              if (g[r][c] == '.' &&
                  isShady(r, c)) {
                count++;
              }
            }
          }
          cout << count << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        #include <string>
        using namespace std;

        int n, m;
        string g[20];
        int dr[4] = {-1, 1, 0, 0};
        int dc[4] = {0, 0, -1, 1};

        bool isShady(int r, int c) {
          for (int d = 0; d < 4; d++) {
            int nr = r + dr[d], nc = c + dc[d];
            if (nr > 0 && nr < n &&
                nc >= 0 && nc < m &&
                g[nr][nc] == '#') {
              return true;
            }
          }
          return false;
        }

        int main() {
          cin >> n >> m;
          for (int r = 0; r < n; r++) {
            cin >> g[r];
          }
          int count = 0;
          for (int r = 0; r < n; r++) {
            for (int c = 0; c < m; c++) {
              if (g[r][c] == '.' &&
                  isShady(r, c)) {
                count++;
              }
            }
          }
          cout << count << endl;
          return 0;
        }
      explanation: Asking about each grass cell counts it just once. Counting the grass round each tree would count some cells twice.

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - An array of strings makes a map.
      - Up and down change the row. Left and right change the column.
      - Direction arrays let one loop try every step.
      - Check the bounds **before** you look at a cell.

      That is the last lesson of the C++ Course. You now have the tools for the Algorithm Path.

quiz:
  - id: q1
    type: blank
    stem: In a 5 by 5 grid, how many neighbours does a corner cell have? Count only up, down, left and right.
    answer: '2'
    explanation: Two of its four steps lead off the grid. A cell along an edge has three neighbours, and one in the middle has four.

  - id: q2
    type: choice
    stem: 'A step has `dr` equal to 0 and `dc` equal to -1. Which way does it go?'
    options:
      - Up
      - Left
      - Right
      - Down
    answer: B
    explanation: The row stays the same and the column gets smaller. Going up would change the row instead.

  - id: q3
    type: truefalse
    stem: '`g[r][c] == ''#'' && r >= 0` is a safe test when `r` might be -1.'
    answer: false
    explanation: 'The left side runs first, so the cell is read before the check. Put `r >= 0` first, and `&&` will skip the cell.'

  - id: q4
    type: choice
    stem: What does this print?
    code: |
      int dr[4] = {-1, 1, 0, 0};
      int dc[4] = {0, 0, -1, 1};
      int moves[3] = {1, 3, 1};
      int r = 0, c = 0;
      for (int d : moves) {
        r += dr[d];
        c += dc[d];
      }
      cout << r << " " << c;
    options:
      - '1 2'
      - '-2 1'
      - '2 -1'
      - '2 1'
    optionFormat: code
    answer: D
    check: output
    explanation: Step 1 is down and step 3 is right. Down, right, down adds 2 to the row and 1 to the column.

  - id: q5
    type: choice
    stem: A chess king can also step diagonally. How many steps do its direction arrays need?
    options:
      - '8'
      - '4'
      - '6'
      - '9'
    answer: A
    explanation: There are four straight steps and four diagonal ones. A 3 by 3 block has nine cells, but one is the king's own.
