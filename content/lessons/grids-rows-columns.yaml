unit: grids
order: 2
title: Across, down and diagonal
summary: Add up the lines of a grid.
durationMin: 9
level: 4
tags: [two-dimensional-arrays]
requiredUnits: []
animations: []
pages:
  - id: totals
    kind: explain
    title: A score sheet
    body: |
      On a score sheet, each row is a player and each column is a round. Adding **across** gives a player's total. Adding **down** gives a round's total.

      ![A grid with its row totals on the right and its column totals below](course-grid-totals)

      To add up a row, keep `r` still and move `c`. To add up a column, keep `c` still and move `r`.

      Each line needs a fresh total. So set it to 0 inside the outer loop.

  - id: columns
    kind: example
    title: Total for each round
    body: |
      For column totals, the **column** loop goes on the outside. The cell is still written `g[r][c]`.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int g[2][3] = {
          {3, 1, 4},
          {2, 5, 6}
        };
        for (int c = 0; c < 3; c++) {
          int total = 0;
          for (int r = 0; r < 2; r++) {
            total += g[r][c];
          }
          cout << total << " ";
        }
        return 0;
      }
    output: "5 6 10 "

  - id: no-reset
    kind: exercise
    item:
      type: choice
      stem: This is meant to print each row's total. What does it really print?
      code: |
        int g[2][2] = {{1, 2}, {3, 4}};
        int total = 0;
        for (int r = 0; r < 2; r++) {
          for (int c = 0; c < 2; c++) {
            total += g[r][c];
          }
          cout << total << " ";
        }
      options:
        - '3 10'
        - '3 7'
        - '4 6'
        - '4 10'
      optionFormat: code
      answer: A
      check: output
      explanation: '`total` is never set back to 0, so the second row is added on top of the first. Declare it inside the outer loop to get 3 7.'

  - id: diagonals
    kind: explain
    title: Corner to corner
    body: |
      In noughts and crosses, you can also win on a slant. A square grid has two diagonals.

      ![The main diagonal has equal indexes. On the other, the indexes add up to n - 1](course-diagonals)

      On the [main diagonal](term:main-diagonal), the row equals the column. Its cells are `g[i][i]`.

      On the other one, the column number gets smaller as the row number gets bigger. Its cells are `g[i][n - 1 - i]`.

      A diagonal has only `n` cells, so one loop is enough.

  - id: magic
    kind: example
    title: A magic square
    body: |
      In a magic square, every row, column and diagonal has the same total. One loop checks both diagonals.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int g[3][3] = {
          {2, 7, 6},
          {9, 5, 1},
          {4, 3, 8}
        };
        int first = 0, second = 0;
        for (int i = 0; i < 3; i++) {
          first += g[i][i];
          second += g[i][2 - i];
        }
        cout << first << " " << second;
        return 0;
      }
    output: "15 15"

  - id: other
    kind: exercise
    item:
      type: blank
      stem: In a 5 by 5 grid, a diagonal runs from top right to bottom left. Which column does it cross in row 1? Count from 0.
      answer: '3'
      explanation: 'The column is `n - 1 - i`, which is 5 - 1 - 1. Forgetting the extra `- 1` gives 4, the column for row 0.'

  - id: write-it
    kind: exercise
    item:
      type: program
      title: The busiest day
      stem: A bird club counts birds. Each row of its table is a garden, and each column is a day. Find the day with the most birds altogether. If there is a tie, choose the earliest.
      inputFormat: Two integers n and m, then n rows of m counts.
      outputFormat: The day's number, counting from 1, and its total.
      constraints: '1 ≤ n, m ≤ 20. Counts are from 0 to 99.'
      samples:
        - input: |
            2 3
            3 1 4
            2 8 0
          expected: "2 9\n"
        - input: |
            2 2
            1 2
            2 1
          expected: "1 3\n"
      tests:
        - input: |
            1 1
            0
          expected: "1 0\n"
        - input: |
            1 4
            2 9 9 1
          expected: "2 9\n"
        - input: |
            3 1
            5
            6
            7
          expected: "1 18\n"
        - input: |
            2 3
            0 0 0
            0 0 0
          expected: "1 0\n"
        - input: |
            2 3
            1 1 99
            1 1 99
          expected: "3 198\n"
        - input: |
            3 2
            9 4
            0 4
            0 4
          expected: "2 12\n"
        - generate: |
            20 20
            {matrix 20 20 0 99}
          expected: "8 1243\n"
        - generate: |
            5 18
            {matrix 5 18 0 3}
          expected: "13 11\n"
      hints:
        - A day is a column. After reading the grid, put the column loop on the outside.
        - Start each column's total at 0. Keep the best total so far, and its column.
      referenceCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n, m, g[20][20];
          cin >> n >> m;
          for (int r = 0; r < n; r++) {
            for (int c = 0; c < m; c++) {
              cin >> g[r][c];
            }
          }
          // Any real total beats -1.
          int best = -1, day = 0;
          for (int c = 0; c < m; c++) {
            int total = 0;
            for (int r = 0; r < n; r++) {
              total += g[r][c];
            }
            if (total > best) {
              best = total;
              day = c + 1;
            }
          }
          cout << day << " " << best << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n, m, g[20][20];
          cin >> n >> m;
          for (int r = 0; r < n; r++) {
            for (int c = 0; c < m; c++) {
              cin >> g[r][c];
            }
          }
          int best = 0, day = 0;
          for (int c = 0; c < m; c++) {
            int total = 0;
            for (int r = 0; r < n; r++) {
              total += g[r][c];
            }
            if (total > best) {
              best = total;
              day = c + 1;
            }
          }
          cout << day << " " << best << endl;
          return 0;
        }
      explanation: 'Add up each column and keep the best. Starting `best` at -1 makes sure that a day is chosen even when no birds came.'

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - For a row, fix `r`. For a column, fix `c`.
      - Start a fresh total for each line.
      - The diagonals are `g[i][i]` and `g[i][n - 1 - i]`.

