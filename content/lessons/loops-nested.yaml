unit: loops
order: 5
title: Loops inside loops
summary: Visit every seat in every row.
durationMin: 9
level: 2
tags: [nested-loops]
requiredUnits: []
animations: []
pages:
  - id: idea
    kind: explain
    title: Every seat in every row
    body: |
      You are checking tickets in a tiny cinema. For **each row**, you walk past **each seat**.

      That is a loop inside a loop: a [nested loop](term:nested-loop).

      ![The inner loop visits all three seats of row 1, then starts again for row 2](course-nested-loops)

      For every single round of the outer loop, the inner loop runs from start to finish. Give the two loops different variables.

  - id: seats
    kind: example
    title: Seat labels
    body: |
      Watch the seat number go back to 1 for the new row. The `endl` is in the outer loop, so it happens once for each row.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        for (int r = 1; r <= 2; r++) {
          for (int s = 1; s <= 3; s++) {
            cout << r << "-" << s << " ";
          }
          cout << endl;
        }
        return 0;
      }
    output: "1-1 1-2 1-3 \n2-1 2-2 2-3 \n"

  - id: predict
    kind: exercise
    item:
      type: blank
      stem: What does this print?
      code: |
        int claps = 0;
        for (int i = 0; i < 3; i++) {
          for (int j = 0; j < 4; j++) {
            claps++;
          }
        }
        cout << claps;
      answer: '12'
      check: output
      explanation: The inner loop claps 4 times, and it is run 3 times. So multiply the rounds. Do not add them.

  - id: depends
    kind: explain
    title: The inner loop can change
    body: |
      The inner loop may use the outer variable. Then it is a different length each time.

      Suppose four friends all shake hands. Friend 1 shakes with 2, 3 and 4. Friend 2 has already met friend 1, so starts from 3.

      Starting the inner loop at `a + 1` gives each pair just once.

      One more rule: `break` leaves only the loop it is directly inside. A `break` in the inner loop does not stop the outer one.

  - id: handshakes
    kind: example
    title: Shaking hands
    body: |
      The rows get shorter: three handshakes, then two, then one. Nobody shakes their own hand.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        for (int a = 1; a <= 3; a++) {
          for (int b = a + 1; b <= 4; b++) {
            cout << a << "&" << b << " ";
          }
          cout << endl;
        }
        return 0;
      }
    output: "1&2 1&3 1&4 \n2&3 2&4 \n3&4 \n"

  - id: inner-break
    kind: exercise
    item:
      type: choice
      stem: What does this print?
      code: |
        for (int i = 1; i <= 3; i++) {
          for (int j = 1; j <= 3; j++) {
            if (j == 2) {
              break;
            }
            cout << i;
          }
        }
      options:
        - '1'
        - '112233'
        - '111'
        - '123'
      optionFormat: code
      answer: D
      check: output
      explanation: 'Each inner loop prints once and then breaks. The outer loop carries on, so `i` is still 1, 2 and 3.'

  - id: write-it
    kind: exercise
    item:
      type: program
      title: Times table poster
      stem: 'Make a times table with n rows and m columns. The number in row r and column c is r × c. Rows and columns count from 1.'
      inputFormat: Two integers n and m.
      outputFormat: n lines, each with m numbers separated by spaces.
      constraints: '1 ≤ n, m ≤ 12'
      samples:
        - input: "2 3\n"
          expected: "1 2 3 \n2 4 6 \n"
        - input: "3 2\n"
          expected: "1 2 \n2 4 \n3 6 \n"
      tests:
        - input: "1 1\n"
          expected: "1 \n"
        - input: "1 12\n"
          expected: "1 2 3 4 5 6 7 8 9 10 11 12 \n"
        - input: "12 1\n"
          expected: "1 \n2 \n3 \n4 \n5 \n6 \n7 \n8 \n9 \n10 \n11 \n12 \n"
        - input: "2 2\n"
          expected: "1 2 \n2 4 \n"
        - input: "4 7\n"
          expected: "1 2 3 4 5 6 7 \n2 4 6 8 10 12 14 \n3 6 9 12 15 18 21 \n4 8 12 16 20 24 28 \n"
        - input: "9 3\n"
          expected: "1 2 3 \n2 4 6 \n3 6 9 \n4 8 12 \n5 10 15 \n6 12 18 \n7 14 21 \n8 16 24 \n9 18 27 \n"
        - input: "5 5\n"
          expected: "1 2 3 4 5 \n2 4 6 8 10 \n3 6 9 12 15 \n4 8 12 16 20 \n5 10 15 20 25 \n"
        - input: "12 12\n"
          expected: "1 2 3 4 5 6 7 8 9 10 11 12 \n2 4 6 8 10 12 14 16 18 20 22 24 \n3 6 9 12 15 18 21 24 27 30 33 36 \n4 8 12 16 20 24 28 32 36 40 44 48 \n5 10 15 20 25 30 35 40 45 50 55 60 \n6 12 18 24 30 36 42 48 54 60 66 72 \n7 14 21 28 35 42 49 56 63 70 77 84 \n8 16 24 32 40 48 56 64 72 80 88 96 \n9 18 27 36 45 54 63 72 81 90 99 108 \n10 20 30 40 50 60 70 80 90 100 110 120 \n11 22 33 44 55 66 77 88 99 110 121 132 \n12 24 36 48 60 72 84 96 108 120 132 144 \n"
      hints:
        - Use an outer loop for the rows and an inner loop for the columns.
        - 'Print `r * c` and a space in the inner loop. Print `endl` after the inner loop ends.'
      referenceCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n, m;
          cin >> n >> m;
          for (int r = 1; r <= n; r++) {
            for (int c = 1; c <= m; c++) {
              cout << r * c << " ";
            }
            // One newline after each row.
            cout << endl;
          }
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n, m;
          cin >> n >> m;
          for (int r = 1; r <= n; r++) {
            for (int c = 1; c <= n; c++) {
              cout << r * c << " ";
            }
            cout << endl;
          }
          return 0;
        }
      explanation: 'The outer loop goes up to `n` and the inner one up to `m`. Using `n` for both works only for square tables.'

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - The inner loop runs completely in each outer round.
      - n outer rounds of m inner rounds make n × m altogether.
      - The inner loop can depend on the outer variable.
      - `break` leaves only one loop.

