unit: branches
order: 1
title: Making a decision
summary: Run code only when something is true.
durationMin: 8
level: 1
tags: [branches]
requiredUnits: []
animations: []
pages:
  - id: if
    kind: explain
    title: Only if it rains
    body: |
      **If** it is raining, take an umbrella. If it is not, you skip that step. Programs can decide like this too.

      ```cpp
      if (rain > 0) {
        cout << "Take an umbrella";
      }
      ```

      The question in round brackets is the [condition](term:condition). Here it asks whether `rain` is greater than 0.

      The statements in curly braces form a [block](term:block). It runs only when the condition is true.

      ![When the condition is true the block runs. When it is false the block is skipped](course-if)

  - id: umbrella
    kind: example
    title: Off to school
    body: |
      The input is 4, so the condition is true and both lines appear. With an input of 0, you would see only the last line.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int rain;
        cin >> rain;
        if (rain > 0) {
          cout << "Take an umbrella" << endl;
        }
        cout << "Off to school" << endl;
        return 0;
      }
    input: "4\n"
    output: |
      Take an umbrella
      Off to school

  - id: predict
    kind: exercise
    item:
      type: choice
      stem: What does this print?
      code: |
        int lives = 3;
        if (lives > 3) {
          cout << "Bonus ";
        }
        cout << "Play";
      options:
        - Play
        - Bonus Play
        - Bonus
        - Play Bonus
      optionFormat: code
      answer: A
      check: output
      explanation: '3 is not greater than 3, so the block is skipped. `Play` is outside the block, so it is always printed.'

  - id: compare
    kind: explain
    title: Six ways to compare
    body: |
      A [comparison operator](term:comparison-operator) gives `true` or `false`.

      | Write | Means |
      | --- | --- |
      | `a < b` | less than |
      | `a > b` | greater than |
      | `a <= b` | at most |
      | `a >= b` | at least |
      | `a == b` | equal to |
      | `a != b` | not equal to |

      Watch out for three traps:

      - `==` compares, but `=` **stores**. `if (n = 5)` changes `n`, and counts as true because 5 is not zero.
      - Put no `;` straight after the condition. That would end the `if`.
      - With no braces, `if` controls only the one next statement.

  - id: even
    kind: example
    title: Two separate questions
    body: |
      Each `if` is tested on its own, so both blocks can run. A number is even when dividing by 2 leaves a remainder of 0.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int n;
        cin >> n;
        if (n % 2 == 0) {
          cout << "Even" << endl;
        }
        if (n >= 10) {
          cout << "At least ten" << endl;
        }
        return 0;
      }
    input: "10\n"
    output: |
      Even
      At least ten

  - id: ride
    kind: exercise
    item:
      type: choice
      stem: 'You may ride if you are 120 cm **or taller**. Which comparison follows that rule?'
      code: |
        int height = 120;
        if (height ____ 120) {
          cout << "Ride";
        }
      options:
        - '>'
        - '<'
        - '!='
        - '>='
      optionFormat: code
      answer: D
      check: fill
      prints: Ride
      explanation: '`>=` includes 120 itself. With `>`, somebody who is exactly 120 cm would be turned away.'

  - id: write-it
    kind: exercise
    item:
      type: program
      title: Free delivery
      stem: A bookshop adds 5 coins for delivery if your books cost less than 30 coins. Otherwise delivery is free. Print the total to pay.
      inputFormat: One integer, the cost of the books.
      outputFormat: The total to pay.
      constraints: The cost is from 1 to 1000.
      samples:
        - input: "12\n"
          expected: "17\n"
        - input: "45\n"
          expected: "45\n"
      tests:
        - input: "1\n"
          expected: "6\n"
        - input: "25\n"
          expected: "30\n"
        - input: "28\n"
          expected: "33\n"
        - input: "29\n"
          expected: "34\n"
        - input: "30\n"
          expected: "30\n"
        - input: "31\n"
          expected: "31\n"
        - input: "100\n"
          expected: "100\n"
        - input: "1000\n"
          expected: "1000\n"
      hints:
        - Change the cost only when it is less than 30.
        - 'Put `cost += 5;` inside an `if` block. Print `cost` after the block.'
      starterCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int cost;
          cin >> cost;
          // Add delivery if it is needed.

          cout << cost << endl;
          return 0;
        }
      referenceCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int cost;
          cin >> cost;
          // Exactly 30 gets free delivery.
          if (cost < 30) {
            cost += 5;
          }
          cout << cost << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int cost;
          cin >> cost;
          if (cost <= 30) {
            cost += 5;
          }
          cout << cost << endl;
          return 0;
        }
      explanation: '"Less than 30" leaves out 30 itself, so use `<`. Always try the number right on the edge of a rule.'

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - `if (condition) { ... }` runs its block only when the condition is true.
      - Compare with `<`, `>`, `<=`, `>=`, `==` and `!=`.
      - `==` asks a question. `=` changes a variable.
      - Use braces to show what belongs to the `if`.

quiz:
  - id: q1
    type: choice
    stem: 'Which condition checks whether `n` is a multiple of 3?'
    options:
      - 'n / 3 == 0'
      - 'n % 3 == 1'
      - 'n % 3 == 0'
      - 'n == 3'
    optionFormat: code
    answer: C
    explanation: 'A multiple of 3 leaves no remainder. `n / 3 == 0` asks about the share, and is false for 3, 6 and 9.'

  - id: q2
    type: blank
    stem: What does this print?
    code: |
      int x = 4;
      if (x < 5) {
        x += 3;
      }
      if (x > 5) {
        x *= 2;
      }
      cout << x;
    answer: '14'
    check: output
    explanation: 'The first block makes `x` 7. The second condition tests that new value, so it is true as well and `x` doubles.'

  - id: q3
    type: truefalse
    stem: 'This prints `Win`.'
    code: |
      int score = 0;
      if (score = 100) {
        cout << "Win";
      }
    answer: true
    prints: Win
    explanation: 'The single `=` stores 100, and any value except zero counts as true. That is a bug: comparing needs `==`.'

  - id: q4
    type: choice
    stem: There are no braces here. What does this print?
    code: |
      int n = 1;
      if (n == 2)
        cout << "A";
      cout << "B";
      cout << "C";
    options:
      - C
      - BC
      - ABC
      - A
    optionFormat: code
    answer: B
    check: output
    explanation: 'Without braces, the `if` controls just one statement. Only A is skipped.'

  - id: q5
    type: blank
    stem: 'Type the two-symbol operator that means "is not equal to".'
    answer: '!='
    explanation: '`!=` is true when the two values differ. The `!` comes first, and means "not".'
