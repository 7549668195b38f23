unit: loops
order: 3
title: Stop or skip
summary: Leave a loop early, or skip one round.
durationMin: 8
level: 1
tags: [loops]
requiredUnits: []
animations: []
pages:
  - id: break
    kind: explain
    title: Found it!
    body: |
      You look for your shoe in one room after another. When you find it, you stop. There is no point searching the rest of the house.

      `break;` ends a loop at once. The program carries on with the first statement after the loop.

      It usually sits inside an `if`, so that it happens at just the right moment.

      You can even write `while (true)` and let a `break` be the only way out.

  - id: first
    kind: example
    title: The first number that fits
    body: |
      We want the first number from 50 up that divides by 7. Without the `break`, the loop would go on and print 63, 70 and more.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        for (int n = 50; n <= 100; n++) {
          if (n % 7 == 0) {
            cout << n << endl;
            break;
          }
        }
        return 0;
      }
    output: "56\n"

  - id: predict
    kind: exercise
    item:
      type: choice
      stem: What does this print?
      code: |
        for (int i = 1; i <= 5; i++) {
          if (i == 3) {
            break;
          }
          cout << i;
        }
      options:
        - '123'
        - '1245'
        - '12'
        - '3'
      optionFormat: code
      answer: C
      check: output
      explanation: 'When `i` is 3, `break` leaves before the `cout` is reached. The rounds for 4 and 5 never happen.'

  - id: continue
    kind: explain
    title: Skip this one
    body: |
      You are picking apples and find a rotten one. You skip it, but you do not go home.

      `continue;` skips the rest of **this round** only. In a `for` loop, the step still happens and the next round begins.

      ![At round 3, break ends the loop, while continue skips to round 4](course-break-continue)

      Be careful in a `while` loop. If `continue` jumps over your `i++`, the loop may never end.

  - id: lift
    kind: example
    title: The lift skips a floor
    body: |
      This lift never stops at floor 4. It still visits the floors above.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        for (int i = 1; i <= 6; i++) {
          if (i == 4) {
            continue;
          }
          cout << i << " ";
        }
        return 0;
      }
    output: "1 2 3 5 6 "

  - id: flag
    kind: explain
    title: Did we find one?
    body: |
      After a search, you often need to know whether it worked. Keep a `bool` that remembers. It is called a [flag](term:flag).

      ```cpp
      bool found = false;
      for (int i = 1; i <= 10; i++) {
        if (i * i == 49) {
          found = true;
          break;
        }
      }
      ```

      Check the flag **after** the loop. You can only say "not found" once you have looked everywhere.

  - id: skip-even
    kind: exercise
    item:
      type: blank
      stem: What does this print?
      code: |
        int sum = 0;
        for (int i = 1; i <= 5; i++) {
          if (i % 2 == 0) {
            continue;
          }
          sum += i;
        }
        cout << sum;
      answer: '9'
      check: output
      explanation: 'The even numbers are skipped, leaving 1 + 3 + 5. A `break` would have ended the loop with a sum of 1.'

  - id: write-it
    kind: exercise
    item:
      type: program
      title: The first six
      stem: 'In a board game, you must roll a 6 to start. Given your rolls, print which roll was the first 6. If there was none, print `None`.'
      inputFormat: An integer n, then n dice rolls.
      outputFormat: 'The number of the first roll that is a 6, counting from 1, or `None`.'
      constraints: '1 ≤ n ≤ 100. Each roll is from 1 to 6.'
      samples:
        - input: |
            5
            2 4 6 1 6
          expected: "3\n"
        - input: |
            3
            1 5 3
          expected: "None\n"
      tests:
        - input: |
            1
            6
          expected: "1\n"
        - input: |
            1
            2
          expected: "None\n"
        - input: |
            4
            6 6 6 6
          expected: "1\n"
        - input: |
            4
            1 2 3 6
          expected: "4\n"
        - input: |
            6
            5 5 5 5 5 5
          expected: "None\n"
        - input: |
            5
            3 6 2 6 1
          expected: "2\n"
        - generate: |
            100
            {ints 100 1 5}
          expected: "None\n"
        - generate: |
            100
            {ints 100 1 6}
          expected: "1\n"
      hints:
        - 'Count the rolls with `i`. When you read a 6, print `i` and stop.'
        - 'Set a flag to true when you find a 6. After the loop, print `None` if it is still false.'
      referenceCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n;
          cin >> n;
          bool found = false;
          for (int i = 1; i <= n; i++) {
            int roll;
            cin >> roll;
            if (roll == 6) {
              cout << i << endl;
              found = true;
              // Later sixes do not matter.
              break;
            }
          }
          if (!found) {
            cout << "None" << endl;
          }
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n;
          cin >> n;
          bool found = false;
          for (int i = 1; i <= n; i++) {
            int roll;
            cin >> roll;
            if (roll == 6) {
              cout << i << endl;
              found = true;
              continue;
            }
          }
          if (!found) {
            cout << "None" << endl;
          }
          return 0;
        }
      explanation: '`break` makes sure that only the first 6 is reported. The flag tells you afterwards whether to print `None`.'

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - `break` ends the whole loop.
      - `continue` skips the rest of one round.
      - A flag remembers whether something was found.

quiz:
  - id: q1
    type: choice
    stem: 'Which statement makes this print `134`?'
    code: |
      for (int i = 1; i <= 4; i++) {
        if (i == 2) {
          ____;
        }
        cout << i;
      }
    options:
      - continue
      - break
      - return 0
      - 'i = 2'
    optionFormat: code
    answer: A
    check: fill
    prints: '134'
    explanation: 'Only the round for 2 is missing, so it was skipped. `break` would have stopped after printing 1.'

  - id: q2
    type: blank
    stem: What does this print?
    code: |
      int n = 1;
      while (true) {
        n *= 3;
        if (n > 20) {
          break;
        }
      }
      cout << n;
    answer: '27'
    check: output
    explanation: '`n` goes 3, 9, 27. It has already become 27 when the `break` happens, so the answer is not 9.'

  - id: q3
    type: truefalse
    stem: 'A `break` inside a loop ends the whole program.'
    answer: false
    explanation: It ends only the loop. The statements after the loop still run.

  - id: q4
    type: choice
    stem: What does this print?
    code: |
      for (int i = 5; i <= 9; i++) {
        cout << i;
        if (i % 3 == 0) {
          break;
        }
      }
    options:
      - '5'
      - '56'
      - '578'
      - '56789'
    optionFormat: code
    answer: B
    check: output
    explanation: Here the printing comes before the test. So 6 is printed, and then the loop ends.

  - id: q5
    type: choice
    stem: 'In a `for` loop, what happens straight after `continue`?'
    options:
      - The start part runs again
      - The same round is repeated
      - The code after the loop runs
      - The step, then the test
    answer: D
    explanation: '`continue` jumps to the step, such as `i++`, and then the condition is tested. It does not restart the loop.'
