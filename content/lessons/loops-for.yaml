unit: loops
order: 2
title: Counting with for
summary: Repeat an exact number of times.
durationMin: 9
level: 1
tags: [loops]
requiredUnits: []
animations: [running-sum]
pages:
  - id: idea
    kind: explain
    title: Start, test, step
    body: |
      Your coach says, "Run laps 1 to 3." You know where to start, when to stop and how to count. A `for` loop puts all three on one line.

      ![The three parts of a for loop, and the order in which they run](course-for)

      1. **Start** happens once. It makes the [loop variable](term:loop-variable), often named `i`.
      2. **Test** happens before each round.
      3. **Step** happens after each round.

      Semicolons separate the parts. A variable made in the start part exists only inside the loop.

  - id: laps
    kind: example
    title: Laps, up and down
    body: |
      The first loop counts up in ones. The second starts at 10 and steps down in twos.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        for (int i = 1; i <= 3; i++) {
          cout << "Lap " << i << endl;
        }
        for (int i = 10; i > 0; i -= 2) {
          cout << i << " ";
        }
        return 0;
      }
    output: "Lap 1\nLap 2\nLap 3\n10 8 6 4 2 "

  - id: predict
    kind: exercise
    item:
      type: choice
      stem: What does this print?
      code: |
        for (int i = 0; i < 4; i++) {
          cout << i;
        }
      options:
        - '1234'
        - '01234'
        - '123'
        - '0123'
      optionFormat: code
      answer: D
      check: output
      explanation: 'It starts at 0 and stops when `i` reaches 4. That is four rounds, but 4 itself is not printed.'

  - id: total
    kind: explain
    title: A running total
    body: |
      At a shop till, the total starts at 0. Each thing you buy is added on.

      A loop can do the same. Make the total **before** the loop, add to it **inside**, and print it **after**.

      | Price read | Total |
      | --- | --- |
      | (start) | 0 |
      | 4 | 4 |
      | 7 | 11 |
      | 2 | 13 |

      Many tasks give a count `n` first, and then `n` numbers. Put `cin` in the body to read one number each round.

  - id: till
    kind: example
    title: At the till
    body: |
      The first number says that 3 prices follow. One variable is enough for them all, because each is added before the next is read.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int n, total = 0;
        cin >> n;
        for (int i = 1; i <= n; i++) {
          int price;
          cin >> price;
          total += price;
        }
        cout << total << endl;
        return 0;
      }
    input: |
      3
      4 7 2
    output: "13\n"

  - id: product
    kind: exercise
    item:
      type: blank
      stem: 'This should work out 1 × 2 × 3 × 4 and print `24`. Type the starting number.'
      code: |
        int product = ____;
        for (int i = 1; i <= 4; i++) {
          product *= i;
        }
        cout << product;
      answer: '1'
      check: fill
      prints: '24'
      explanation: A running product starts at 1. If it started at 0, like a total, it would stay 0 for ever.

  - id: write-it
    kind: exercise
    item:
      type: program
      title: Reading challenge
      stem: You write down how many pages you read each day. A day with at least 20 pages earns a star. Print your total pages and your number of stars.
      inputFormat: 'An integer n, then n integers: the pages for each day.'
      outputFormat: The total pages and the number of stars, separated by a space.
      constraints: '1 ≤ n ≤ 100. Each day has 0 to 500 pages.'
      samples:
        - input: |
            3
            12 25 30
          expected: "67 2\n"
        - input: |
            2
            5 0
          expected: "5 0\n"
      tests:
        - input: |
            1
            0
          expected: "0 0\n"
        - input: |
            1
            20
          expected: "20 1\n"
        - input: |
            1
            19
          expected: "19 0\n"
        - input: |
            4
            20 20 20 20
          expected: "80 4\n"
        - input: |
            3
            19 20 21
          expected: "60 2\n"
        - input: |
            2
            500 500
          expected: "1000 2\n"
        - generate: |
            100
            {ints 100 0 500}
          expected: "25240 94\n"
        - generate: |
            60
            {ints 60 15 25}
          expected: "1162 30\n"
      hints:
        - 'Start `total` and `stars` at 0 before the loop. Read one day in each round.'
        - 'Always add the pages to `total`. Add 1 to `stars` only if the pages are at least 20.'
      referenceCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n;
          cin >> n;
          // Both counts start before the loop.
          int total = 0, stars = 0;
          for (int i = 1; i <= n; i++) {
            int pages;
            cin >> pages;
            total += pages;
            if (pages >= 20) {
              stars++;
            }
          }
          cout << total << " " << stars << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n;
          cin >> n;
          int total = 0, stars = 0;
          for (int i = 1; i < n; i++) {
            int pages;
            cin >> pages;
            total += pages;
            if (pages >= 20) {
              stars++;
            }
          }
          cout << total << " " << stars << endl;
          return 0;
        }
      explanation: 'One loop can keep both a total and a count. Starting at 1 with `i < n` would miss the last day.'

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - `for (start; test; step)` keeps the counting in one place.
      - `i = 1; i <= n` and `i = 0; i < n` both give n rounds.
      - Start a total at 0 and a product at 1, before the loop.

quiz:
  - id: q1
    type: choice
    stem: 'How many rounds does `for (int i = 3; i <= 7; i++)` run?'
    options:
      - '4'
      - '5'
      - '7'
      - '3'
    answer: B
    explanation: '`i` is 3, 4, 5, 6 and 7. Working out 7 - 3 misses one, because both ends count.'

  - id: q2
    type: blank
    stem: What does this print?
    code: |
      int sum = 0;
      for (int i = 2; i <= 8; i += 3) {
        sum += i;
      }
      cout << sum;
    answer: '15'
    check: output
    explanation: '`i` is 2, 5 and 8, which add up to 15. The 8 is included because the test uses `<=`.'

  - id: q3
    type: choice
    stem: 'Which step makes this print `321`?'
    code: |
      for (int i = 3; i >= 1; ____) {
        cout << i;
      }
    options:
      - 'i--'
      - 'i -= 2'
      - 'i = 0'
      - 'i /= 2'
    optionFormat: code
    answer: A
    check: fill
    prints: '321'
    explanation: '`i--` goes down by one each round. Taking away 2 or halving would jump from 3 to 1 and miss the 2.'

  - id: q4
    type: choice
    stem: What does this print?
    code: |
      int i;
      for (i = 1; i <= 5; i++) {
        cout << "*";
      }
      cout << i;
    options:
      - '*****5'
      - '****5'
      - '*****6'
      - '*****1'
    optionFormat: code
    answer: C
    check: output
    explanation: 'After the fifth star, the step makes `i` 6. Only then does the test fail, so `i` ends at 6 and not 5.'

  - id: q5
    type: truefalse
    stem: 'The start part of a `for` loop runs only once, however many rounds there are.'
    answer: true
    explanation: It runs just once. If it ran every round, the loop variable would keep going back to the beginning.
