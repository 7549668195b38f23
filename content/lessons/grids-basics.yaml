unit: grids
order: 1
title: Rows and columns
summary: Store a whole board in one array.
durationMin: 9
level: 4
tags: [two-dimensional-arrays]
requiredUnits: []
animations: []
pages:
  - id: seats
    kind: explain
    title: Two numbers find a seat
    body: |
      A cinema ticket gives a row and a seat. You need both numbers to find your place.

      A [two-dimensional array](term:two-dimensional-array), or grid, works the same way.

      ```cpp
      int g[3][4];
      ```

      This has 3 rows and 4 columns, making 12 cells.

      ![A grid of 3 rows and 4 columns, with the cell in row 1, column 2 marked](course-grid)

      The **row comes first**, then the column. Both count from 0.

  - id: pick
    kind: example
    title: Pick a cell
    body: |
      Each inner pair of braces is one row. We read a cell from the top row, then change one in the bottom row.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int g[2][3] = {
          {1, 2, 3},
          {4, 5, 6}
        };
        cout << g[0][2] << endl;
        g[1][0] = 40;
        cout << g[1][0] + g[1][1] << endl;
        return 0;
      }
    output: |
      3
      45

  - id: predict
    kind: exercise
    item:
      type: blank
      stem: What does this print?
      code: |
        int g[3][3] = {
          {5, 8, 2},
          {7, 1, 9},
          {4, 6, 3}
        };
        cout << g[2][1];
      answer: '6'
      check: output
      explanation: 'Row 2 is the bottom row, and column 1 is its middle. Mixing up the order would give `g[1][2]`, which is 9.'

  - id: loops
    kind: explain
    title: Visit every cell
    body: |
      Nested loops and grids go together. The outer loop picks a row, and the inner loop walks along it. That is the order in which you read a book.

      ```cpp
      for (int r = 0; r < n; r++) {
        for (int c = 0; c < m; c++) {
          cin >> g[r][c];
        }
      }
      ```

      Tasks usually give the number of rows `n` and columns `m` first.

      As with any array, make it big enough, and use `= {}` to start with zeros. The computer stores the rows one after another in its memory.

  - id: double
    kind: example
    title: Double everything
    body: |
      One pair of loops reads the grid. Another prints it with every number doubled.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int n, m, g[10][10];
        cin >> n >> m;
        for (int r = 0; r < n; r++) {
          for (int c = 0; c < m; c++) {
            cin >> g[r][c];
          }
        }
        for (int r = 0; r < n; r++) {
          for (int c = 0; c < m; c++) {
            cout << g[r][c] * 2 << " ";
          }
          cout << endl;
        }
        return 0;
      }
    input: |
      2 3
      1 2 3
      4 0 2
    output: "2 4 6 \n8 0 4 \n"

  - id: corner
    kind: exercise
    item:
      type: choice
      stem: 'Which is the bottom right cell of `int g[4][6];`?'
      options:
        - 'g[4][6]'
        - 'g[5][3]'
        - 'g[3][6]'
        - 'g[3][5]'
      optionFormat: code
      answer: D
      explanation: 'The rows go from 0 to 3 and the columns from 0 to 5. `g[4][6]` is out of bounds in both directions.'

  - id: write-it
    kind: exercise
    item:
      type: program
      title: In the mirror
      stem: A picture is stored as a grid of colour numbers. Print it as it looks in a mirror, with left and right swapped.
      inputFormat: Two integers n and m, then n rows of m integers.
      outputFormat: 'The mirrored grid: n lines of m numbers, separated by spaces.'
      constraints: '1 ≤ n, m ≤ 20. Colours are from 0 to 9.'
      samples:
        - input: |
            2 3
            1 2 3
            4 5 6
          expected: "3 2 1 \n6 5 4 \n"
        - input: |
            2 2
            0 7
            7 7
          expected: "7 0 \n7 7 \n"
      tests:
        - input: |
            1 1
            5
          expected: "5 \n"
        - input: |
            1 4
            1 2 3 4
          expected: "4 3 2 1 \n"
        - input: |
            3 1
            1
            2
            3
          expected: "1 \n2 \n3 \n"
        - input: |
            2 3
            1 0 1
            2 9 2
          expected: "1 0 1 \n2 9 2 \n"
        - input: |
            3 2
            1 2
            3 4
            5 6
          expected: "2 1 \n4 3 \n6 5 \n"
        - generate: |
            20 20
            {matrix 20 20 0 9}
          expected: "3 5 1 3 0 2 7 8 1 7 2 7 7 3 6 6 0 1 9 7 \n2 1 6 1 5 6 7 6 0 8 1 4 7 0 5 9 4 3 5 8 \n7 4 5 9 1 3 7 5 1 3 2 0 6 7 7 6 1 5 3 1 \n2 2 9 9 4 9 2 9 9 9 9 3 9 6 4 3 1 3 6 3 \n4 9 1 2 6 0 5 1 3 6 2 2 1 2 4 8 0 3 7 9 \n7 9 1 2 6 7 4 5 3 0 0 9 8 1 1 5 9 3 9 7 \n1 0 4 3 4 3 3 1 2 0 2 6 9 3 4 6 4 0 0 6 \n6 6 3 9 1 7 4 4 3 4 9 5 7 0 9 1 0 6 6 1 \n3 9 4 6 8 2 2 4 5 7 5 5 4 1 9 9 9 3 3 8 \n7 2 6 4 2 0 7 1 2 2 3 1 0 1 4 3 2 0 8 3 \n8 4 4 8 8 5 0 5 0 3 6 0 2 5 6 3 5 9 0 6 \n7 2 8 9 7 9 0 0 9 9 6 5 8 6 8 3 0 8 9 4 \n3 2 2 1 1 3 1 4 2 6 0 0 6 8 3 0 5 2 6 7 \n4 4 5 2 3 6 4 5 0 2 7 3 9 5 4 3 4 2 0 2 \n4 1 7 4 9 0 3 6 8 3 0 4 0 0 2 9 7 2 8 0 \n2 6 7 1 2 3 2 8 8 7 2 3 4 0 6 4 8 4 2 6 \n1 8 8 4 0 9 4 3 9 7 8 7 9 1 6 3 8 1 7 1 \n7 6 3 3 6 6 1 6 3 5 6 7 7 2 2 8 3 2 0 1 \n5 5 0 2 1 1 6 2 2 8 4 0 0 2 3 6 6 4 8 3 \n0 0 3 9 4 8 4 5 3 3 4 3 8 7 2 7 4 6 3 4 \n"
        - generate: |
            4 20
            {matrix 4 20 0 9}
          expected: "0 3 9 8 9 8 9 3 0 5 0 3 6 5 9 6 1 5 6 1 \n7 2 2 9 8 4 1 3 6 2 5 9 8 9 1 2 8 2 2 6 \n7 4 5 1 7 3 8 2 1 3 5 2 6 3 2 8 3 6 4 4 \n2 9 1 1 5 4 2 2 0 3 9 8 5 3 7 3 8 9 8 1 \n"
        - generate: |
            20 3
            {matrix 20 3 0 9}
          expected: "4 1 1 \n5 1 8 \n6 1 3 \n9 6 5 \n9 3 1 \n9 8 9 \n8 7 4 \n4 0 1 \n2 2 4 \n9 4 3 \n3 5 4 \n7 1 1 \n0 0 1 \n5 8 0 \n8 9 5 \n6 2 9 \n6 4 5 \n9 7 5 \n6 6 1 \n5 3 9 \n"
      hints:
        - Read the whole grid first. The rows stay in the same order.
        - 'When you print a row, run the column from `m - 1` down to 0.'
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
          for (int r = 0; r < n; r++) {
            // Print the row from right to left.
            for (int c = m - 1; c >= 0; c--) {
              cout << g[r][c] << " ";
            }
            cout << endl;
          }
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
          for (int r = 0; r < n; r++) {
            for (int c = m - 1; c > 0; c--) {
              cout << g[r][c] << " ";
            }
            cout << endl;
          }
          return 0;
        }
      explanation: Only the column loop runs backwards. It must go all the way to 0, or the first column is lost.

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - `int g[n][m]` has n rows and m columns.
      - `g[r][c]` means row first, then column, both from 0.
      - Nested loops visit every cell.

