unit: simulation
order: 3
title: Robots on a grid
summary: Move, turn and stay inside the walls.
durationMin: 9
level: 4
tags: [simulation]
requiredUnits: [arrays, grids]
animations: [maze-bfs]
pages:
  - id: where-is-the-robot
    kind: explain
    title: Where is the robot?
    body: |
      A toy robot rolls across a tiled floor. Its [state](term:state) is a row and a column.

      Row 0 is at the top, just as in a two-dimensional array. So moving **up** makes the row **smaller**.

      - Up: `row--`
      - Down: `row++`
      - Left: `col--`
      - Right: `col++`

      Give it a string of commands, and a loop can follow them one by one.
  - id: remote-control
    kind: example
    title: Remote control
    body: |
      The robot starts at row 0, column 0. It goes right twice, down twice and left once.
    code: |
      #include <iostream>
      #include <string>
      using namespace std;

      int main() {
        string moves;
        cin >> moves;
        int row = 0, col = 0;
        for (int i = 0; i < moves.size(); i++) {
          if (moves[i] == 'U') row--;
          if (moves[i] == 'D') row++;
          if (moves[i] == 'L') col--;
          if (moves[i] == 'R') col++;
        }
        cout << row << " " << col << endl;
        return 0;
      }
    input: |
      RRDDL
    output: "2 1\n"
  - id: practice-1
    kind: exercise
    item:
      type: choice
      stem: |
        A robot at row 3, column 3 moves up, up and right. Where is it?
      options:
        - 'Row 1, column 4'
        - 'Row 5, column 4'
        - 'Row 4, column 1'
        - 'Row 1, column 2'
      answer: A
      explanation: |
        Each move up takes 1 from the row. Row 5 would be two moves down.
  - id: turn-and-look-before-you-step
    kind: explain
    title: Turn, and look before you step
    body: |
      A robot that turns must also remember its direction. Number the directions clockwise, starting with 0 for up.

      ![Direction 0 is up, 1 is right, 2 is down and 3 is left](algorithm-directions)

      A [direction array](term:direction-array) stores the change for each one: `dr` for rows and `dc` for columns. Turning right is `d = (d + 1) % 4`.

      Work out the next cell first, in `nr` and `nc`. Move only if that cell is inside the grid.
  - id: patrol-the-room
    kind: example
    title: Patrol the room
    body: |
      This robot starts facing right in a room of 2 rows and 3 columns. When a wall is ahead, it turns right instead of moving. One line of output repeats because of that turn.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int dr[4] = {-1, 0, 1, 0};
        int dc[4] = {0, 1, 0, -1};
        int r = 0, c = 0, d = 1;
        for (int t = 0; t < 4; t++) {
          int nr = r + dr[d], nc = c + dc[d];
          if (nr < 0 || nr >= 2 ||
              nc < 0 || nc >= 3) {
            d = (d + 1) % 4;
          } else {
            r = nr;
            c = nc;
          }
          cout << r << " " << c << endl;
        }
        return 0;
      }
    output: |
      0 1
      0 2
      0 2
      1 2
  - id: practice-2
    kind: exercise
    item:
      type: blank
      stem: |
        A robot faces direction 2 and turns right three times. What is printed?
      code: |
        int d = 2;
        for (int t = 0; t < 3; t++)
          d = (d + 1) % 4;
        cout << d;
      answer: '1'
      check: output
      explanation: |
        It faces 3, then 0, then 1. There is no direction 5, because `% 4` wraps round.
  - id: write-it
    kind: exercise
    item:
      type: program
      title: The lawnmower
      stem: |
        A mower starts at row 0, column 0 of a square lawn with n rows and n columns. It follows the commands U, D, L and R. It ignores any command that would take it off the lawn. How many different cells does it mow, including the first?
      inputFormat: The first line has n. The second has the commands, with no spaces.
      outputFormat: The number of different cells visited.
      constraints: 1 ≤ n ≤ 20, and there are 1 to 500 commands.
      samples:
        - input: |
            3
            RRDL
          expected: "5\n"
        - input: |
            2
            URRL
          expected: "2\n"
      tests:
        - input: |
            1
            UDLR
          expected: "1\n"
        - input: |
            2
            RDLURDLU
          expected: "4\n"
        - input: |
            5
            LLLUUU
          expected: "1\n"
        - input: |
            3
            DDDDDU
          expected: "3\n"
        - input: |
            4
            RLRLRL
          expected: "2\n"
        - input: |
            3
            RRDLLDRR
          expected: "9\n"
        - generate: |
            20
            {word 500 UDLRDR}
          expected: "80\n"
        - generate: |
            6
            {word 200 UDLR}
          expected: "34\n"
      hints:
        - Keep a two-dimensional `bool` array that says which cells are already mown.
        - Work out the next cell. Skip the command if it is outside. Otherwise move, and count the cell if it is new.
      referenceCode: |
        #include <iostream>
        #include <string>
        using namespace std;

        bool mown[20][20];

        int main() {
          int n, r = 0, c = 0, total = 1;
          string s;
          cin >> n >> s;
          mown[0][0] = true;
          for (int i = 0; i < s.size(); i++) {
            // Move only within 0 to n - 1.
            if (s[i] == 'U' && r > 0) r--;
            if (s[i] == 'D' && r < n - 1) r++;
            if (s[i] == 'L' && c > 0) c--;
            if (s[i] == 'R' && c < n - 1) c++;
            if (!mown[r][c]) total++;
            mown[r][c] = true;
          }
          cout << total << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        #include <string>
        using namespace std;

        bool mown[20][20];

        int main() {
          int n, r = 0, c = 0, total = 1;
          string s;
          cin >> n >> s;

          for (int i = 0; i < s.size(); i++) {
            if (s[i] == 'U' && r > 0) r--;
            if (s[i] == 'D' && r < n - 1) r++;
            if (s[i] == 'L' && c > 0) c--;
            if (s[i] == 'R' && c < n - 1) c++;
            if (!mown[r][c]) total++;
            mown[r][c] = true;
          }
          cout << total << endl;
          return 0;
        }
      explanation: |
        The array stops a cell being counted twice. Declared above `main`, it starts full of `false`. Remember to mark the first cell, in case the mower comes back.
  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - A robot's state is its row, column and direction.
      - Up makes the row smaller.
      - Direction arrays turn a direction into a step.
      - Check the next cell before you move.
quiz:
  - id: q1
    type: choice
    stem: |-
      Directions are numbered 0 to 3, clockwise. Which expression turns **left** correctly from every direction `d`?
    options:
      - '`(d + 1) % 4`'
      - '`(d + 2) % 4`'
      - '`(d + 3) % 4`'
      - '`(d - 1) % 4`'
    answer: C
    explanation: |
      Three right turns make a left turn. `(d - 1) % 4` looks right, but gives −1 when `d` is 0.
  - id: q2
    type: choice
    stem: |
      What does this print?
    code: |
      int dr[4] = {-1, 0, 1, 0};
      int dc[4] = {0, 1, 0, -1};
      int r = 2, c = 5, d = 3;
      cout << r + dr[d] << " " << c + dc[d];
    options:
      - '3 5'
      - '2 4'
      - '2 6'
      - '1 5'
    optionFormat: code
    answer: B
    check: output
    explanation: |
      Index 3 is the last entry: the row changes by 0 and the column by −1. The third entry, which moves down, has index 2.
  - id: q3
    type: truefalse
    stem: |
      A grid has 6 rows, numbered from 0. Row 6 is inside the grid.
    answer: false
    explanation: |
      Six rows are numbered 0 to 5. That is why the test for being inside uses `<` and not `<=`.
  - id: q4
    type: blank
    stem: |
      The robot is in a corridor with columns 0 to 3. What is printed?
    code: |
      string s = "LRRRRL";
      int c = 0;
      for (int i = 0; i < 6; i++) {
        if (s[i] == 'L' && c > 0) c--;
        if (s[i] == 'R' && c < 3) c++;
      }
      cout << c;
    answer: '2'
    check: output
    explanation: |
      The first L and the fourth R hit a wall and do nothing. The robot reaches column 3, then the last L takes it to 2.
  - id: q5
    type: truefalse
    stem: |
      On an open floor with no walls, the commands RDLU bring a robot back to its starting cell.
    answer: true
    explanation: |
      Right cancels left, and down cancels up. Four moves need not take you four cells away.
