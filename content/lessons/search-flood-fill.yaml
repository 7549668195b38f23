unit: search
order: 2
title: Flood fill
summary: Spread across a map and count its islands.
durationMin: 10
level: 7
tags: [dfs]
requiredUnits: [functions, grids]
animations: [flood-fill]
pages:
  - id: the-paint-bucket
    kind: explain
    title: The paint bucket
    body: |
      Tap a shape with the paint bucket in a drawing app. Colour spreads out until it meets an edge.

      That is [flood fill](term:flood-fill), a [depth-first search](term:depth-first-search) on a grid. To fill from a cell:

      1. Stop if it is off the grid, or is not a cell that needs paint.
      2. Paint it.
      3. Fill from the cells above, below, left and right.

      Paint **before** you spread. Otherwise two neighbours would call each other for ever.
  - id: paint-one-island
    kind: example
    title: Paint one island
    body: |
      Each row of the map is a string. `#` is land and `.` is sea. We paint with `o`, starting at the top left. The land across the water stays as it was.
    code: |
      #include <iostream>
      #include <string>
      using namespace std;

      string g[3] = {"##..#",
                     ".#..#",
                     ".##.."};

      void fillLand(int r, int c) {
        if (r < 0 || r >= 3) return;
        if (c < 0 || c >= 5) return;
        if (g[r][c] != '#') return;
        g[r][c] = 'o';
        fillLand(r - 1, c);
        fillLand(r + 1, c);
        fillLand(r, c - 1);
        fillLand(r, c + 1);
      }

      int main() {
        fillLand(0, 0);
        for (int r = 0; r < 3; r++)
          cout << g[r] << endl;
        return 0;
      }
    output: |
      oo..#
      .o..#
      .oo..
  - id: practice-1
    kind: exercise
    item:
      type: blank
      stem: |
        A fill starts at the top left and spreads up, down, left and right. How many `#` cells does it paint?

        ```text
        ##.
        #.#
        .##
        ```
      answer: '3'
      explanation: |
        It paints the three cells in the top left corner. The other three touch them only at corners, which does not count.
  - id: counting-islands
    kind: explain
    title: Counting islands
    body: |
      Scan the whole map, row by row. When you meet unpainted land, you have found a new island. Count it, and fill it.

      ![A map with three islands in different colours](algorithm-islands)

      The fill paints all of that island, so you cannot count it twice.

      Unlike [backtracking](term:backtracking), we never undo the paint. Each cell is painted once at most, so the time depends only on the size of the map.
  - id: measure-every-island
    kind: example
    title: Measure every island
    body: |
      This fill returns how many cells it painted: 1 for its own cell, plus whatever its four calls painted.
    code: |
      #include <iostream>
      #include <string>
      using namespace std;

      string g[4] = {"##...#", "#...##",
                     "..#...", ".###.."};

      int fillLand(int r, int c) {
        if (r < 0 || r >= 4) return 0;
        if (c < 0 || c >= 6) return 0;
        if (g[r][c] != '#') return 0;
        g[r][c] = 'o';
        int area = 1;
        area += fillLand(r - 1, c);
        area += fillLand(r + 1, c);
        area += fillLand(r, c - 1);
        area += fillLand(r, c + 1);
        return area;
      }

      int main() {
        for (int r = 0; r < 4; r++)
          for (int c = 0; c < 6; c++)
            if (g[r][c] == '#')
              cout << fillLand(r, c) << " ";
        return 0;
      }
    output: "3 3 4 "
  - id: practice-2
    kind: exercise
    item:
      type: choice
      stem: |
        Why does the fill check `r` and `c` before it looks at `g[r][c]`?
      options:
        - 'The cell might be painted already'
        - 'The cell might be outside the array'
        - 'It makes the fill go clockwise'
        - 'It stops the fill crossing the sea'
      answer: B
      explanation: |
        Cells on the border call neighbours that do not exist. Reading those is an error. Sea and painted cells are handled by the next test.
  - id: write-it
    kind: exercise
    item:
      type: program
      title: The biggest puddle
      stem: |
        After the rain, a playground map shows `W` for wet squares and `.` for dry ones. Wet squares that share a side belong to the same puddle. How many squares are in the biggest puddle?
      inputFormat: The first line has n and m. Then come n rows of m characters.
      outputFormat: The size of the biggest puddle, or 0 if there is none.
      constraints: 1 ≤ n, m ≤ 20
      samples:
        - input: |
            3 4
            WW..
            W..W
            ..WW
          expected: "3\n"
        - input: |
            2 2
            W.
            .W
          expected: "1\n"
      tests:
        - input: |
            1 1
            .
          expected: "0\n"
        - input: |
            1 1
            W
          expected: "1\n"
        - input: |
            2 3
            WWW
            WWW
          expected: "6\n"
        - input: |
            3 3
            ..W
            W.W
            WWW
          expected: "6\n"
        - input: |
            1 7
            W.WWW.W
          expected: "3\n"
        - input: |
            3 4
            ...W
            ...W
            WWWW
          expected: "6\n"
        - generate: |
            20 20
            {grid 20 20 WW.}
          expected: "249\n"
        - generate: |
            15 20
            {grid 15 20 W..}
          expected: "15\n"
      hints:
        - Write a fill that dries each wet square it visits, and returns how many it dried.
        - Start a fill from every square, and keep the biggest result.
      referenceCode: |
        #include <algorithm>
        #include <iostream>
        #include <string>
        using namespace std;

        int n, m;
        string g[20];

        // Clears a puddle; returns its area.
        int fillPuddle(int r, int c) {
          if (r < 0 || r >= n) return 0;
          if (c < 0 || c >= m) return 0;
          if (g[r][c] != 'W') return 0;
          g[r][c] = '.';
          int area = 1;
          area += fillPuddle(r - 1, c);
          area += fillPuddle(r + 1, c);
          area += fillPuddle(r, c - 1);
          area += fillPuddle(r, c + 1);
          return area;
        }

        int main() {
          cin >> n >> m;
          for (int r = 0; r < n; r++)
            cin >> g[r];
          int best = 0;
          for (int r = 0; r < n; r++)
            for (int c = 0; c < m; c++)
              best = max(best, fillPuddle(r, c));
          cout << best << endl;
          return 0;
        }
      wrongCode: |
        #include <algorithm>
        #include <iostream>
        #include <string>
        using namespace std;

        int n, m;
        string g[20];

        int fillPuddle(int r, int c) {
          if (r < 0 || r >= n) return 0;
          if (c < 0 || c >= m) return 0;
          if (g[r][c] != 'W') return 0;
          g[r][c] = '.';
          int area = 1;
          area += fillPuddle(r - 1, c);
          area += fillPuddle(r + 1, c);
          area += fillPuddle(r, c + 1);
          return area;
        }

        int main() {
          cin >> n >> m;
          for (int r = 0; r < n; r++)
            cin >> g[r];
          int best = 0;
          for (int r = 0; r < n; r++)
            for (int c = 0; c < m; c++)
              best = max(best, fillPuddle(r, c));
          cout << best << endl;
          return 0;
        }
      explanation: |
        Each fill measures one whole puddle. You need all four directions, because a puddle can bend back to the left or upwards.
  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - Flood fill marks every cell that can be reached from the start.
      - Check the edges, check the cell, mark it, then spread.
      - Marks are never undone.
      - Each new fill is one more island.
