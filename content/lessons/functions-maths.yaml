unit: functions
order: 5
title: Ready-made maths
summary: Use square roots, powers and rounding.
durationMin: 8
level: 2
tags: [maths-functions]
requiredUnits: []
animations: []
pages:
  - id: toolbox
    kind: explain
    title: A toolbox of functions
    body: |
      You do not make your own hammer before hanging a picture. C++ comes with functions that are ready to call.

      | Call | Gives |
      | --- | --- |
      | `max(3, 8)` | 8, the larger |
      | `min(3, 8)` | 3, the smaller |
      | `abs(-5)` | 5 |

      `abs` gives the [absolute value](term:absolute-value): how far a number is from zero. So `abs(a - b)` is the gap between two numbers, whichever is bigger.

      `max` and `min` come from `<algorithm>`, and take two values of the same type. The other functions in this lesson come from `<cmath>`.

  - id: heights
    kind: example
    title: Comparing heights
    body: |
      For the largest of three, put one `max` inside another. The gap is positive, even though `a - b` is not.
    code: |
      #include <iostream>
      #include <cmath>
      #include <algorithm>
      using namespace std;

      int main() {
        int a, b, c;
        cin >> a >> b >> c;
        cout << max(a, max(b, c)) << endl;
        cout << abs(a - b) << endl;
        return 0;
      }
    input: "128 140 135\n"
    output: |
      140
      12

  - id: predict
    kind: exercise
    item:
      type: blank
      stem: What does this print?
      code: |
        cout << min(abs(-9), 4);
      answer: '4'
      check: output
      explanation: The inner call goes first and turns -9 into 9. The smaller of 9 and 4 is 4.

  - id: roots
    kind: explain
    title: Roots, powers and rounding
    body: |
      A square of 49 tiles has 7 along each side. We say 7 is the [square root](term:square-root) of 49. In C++, that is `sqrt(49)`.

      `pow(2, 5)` is 2 × 2 × 2 × 2 × 2, or 32.

      There are three ways to get a whole value:

      ![On a number line, floor takes 2.7 down to 2, while ceil and round take it up to 3](course-rounding)

      `floor` always goes down and `ceil` always goes up. `round` goes to the nearest, with halves going away from zero.

      All five return a `double`. For exact powers of big whole numbers, multiply in a loop instead.

  - id: patio
    kind: example
    title: Tiles and buses
    body: |
      A square patio of 81 tiles is 9 wide. A cube with sides of 4 holds 64 blocks.

      Then 50 children need buses with 20 seats. That is 2.5 buses, so we round up.
    code: |
      #include <iostream>
      #include <cmath>
      using namespace std;

      int main() {
        cout << sqrt(81) << endl;
        cout << pow(4, 3) << endl;
        cout << ceil(50 / 20.0) << endl;
        return 0;
      }
    output: |
      9
      64
      3

  - id: too-late
    kind: exercise
    item:
      type: choice
      stem: Look closely at the division. What does this print?
      code: |
        cout << ceil(7 / 2);
      options:
        - '4'
        - '3.5'
        - '2'
        - '3'
      optionFormat: code
      answer: D
      check: output
      explanation: '`7 / 2` is integer division, so it is already 3 when `ceil` gets it. `ceil(7 / 2.0)` would give 4.'

  - id: write-it
    kind: exercise
    item:
      type: program
      title: The biggest square
      stem: You have n square tiles. Build the biggest solid square that you can. Print the length of its side, and the number of tiles left over.
      inputFormat: One integer n.
      outputFormat: The side and the tiles left, separated by a space.
      constraints: '1 ≤ n ≤ 10⁹'
      samples:
        - input: "20\n"
          expected: "4 4"
        - input: "49\n"
          expected: "7 0"
      tests:
        - input: "1\n"
          expected: "1 0"
        - input: "2\n"
          expected: "1 1"
        - input: "3\n"
          expected: "1 2"
        - input: "24\n"
          expected: "4 8"
        - input: "99\n"
          expected: "9 18"
        - input: "100\n"
          expected: "10 0"
        - input: "999950884\n"
          expected: "31622 0"
        - input: "1000000000\n"
          expected: "31622 49116"
      hints:
        - The side is the square root of n, rounded down.
        - 'Store `floor(sqrt(n))` in an `int`. The square uses `side * side` tiles.'
      referenceCode: |
        #include <iostream>
        #include <cmath>
        using namespace std;

        int main() {
          int n;
          cin >> n;
          // Round down: a bigger square
          // would need more tiles.
          int side = floor(sqrt(n));
          cout << side << " " << n - side * side;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        #include <cmath>
        using namespace std;

        int main() {
          int n;
          cin >> n;
          int side = round(sqrt(n));
          cout << side << " " << n - side * side;
          return 0;
        }
      explanation: The root must be rounded down. With 24 tiles it is nearly 5, but a side of 5 needs 25 tiles.

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - `max`, `min` and `abs` compare and measure.
      - `sqrt` finds a square root, and `pow` a power.
      - `floor` rounds down, `ceil` up and `round` to the nearest.
      - Integer division happens before the function is called.

quiz:
  - id: q1
    type: blank
    stem: What does this print?
    code: |
      cout << pow(3, 2) + sqrt(16);
    answer: '13'
    check: output
    explanation: '`pow(3, 2)` is 3 × 3, or 9, and not 3 × 2. The square root of 16 is 4. Together they make 13.'

  - id: q2
    type: choice
    stem: What does this print?
    code: |
      cout << floor(-2.3);
    options:
      - '-2'
      - '2'
      - '-3'
      - '-2.3'
    optionFormat: code
    answer: C
    check: output
    explanation: '`floor` goes down the number line, and -3 is below -2.3. Chopping off the fraction would give -2.'

  - id: q3
    type: truefalse
    stem: '`sqrt(25)` returns an `int`, because the answer is a whole number.'
    answer: false
    explanation: '`sqrt(25)` returns a `double`. It prints as 5, but you would need to convert it before using `%` on it.'

  - id: q4
    type: choice
    stem: 'Which expression gives `score`, but never more than 100?'
    options:
      - 'max(score, 100)'
      - 'min(score, 100)'
      - 'abs(score - 100)'
      - 'score % 100'
    optionFormat: code
    answer: B
    explanation: 'When the score is over 100, the smaller of the two is 100. `max` would do the opposite and raise low scores to 100.'

  - id: q5
    type: choice
    stem: What does this print?
    code: |
      cout << round(4.4) << ceil(4.4);
    options:
      - '44'
      - '55'
      - '54'
      - '45'
    optionFormat: code
    answer: D
    check: output
    explanation: '4.4 is nearest to 4, so `round` goes down. `ceil` goes up for any fraction, however small.'