quiz:
  - id: q1
    type: blank
    stem: 'How many cells does `int board[5][8];` have?'
    answer: '40'
    explanation: There are 5 rows of 8 cells, so multiply. The numbers in a declaration are sizes, not last indexes.

  - id: q2
    type: truefalse
    stem: '`g[1][2]` and `g[2][1]` are the same cell.'
    answer: false
    explanation: The first is in row 1 and the second is in row 2. The order of the two indexes matters.

  - id: q3
    type: choice
    stem: What does this print?
    code: |
      int g[2][3] = {{1, 2}, {3}};
      cout << g[0][2] << g[1][0];
    options:
      - '03'
      - '30'
      - '23'
      - '33'
    optionFormat: code
    answer: A
    check: output
    explanation: Each row has its own braces, and its missing cells become 0. The 3 starts row 1. It does not finish row 0.

  - id: q4
    type: choice
    stem: 'Which cell is directly below `g[2][4]`?'
    options:
      - '`g[2][5]`'
      - '`g[3][4]`'
      - '`g[1][4]`'
      - '`g[3][5]`'
    answer: B
    explanation: Going down adds 1 to the row and keeps the column. Adding 1 to the second index moves right instead.

  - id: q5
    type: choice
    stem: What does this print?
    code: |
      int g[2][2];
      for (int r = 0; r < 2; r++) {
        for (int c = 0; c < 2; c++) {
          cin >> g[r][c];
        }
      }
      cout << g[1][0];
    input: "6 7 8 9\n"
    options:
      - '7'
      - '6'
      - '8'
      - '9'
    optionFormat: code
    answer: C
    check: output
    explanation: Row 0 is filled first, with 6 and 7. Then 8 starts row 1. The loops decide the shape, not the lines of the input.