quiz:
  - id: q1
    type: choice
    stem: |
      Land joins only along sides. How many islands are on this map?

      ```text
      #.#.
      #..#
      .#.#
      ```
    options:
      - '1'
      - '3'
      - '6'
      - '4'
    answer: D
    explanation: |
      There are two upright pairs and two single cells. Cells that touch only at a corner stay separate.
  - id: q2
    type: choice
    stem: |
      This fill works on a single row. What is printed?
    code: |
      string s = "#.###.#";
      void fillLand(int i) {
        if (i < 0 || i >= 7) return;
        if (s[i] != '#') return;
        s[i] = 'o';
        fillLand(i - 1);
        fillLand(i + 1);
      }
      int main() {
        fillLand(3);
        cout << s;
      }
    options:
      - 'o.ooo.o'
      - '#.ooo.#'
      - '#.#oo.#'
      - '#.#o#.#'
    optionFormat: code
    answer: B
    check: output
    explanation: |
      The paint spreads both ways from index 3 and stops at the sea. It cannot jump to the land at the ends.
  - id: q3
    type: truefalse
    stem: |
      A flood fill paints the same cells whichever cell of the island it starts from.
    answer: true
    explanation: |
      Every cell of an island can reach all the others. Only the order of painting changes.
  - id: q4
    type: truefalse
    stem: |
      A fill may safely mark its cell after making its four calls.
    answer: false
    explanation: |
      A neighbour would find the cell still unmarked and call it again. The two would never stop.
  - id: q5
    type: blank
    stem: |
      In a different game, paint spreads across corners as well as sides. How many neighbours does a cell in the middle of the grid have?
    answer: '8'
    explanation: |
      There are four across the sides and four across the corners. The 3 by 3 block has nine cells, but one is the cell itself.