quiz:
  - id: q1
    type: choice
    stem: 'A loop changes `i` and adds up `g[i][2]`. What is it adding?'
    options:
      - Row 2
      - The main diagonal
      - The first two rows
      - Column 2
    answer: D
    explanation: 'The second index is the column, and it stays at 2. Row 2 would be `g[2][i]`.'

  - id: q2
    type: blank
    stem: What does this print?
    code: |
      int g[3][3] = {
        {1, 0, 4},
        {2, 3, 0},
        {7, 0, 5}
      };
      int sum = 0;
      for (int i = 0; i < 3; i++) {
        sum += g[i][i];
      }
      cout << sum;
    answer: '9'
    check: output
    explanation: 'The main diagonal starts at the top left: 1 + 3 + 5. The other diagonal would make 14.'

  - id: q3
    type: truefalse
    stem: In a 3 by 3 grid, the two diagonals cover six different cells.
    answer: false
    explanation: They cross in the middle, so they cover only five. Take care not to count that cell twice.

  - id: q4
    type: choice
    stem: What does this print?
    code: |
      int g[2][3] = {{1, 2, 3}, {4, 5, 6}};
      for (int c = 0; c < 3; c++) {
        for (int r = 0; r < 2; r++) {
          cout << g[r][c];
        }
      }
    options:
      - '123456'
      - '415263'
      - '142536'
      - '135246'
    optionFormat: code
    answer: C
    check: output
    explanation: The column loop is outside, so it reads down each column in turn. With the row loop outside, it would be 123456.

  - id: q5
    type: truefalse
    stem: Adding all the row totals gives the same answer as adding all the column totals.
    answer: true
    explanation: Either way, every cell is counted exactly once. That is true even when the grid is not square.
