unit: loops
order: 6
title: Drawing with loops
summary: Print stairs, pyramids and frames.
durationMin: 9
level: 2
tags: [nested-loops]
requiredUnits: []
animations: []
pages:
  - id: rows
    kind: explain
    title: Find the rule for a row
    body: |
      A knitter makes a picture one row at a time. `cout` works the same way: left to right, then down. It can never go back up.

      So to draw a shape, ask: **what goes in row `r`?**

      ```text
      *
      **
      ***
      ```

      Row 1 has one star, and row 2 has two. Row `r` has `r` stars. That rule becomes the limit of the inner loop.

  - id: stairs
    kind: example
    title: A staircase
    body: |
      The outer loop picks the row. The inner loop prints that many stars. Then `endl` moves down.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int n;
        cin >> n;
        for (int r = 1; r <= n; r++) {
          for (int c = 1; c <= r; c++) {
            cout << "*";
          }
          cout << endl;
        }
        return 0;
      }
    input: "4\n"
    output: |
      *
      **
      ***
      ****

  - id: upside-down
    kind: exercise
    item:
      type: choice
      stem: Which limit prints rows of 3, 2 and 1 stars?
      code: |
        for (int r = 1; r <= 3; r++) {
          for (int c = 1; c <= ____; c++) {
            cout << "*";
          }
          cout << endl;
        }
      options:
        - '3 - r'
        - '4 - r'
        - 'r'
        - 'r + 2'
      optionFormat: code
      answer: B
      check: fill
      prints: |-
        ***
        **
        *
      explanation: 'Try the first row: 4 - 1 gives 3 stars. `3 - r` is one short in every row.'

  - id: pyramid
    kind: explain
    title: Count the gaps too
    body: |
      A pyramid needs spaces before its stars. Draw it on squared paper and count both.

      ![A pyramid of three rows has 2, 1 and 0 spaces, and 1, 3 and 5 stars](course-pyramid)

      With `n` rows, row `r` has `n - r` spaces and then `2 * r - 1` stars. Use one inner loop for each.

      There is another way to draw. Visit **every** square of a rectangle, and let an `if` choose what goes there.

  - id: frame
    kind: example
    title: A picture frame
    body: |
      A square is on the edge if it is in the first or last row, or the first or last column. Edges get `#`, and the rest get a dot.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        for (int r = 1; r <= 4; r++) {
          for (int c = 1; c <= 6; c++) {
            if (r == 1 || r == 4 ||
                c == 1 || c == 6) {
              cout << "#";
            } else {
              cout << ".";
            }
          }
          cout << endl;
        }
        return 0;
      }
    output: |
      ######
      #....#
      #....#
      ######

  - id: stars
    kind: exercise
    item:
      type: blank
      stem: The rows of a pyramid have 1, 3, 5 stars, and so on. How many stars are in row 10?
      answer: '19'
      explanation: 'Row `r` has `2 * r - 1` stars, so row 10 has 19. Just doubling gives 20, but every row has an odd number.'

  - id: write-it
    kind: exercise
    item:
      type: program
      title: X marks the spot
      stem: 'Draw a big X for a treasure map. Use `#` for the two diagonal lines and `.` for every other square.'
      inputFormat: One odd integer n.
      outputFormat: n lines of n characters.
      constraints: '1 ≤ n ≤ 21, and n is odd.'
      samples:
        - input: "3\n"
          expected: |
            #.#
            .#.
            #.#
        - input: "5\n"
          expected: |
            #...#
            .#.#.
            ..#..
            .#.#.
            #...#
      tests:
        - input: "1\n"
          expected: "#\n"
        - input: "7\n"
          expected: |
            #.....#
            .#...#.
            ..#.#..
            ...#...
            ..#.#..
            .#...#.
            #.....#
        - input: "9\n"
          expected: |
            #.......#
            .#.....#.
            ..#...#..
            ...#.#...
            ....#....
            ...#.#...
            ..#...#..
            .#.....#.
            #.......#
        - input: "11\n"
          expected: |
            #.........#
            .#.......#.
            ..#.....#..
            ...#...#...
            ....#.#....
            .....#.....
            ....#.#....
            ...#...#...
            ..#.....#..
            .#.......#.
            #.........#
        - input: "13\n"
          expected: |
            #...........#
            .#.........#.
            ..#.......#..
            ...#.....#...
            ....#...#....
            .....#.#.....
            ......#......
            .....#.#.....
            ....#...#....
            ...#.....#...
            ..#.......#..
            .#.........#.
            #...........#
        - input: "15\n"
          expected: |
            #.............#
            .#...........#.
            ..#.........#..
            ...#.......#...
            ....#.....#....
            .....#...#.....
            ......#.#......
            .......#.......
            ......#.#......
            .....#...#.....
            ....#.....#....
            ...#.......#...
            ..#.........#..
            .#...........#.
            #.............#
        - input: "19\n"
          expected: |
            #.................#
            .#...............#.
            ..#.............#..
            ...#...........#...
            ....#.........#....
            .....#.......#.....
            ......#.....#......
            .......#...#.......
            ........#.#........
            .........#.........
            ........#.#........
            .......#...#.......
            ......#.....#......
            .....#.......#.....
            ....#.........#....
            ...#...........#...
            ..#.............#..
            .#...............#.
            #.................#
        - input: "21\n"
          expected: "#...................#\n.#.................#.\n..#...............#..\n...#.............#...\n....#...........#....\n.....#.........#.....\n......#.......#......\n.......#.....#.......\n........#...#........\n.........#.#.........\n..........#..........\n.........#.#.........\n........#...#........\n.......#.....#.......\n......#.......#......\n.....#.........#.....\n....#...........#....\n...#.............#...\n..#...............#..\n.#.................#.\n#...................#\n"
      hints:
        - Visit every row and column from 1 to n. On one diagonal, the row and column are equal.
        - 'On the other diagonal, the row and column add up to `n + 1`. Join the two tests with `||`.'
      referenceCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n;
          cin >> n;
          for (int r = 1; r <= n; r++) {
            for (int c = 1; c <= n; c++) {
              // Test for either diagonal.
              if (r == c || r + c == n + 1) {
                cout << "#";
              } else {
                cout << ".";
              }
            }
            cout << endl;
          }
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n;
          cin >> n;
          for (int r = 1; r <= n; r++) {
            for (int c = 1; c <= n; c++) {
              if (r == c || r + c == n) {
                cout << "#";
              } else {
                cout << ".";
              }
            }
            cout << endl;
          }
          return 0;
        }
      explanation: 'The top right square is row 1, column n, so its numbers add up to `n + 1`. Checking a corner is a quick way to test a rule.'

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - The outer loop picks the row, and inner loops fill it.
      - Count spaces and symbols to find the rule for row `r`.
      - Or visit every square and choose with an `if`.
      - End each row with `endl`.

