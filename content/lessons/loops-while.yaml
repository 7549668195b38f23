unit: loops
order: 1
title: Again and again
summary: Repeat while something is true.
durationMin: 8
level: 1
tags: [loops]
requiredUnits: []
animations: []
pages:
  - id: idea
    kind: explain
    title: Keep going while
    body: |
      **While** there is soup in your bowl, take another spoonful. You check, you eat, and you check again.

      Code that repeats is a [loop](term:loop).

      ```cpp
      while (n > 0) {
        cout << n;
        n--;
      }
      ```

      It looks like an `if`. But after running the block, it goes back and tests the condition again. The block is called the [loop body](term:loop-body).

      ![A while loop tests, runs its body and goes back, until the test is false](course-while)

  - id: rocket
    kind: example
    title: Countdown
    body: |
      Each round prints `n` and makes it smaller. When `n` reaches 0, the condition is false and the program moves on.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int n = 3;
        while (n > 0) {
          cout << n << endl;
          n--;
        }
        cout << "Lift off!" << endl;
        return 0;
      }
    output: |
      3
      2
      1
      Lift off!

  - id: predict
    kind: exercise
    item:
      type: choice
      stem: What does this print?
      code: |
        int n = 1;
        while (n < 7) {
          cout << n << " ";
          n += 2;
        }
      options:
        - '1 3 5 7'
        - '1 3 5'
        - '3 5 7'
        - '1 2 3 4 5 6'
      optionFormat: code
      answer: B
      check: output
      explanation: 'It prints 1, 3 and 5. Then `n` is 7, and `7 < 7` is false, so 7 is never printed.'

  - id: stopping
    kind: explain
    title: Will it ever stop?
    body: |
      Something in the body must bring the loop closer to its end. If you forget `n--`, the countdown prints 3 for ever. That is an [infinite loop](term:infinite-loop).

      If the condition is false at the very start, the body runs **no** times.

      Sometimes you want at least one round. A `do` loop runs its body first and tests afterwards. It ends with a semicolon.

      ```cpp
      do {
        cin >> guess;
      } while (guess != 7);
      ```

  - id: paper
    kind: example
    title: Folding paper
    body: |
      Every fold doubles the layers. How many folds make at least 100 layers? We do not know in advance, so we let the loop count them.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int layers = 1, folds = 0;
        while (layers < 100) {
          layers *= 2;
          folds++;
        }
        cout << folds << " folds, ";
        cout << layers << " layers" << endl;
        return 0;
      }
    output: "7 folds, 128 layers\n"

  - id: at-least-once
    kind: exercise
    item:
      type: blank
      stem: What does this print?
      code: |
        int n = 10;
        do {
          n++;
        } while (n < 5);
        cout << n;
      answer: '11'
      check: output
      explanation: 'A `do` loop runs its body before the first test, so `n` becomes 11. A plain `while` would have left it at 10.'

  - id: write-it
    kind: exercise
    item:
      type: program
      title: Saving for a bike
      stem: You save 1 coin in the first week, 2 in the second, 3 in the third, and so on. How many weeks does it take to have at least the price of a bike?
      inputFormat: One integer, the price.
      outputFormat: The number of weeks.
      constraints: The price is from 0 to 100000.
      samples:
        - input: "10\n"
          expected: "4\n"
        - input: "12\n"
          expected: "5\n"
      tests:
        - input: "0\n"
          expected: "0\n"
        - input: "1\n"
          expected: "1\n"
        - input: "2\n"
          expected: "2\n"
        - input: "3\n"
          expected: "2\n"
        - input: "55\n"
          expected: "10\n"
        - input: "56\n"
          expected: "11\n"
        - input: "5050\n"
          expected: "100\n"
        - input: "100000\n"
          expected: "447\n"
      hints:
        - 'Keep two variables: the week number and the coins saved. Repeat while you have too little.'
        - 'In each round, add 1 to `week`, then add `week` to `saved`.'
      starterCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int price;
          cin >> price;
          int week = 0, saved = 0;
          // Keep saving until there is enough.

          cout << week << endl;
          return 0;
        }
      referenceCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int price;
          cin >> price;
          int week = 0, saved = 0;
          // Stop as soon as there is enough.
          while (saved < price) {
            week++;
            saved += week;
          }
          cout << week << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int price;
          cin >> price;
          int week = 0, saved = 0;
          while (saved <= price) {
            week++;
            saved += week;
          }
          cout << week << endl;
          return 0;
        }
      explanation: 'The loop runs while `saved < price`. With `<=`, you would save for one more week after reaching the exact price.'

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - `while` tests its condition before every round.
      - The body must change something, or the loop never ends.
      - A `while` body may run no times.
      - A `do` body always runs at least once.

quiz:
  - id: q1
    type: blank
    stem: What does this print?
    code: |
      int n = 20;
      while (n >= 6) {
        n -= 6;
      }
      cout << n;
    answer: '2'
    check: output
    explanation: '`n` goes 20, 14, 8, 2. At 8 the condition is still true, so there is one more round. At 2 it is false.'

  - id: q2
    type: choice
    stem: '`k` starts at 1. What does `while (k > 0) { cout << k; }` do?'
    options:
      - Prints 1 once
      - Prints nothing
      - Prints 1 for ever
      - Counts up from 1
    answer: C
    explanation: 'Nothing in the body changes `k`, so the condition stays true. A loop does not count by itself.'

  - id: q3
    type: truefalse
    stem: 'The body of a `while` loop might not run at all.'
    answer: true
    explanation: 'The test comes first, so the body can be skipped completely. It is the `do` loop that always runs once.'

  - id: q4
    type: choice
    stem: What does this print?
    code: |
      int n = 0;
      while (n < 3) {
        n++;
        cout << n;
      }
    options:
      - '123'
      - '012'
      - '12'
      - '0123'
    optionFormat: code
    answer: A
    check: output
    explanation: '`n` goes up before it is printed. When it reaches 3, the round still finishes, because the test happens only at the top.'

  - id: q5
    type: choice
    stem: What does this print?
    code: |
      int x, count = 0;
      cin >> x;
      while (x != 0) {
        count++;
        cin >> x;
      }
      cout << count;
    input: "5 8 0 4\n"
    options:
      - '3'
      - '4'
      - '13'
      - '2'
    optionFormat: code
    answer: D
    check: output
    explanation: The 5 and the 8 are counted. The 0 ends the loop without being counted, and the 4 is never read.
