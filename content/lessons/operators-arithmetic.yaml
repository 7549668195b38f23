unit: operators
order: 1
title: Which sum comes first?
summary: Put long calculations in the right order.
durationMin: 7
level: 1
tags: [operators]
requiredUnits: []
animations: []
pages:
  - id: order
    kind: explain
    title: Multiply before you add
    body: |
      You buy a drink for 2 coins, and 3 buns at 4 coins each. The cost is `2 + 3 * 4`.

      Symbols such as `+` and `*` are [operators](term:operator). Some go before others, just as in maths. This order is called [precedence](term:precedence).

      ![2 + 3 * 4 makes 14, but (2 + 3) * 4 makes 20](course-precedence)

      1. Round brackets come first.
      2. Then multiply `*` and divide `/`.
      3. Then add `+` and take away `-`.

      Operators on the same step go from left to right.

  - id: brackets
    kind: example
    title: Same numbers, different answers
    body: |
      In the first line, the multiplying happens first. In the second, the brackets make the adding go first. In the third, we divide and then multiply, from left to right.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        cout << 2 + 3 * 4 << endl;
        cout << (2 + 3) * 4 << endl;
        cout << 12 / 2 * 3 << endl;
        return 0;
      }
    output: |
      14
      20
      18

  - id: predict
    kind: exercise
    item:
      type: blank
      stem: What does this print?
      code: |
        cout << 20 - 4 * 3;
      answer: '8'
      check: output
      explanation: |-
        Multiply first: `4 * 3` is 12. Then `20 - 12` is 8. Going from left to right would wrongly give 48.

  - id: formulas
    kind: explain
    title: 'From maths to C++'
    body: |
      Maths books take a few short cuts that C++ does not allow.

      | In maths | In C++ |
      | --- | --- |
      | 2a | `2 * a` |
      | 3(a + b) | `3 * (a + b)` |
      | a² | `a * a` |

      Always write the star. And do not use `^` for powers: it means something quite different in C++.

      For brackets inside brackets, use round ones every time. The innermost pair is worked out first.

  - id: frame
    kind: example
    title: A picture frame
    body: |
      The distance round a picture is two widths and two heights. We add one of each, then double the result.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int width, height;
        cin >> width >> height;
        int edge = 2 * (width + height);
        cout << edge << endl;
        return 0;
      }
    input: "7 5\n"
    output: "24\n"

  - id: party-bags
    kind: exercise
    item:
      type: choice
      stem: Each of 4 party bags gets 3 sweets and 2 stickers. Which expression prints the total number of things, 20?
      code: |
        cout << ____;
      options:
        - '4 * (3 + 2)'
        - '4 * 3 + 2'
        - '4(3 + 2)'
        - '4 + 3 * 2'
      optionFormat: code
      answer: A
      check: fill
      prints: '20'
      explanation: The brackets count one bag, and the star multiplies it by 4. Without brackets, only the sweets are multiplied.

  - id: write-it
    kind: exercise
    item:
      type: program
      title: Change from the fair
      stem: You and your friends go to the fair. Each person needs a ticket and a snack. You pay for everybody. How much money do you have left?
      inputFormat: 'Four integers: your money m, the number of people n, the ticket price t and the snack price s.'
      outputFormat: The money left.
      constraints: '1 ≤ n ≤ 20, 0 ≤ t, s ≤ 100, and m ≤ 10000. You always have enough.'
      samples:
        - input: "50 3 6 2\n"
          expected: "26\n"
        - input: "20 1 9 4\n"
          expected: "7\n"
      tests:
        - input: "0 1 0 0\n"
          expected: "0\n"
        - input: "40 4 7 3\n"
          expected: "0\n"
        - input: "10000 20 100 100\n"
          expected: "6000\n"
        - input: "30 5 0 2\n"
          expected: "20\n"
        - input: "30 5 2 0\n"
          expected: "20\n"
        - input: "99 2 11 13\n"
          expected: "51\n"
        - input: "4000 20 100 100\n"
          expected: "0\n"
        - input: "500 7 25 8\n"
          expected: "269\n"
      hints:
        - 'One person costs `t + s`. What do `n` people cost?'
        - 'Take `n * (t + s)` away from `m`. The brackets matter.'
      starterCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int m, n, t, s;
          cin >> m >> n >> t >> s;
          // Print the money left.
          return 0;
        }
      referenceCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int m, n, t, s;
          cin >> m >> n >> t >> s;
          // One person costs t + s.
          cout << m - n * (t + s) << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int m, n, t, s;
          cin >> m >> n >> t >> s;
          cout << m - n * t + s << endl;
          return 0;
        }
      explanation: The brackets add up one person's cost before it is multiplied. Without them, the snack price would be added to your money.

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - Brackets first, then `*` and `/`, then `+` and `-`.
      - Operators on the same step go from left to right.
      - Always write `*` to multiply.
      - If you are unsure, add brackets.

quiz:
  - id: q1
    type: choice
    stem: What does this print?
    code: |
      cout << 10 - 3 + 2;
    options:
      - '5'
      - '11'
      - '9'
      - '15'
    optionFormat: code
    answer: C
    check: output
    explanation: 'Adding does not come before taking away. They are on the same step, so go from the left: 7 + 2.'

  - id: q2
    type: blank
    stem: What does this print?
    code: |
      int a = 3;
      cout << 2 * (a + (a - 1) * 4);
    answer: '22'
    check: output
    explanation: 'The inner brackets give 2, and `2 * 4` is 8. Adding `a` makes 11, which doubles to 22. Inside brackets, `*` still goes before `+`.'

  - id: q3
    type: truefalse
    stem: '`x ^ 2` is the C++ way to write x².'
    answer: false
    explanation: '`^` is a different operator, and it gives a different answer. To square a number, write `x * x`.'

  - id: q4
    type: choice
    stem: What does this print?
    code: |
      cout << 24 / 4 * 2;
    options:
      - '3'
      - '6'
      - '48'
      - '12'
    optionFormat: code
    answer: D
    check: output
    explanation: 'Dividing and multiplying are on the same step, so 24 / 4 goes first. To get 3, you would write `24 / (4 * 2)`.'

  - id: q5
    type: choice
    stem: 'Which expression always has the same value as `a - b - c`?'
    options:
      - 'a - (b - c)'
      - 'a - (b + c)'
      - '(a - b) + c'
      - c - b - a
    optionFormat: code
    answer: B
    explanation: 'Taking away `b` and then `c` takes away their total. In `a - (b - c)`, the brackets make `c` get added back.'