quiz:
  - id: q1
    type: choice
    stem: What does this print?
    code: |
      for (int i = 0; i < 2; i++) {
        cout << "A";
        for (int j = 0; j < 2; j++) {
          cout << "b";
        }
      }
    options:
      - AbAb
      - AbbAbb
      - AAbb
      - AAbbbb
    optionFormat: code
    answer: B
    check: output
    explanation: Each outer round prints one A and then runs the whole inner loop. The two loops do not take turns letter by letter.

  - id: q2
    type: blank
    stem: What does this print?
    code: |
      int count = 0;
      for (int i = 1; i <= 4; i++) {
        for (int j = 1; j <= i; j++) {
          count++;
        }
      }
      cout << count;
    answer: '10'
    check: output
    explanation: 'The inner loop runs 1, 2, 3 and then 4 times. It is not 16, because the inner limit is `i`.'

  - id: q3
    type: truefalse
    stem: 'An inner `for` loop runs its start part again in each round of the outer loop.'
    answer: true
    explanation: Each time the program reaches it, it begins afresh. It does not carry on from where it last stopped.

  - id: q4
    type: choice
    stem: An outer loop counts 2 hours. Inside it, a loop counts 60 minutes. Inside that, a loop prints 3 ticks. How many ticks are printed?
    options:
      - '65'
      - '180'
      - '360'
      - '120'
    answer: C
    explanation: 'Multiply all three: 2 × 60 × 3. Adding them would be right only if the loops came one after another, each printing ticks.'

  - id: q5
    type: choice
    stem: What does this print?
    code: |
      int sum = 0;
      for (int i = 1; i <= 2; i++) {
        for (int j = 1; j <= 2; j++) {
          sum += j;
        }
        cout << sum << " ";
      }
    options:
      - '3 6'
      - '3 3'
      - '1 3'
      - '2 4'
    optionFormat: code
    answer: A
    check: output
    explanation: 'Each inner loop adds 3. `sum` is set to 0 only once, outside both loops, so it keeps growing.'