quiz:
  - id: q1
    type: choice
    stem: What does this print?
    code: |
      for (int r = 1; r <= 3; r++) {
        for (int c = 1; c <= r; c++) {
          cout << r;
        }
        cout << endl;
      }
    options:
      - |-
        1
        22
        333
      - |-
        1
        12
        123
      - |-
        111
        222
        333
      - |-
        1
        2
        3
    optionFormat: code
    answer: A
    check: output
    explanation: 'Row `r` has `r` characters, and each is the row number. Printing `c` instead would count along each row.'

  - id: q2
    type: choice
    stem: 'You draw a rectangle with two nested loops. Where does `cout << endl;` belong?'
    options:
      - Inside the inner loop
      - Just after the outer loop
      - Just after the inner loop
      - Just before the outer loop
    answer: C
    explanation: A row is finished when the inner loop ends. Inside the inner loop, it would put every star on its own line.

  - id: q3
    type: blank
    stem: A pyramid has 6 rows, and its bottom row starts with no spaces. How many spaces start row 2?
    answer: '4'
    explanation: 'Row `r` starts with `n - r` spaces, and 6 - 2 is 4. It is the top row that has 5.'

  - id: q4
    type: choice
    stem: What does this print?
    code: |
      for (int r = 0; r < 2; r++) {
        for (int c = 0; c < 3; c++) {
          cout << (r + c) % 2;
        }
        cout << endl;
      }
    options:
      - |-
        010
        010
      - |-
        101
        010
      - |-
        01
        10
        01
      - |-
        010
        101
    optionFormat: code
    answer: D
    check: output
    explanation: 'The first square has `r + c` equal to 0. Moving one step across or down flips even and odd, like a chessboard.'

  - id: q5
    type: truefalse
    stem: To draw two triangles side by side, you can print all of the left one and then all of the right one.
    answer: false
    explanation: Output cannot go back up, so the second would appear underneath. Each line must hold one row of both triangles.
