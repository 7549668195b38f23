unit: branches
order: 4
title: Decisions inside decisions
summary: Ask a follow-up question.
durationMin: 8
level: 2
tags: [branches]
requiredUnits: []
animations: []
pages:
  - id: inside
    kind: explain
    title: A follow-up question
    body: |
      You are guessing an animal. First you ask, "Does it fly?" Your next question depends on the answer.

      ![A tree of questions leads to owl, bee, fish or cat](course-decision-tree)

      A block can hold any statement, even another `if`. Putting one inside another is called [nesting](term:nesting).

      The inner question is asked only if the program goes into that block. Move the inner code two spaces to the right, so that people can see where it belongs.

  - id: chest
    kind: example
    title: The treasure chest
    body: |
      We check the code only if you have the key. Here you have the key, but your code is wrong.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int keys, code;
        cin >> keys >> code;
        if (keys > 0) {
          if (code == 42) {
            cout << "Treasure!";
          } else {
            cout << "Wrong code";
          }
        } else {
          cout << "Find the key";
        }
        return 0;
      }
    input: "1 17\n"
    output: "Wrong code"

  - id: predict
    kind: exercise
    item:
      type: choice
      stem: What does this print?
      code: |
        int n = 4;
        if (n > 10) {
          cout << "big ";
          if (n % 2 == 0) {
            cout << "even ";
          }
        }
        cout << "done";
      options:
        - even done
        - big even done
        - big done
        - done
      optionFormat: code
      answer: D
      check: output
      explanation: The outer condition is false, so its whole block is skipped. 4 is even, but that question is never asked.

  - id: pairing
    kind: explain
    title: Whose else is it?
    body: |
      Without braces, an `else` belongs to the **nearest** `if` above it that has no `else` yet. Spaces make no difference. Braces save you from this trap.

      For a small choice between two values, there is a short form:

      ```cpp
      int bigger = a > b ? a : b;
      ```

      Read it as: "Is `a` greater than `b`? Then `a`, otherwise `b`." The `?` and `:` together are the [conditional operator](term:conditional-operator).

  - id: tallest
    kind: example
    title: The tallest of three
    body: |
      First we keep the taller of `a` and `b`. Then we compare the winner with `c`.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int a, b, c;
        cin >> a >> b >> c;
        int best = a > b ? a : b;
        best = c > best ? c : best;
        cout << best << endl;
        return 0;
      }
    input: "132 141 138\n"
    output: "141\n"

  - id: choose
    kind: exercise
    item:
      type: blank
      stem: What does this print?
      code: |
        int age = 12;
        int fare = age < 12 ? 2 : 5;
        cout << fare;
      answer: '5'
      check: output
      explanation: '`12 < 12` is false, so the value after the colon is chosen. The value after `?` is for a true condition.'

  - id: write-it
    kind: exercise
    item:
      type: program
      title: Swimming pool prices
      stem: On days 1 to 5, children under 12 pay 3 coins and everyone else pays 6. On days 6 and 7, children under 12 pay 4 coins and everyone else pays 9. Print the price.
      inputFormat: 'Two integers: the day, then the swimmer''s age.'
      outputFormat: The price in coins.
      constraints: The day is from 1 to 7. The age is from 1 to 99.
      samples:
        - input: "2 9\n"
          expected: "3"
        - input: "7 30\n"
          expected: "9"
      tests:
        - input: "1 1\n"
          expected: "3"
        - input: "5 11\n"
          expected: "3"
        - input: "5 12\n"
          expected: "6"
        - input: "6 11\n"
          expected: "4"
        - input: "6 12\n"
          expected: "9"
        - input: "7 1\n"
          expected: "4"
        - input: "1 99\n"
          expected: "6"
        - input: "7 99\n"
          expected: "9"
      hints:
        - First decide whether it is day 1 to 5. Then ask about the age inside each branch.
        - 'Inside `if (day <= 5)`, choose between 3 and 6. Inside its `else`, choose between 4 and 9.'
      starterCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int day, age;
          cin >> day >> age;
          // Ask about the day, then the age.
          return 0;
        }
      referenceCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int day, age;
          cin >> day >> age;
          if (day <= 5) {
            // Weekday prices.
            if (age < 12) {
              cout << 3;
            } else {
              cout << 6;
            }
          } else {
            // Weekend prices.
            if (age < 12) {
              cout << 4;
            } else {
              cout << 9;
            }
          }
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int day, age;
          cin >> day >> age;
          if (day <= 5) {
            if (age <= 12) {
              cout << 3;
            } else {
              cout << 6;
            }
          } else {
            if (age <= 12) {
              cout << 4;
            } else {
              cout << 9;
            }
          }
          return 0;
        }
      explanation: Two questions give four paths, one for each price. A swimmer who is exactly 12 is not under 12.

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - An `if` can go inside another `if` or `else`.
      - The inner one is reached only through the outer one.
      - An `else` pairs with the nearest free `if`, unless braces say otherwise.
      - `condition ? x : y` picks one of two values.

quiz:
  - id: q1
    type: choice
    stem: The spaces in this code may fool you. What does it print?
    code: |
      int n = 3;
      if (n > 0)
        if (n > 5)
          cout << "A";
      else
        cout << "B";
      cout << "C";
    options:
      - C
      - AC
      - ABC
      - BC
    optionFormat: code
    answer: D
    check: output
    explanation: 'The `else` belongs to the nearest `if`, which is `n > 5`. That is false, so B is printed. Lining up with the first `if` changes nothing.'

  - id: q2
    type: choice
    stem: '`if (b)` is nested inside `if (a)`. Which condition says when the inner block runs?'
    options:
      - 'a || b'
      - '!a && b'
      - 'a && b'
      - 'a == b'
    optionFormat: code
    answer: C
    explanation: 'You must get through the outer test and then the inner one. Passing just one, as with `||`, is not enough.'

  - id: q3
    type: blank
    stem: What does this print?
    code: |
      int x = -6;
      cout << (x < 0 ? -x : x);
    answer: '6'
    check: output
    explanation: 'The condition is true, so `-x` is chosen. The minus flips the sign, and turns -6 into 6.'

  - id: q4
    type: truefalse
    stem: 'An `else` block can have another `if` inside it.'
    answer: true
    explanation: Any statement can go in either branch. Nesting is not only for the true side.

  - id: q5
    type: choice
    stem: What does this print?
    code: |
      int a = 2, b = 7;
      if (a > b) {
        cout << 1;
      } else {
        if (b - a > 4) {
          cout << 2;
        }
        cout << 3;
      }
    options:
      - '2'
      - '23'
      - '3'
      - '13'
    optionFormat: code
    answer: B
    check: output
    explanation: 'The `else` block runs, and 7 - 2 is more than 4, so 2 is printed. The 3 is in that same `else` block, so it follows.'
