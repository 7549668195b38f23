unit: branches
order: 5
title: Choosing from a menu
summary: Jump straight to the matching case.
durationMin: 8
level: 1
tags: [branches]
requiredUnits: []
animations: []
pages:
  - id: menu
    kind: explain
    title: Press a button
    body: |
      A drinks machine has numbered buttons. Each number gives one drink. You could write a long `else if` chain, but `switch` is tidier.

      ```cpp
      switch (button) {
        case 1:
          cout << "Water";
          break;
        default:
          cout << "Try again";
      }
      ```

      C++ jumps to the `case` that matches the value. `break` leaves the switch. If nothing matches, it jumps to `default`, if there is one.

      A switch works on whole numbers and characters. It cannot use a `double` or a `string`.

  - id: drinks
    kind: example
    title: The drinks machine
    body: |
      Button 2 jumps past the water and straight to the juice. Then `break` skips the rest.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int button;
        cin >> button;
        switch (button) {
          case 1:
            cout << "Water";
            break;
          case 2:
            cout << "Juice";
            break;
          default:
            cout << "Try again";
        }
        return 0;
      }
    input: "2\n"
    output: "Juice"

  - id: predict
    kind: exercise
    item:
      type: blank
      stem: What does this print?
      code: |
        char move = 'x';
        switch (move) {
          case 'L':
            cout << "left";
            break;
          case 'X':
            cout << "jump";
            break;
          default:
            cout << "wait";
        }
      answer: wait
      check: output
      explanation: 'Small `''x''` and capital `''X''` are different characters. No case matches, so `default` runs.'

  - id: fall
    kind: explain
    title: Forget break and you fall
    body: |
      A `case` is only a way **in**. Once inside, the program keeps going down until it meets a `break` or the end of the switch.

      ![The program enters at case 2, runs on through case 3 and leaves at the break](course-fall-through)

      This is called [fall-through](term:fall-through). Often it is a bug. But it is useful when several cases should share the same code.

      Each case needs a different fixed value. You cannot write a range or a variable there.

  - id: weekend
    kind: example
    title: Two cases, one answer
    body: |
      Day 6 goes in at `case 6`. There is no `break` there, so it falls through to the code under `case 7`.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int day;
        cin >> day;
        switch (day) {
          case 6:
          case 7:
            cout << "Weekend";
            break;
          default:
            cout << "School day";
        }
        return 0;
      }
    input: "6\n"
    output: "Weekend"

  - id: falling
    kind: exercise
    item:
      type: choice
      stem: What does this print?
      code: |
        switch (2) {
          case 1: cout << "A";
          case 2: cout << "B";
          case 3: cout << "C"; break;
          case 4: cout << "D";
        }
      options:
        - BC
        - B
        - BCD
        - ABC
      optionFormat: code
      answer: A
      check: output
      explanation: 'It enters at case 2 and prints B. With no `break` there, it runs on and prints C. Then the `break` stops it.'

  - id: write-it
    kind: exercise
    item:
      type: program
      title: Pocket calculator
      stem: 'Build a calculator that adds, takes away and multiplies. For any other symbol, print `Unknown`.'
      inputFormat: An integer a, one symbol and an integer b, separated by spaces.
      outputFormat: 'The answer for `+`, `-` or `*`. Otherwise, `Unknown`.'
      constraints: '-1000 ≤ a, b ≤ 1000'
      samples:
        - input: "6 * 7\n"
          expected: "42"
        - input: "4 ? 2\n"
          expected: "Unknown"
      tests:
        - input: "1 + 2\n"
          expected: "3"
        - input: "3 - 10\n"
          expected: "-7"
        - input: "0 * 99\n"
          expected: "0"
        - input: "-1000 * 1000\n"
          expected: "-1000000"
        - input: "-5 - -5\n"
          expected: "0"
        - input: "8 / 2\n"
          expected: "Unknown"
        - input: "1000 + 1000\n"
          expected: "2000"
        - input: "2 x 3\n"
          expected: "Unknown"
      hints:
        - 'Switch on the symbol. A character needs single quotes, as in `case ''+'':`.'
        - 'End each case with `break;`, and print `Unknown` under `default:`.'
      starterCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int a, b;
          char symbol;
          cin >> a >> symbol >> b;
          // Switch on the symbol.
          return 0;
        }
      referenceCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int a, b;
          char symbol;
          cin >> a >> symbol >> b;
          // Each break stops a fall-through.
          switch (symbol) {
            case '+':
              cout << a + b;
              break;
            case '-':
              cout << a - b;
              break;
            case '*':
              cout << a * b;
              break;
            default:
              cout << "Unknown";
          }
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int a, b;
          char symbol;
          cin >> a >> symbol >> b;
          switch (symbol) {
            case '+':
              cout << a + b;
            case '-':
              cout << a - b;
              break;
            case '*':
              cout << a * b;
              break;
            default:
              cout << "Unknown";
          }
          return 0;
        }
      explanation: 'Each symbol gets a case and a `break`. If one `break` is missing, two answers are printed side by side.'

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - `switch` jumps to the `case` that matches a whole number or character.
      - `break` leaves the switch.
      - Without `break`, the next case runs too.
      - `default` catches everything else.

quiz:
  - id: q1
    type: blank
    stem: Which keyword marks the part of a switch that runs when no case matches?
    answer: default
    explanation: '`default` catches all the other values. It does the job of `else`, but `else` belongs only with `if`.'

  - id: q2
    type: choice
    stem: 'A switch **cannot** test a variable of which type?'
    options:
      - int
      - char
      - double
      - long long
    optionFormat: code
    answer: C
    explanation: 'A switch needs a whole-number type. `char` is allowed, because characters are stored as whole-number codes.'

  - id: q3
    type: choice
    stem: What does this print?
    code: |
      int prize = 0;
      switch (1) {
        case 1: prize += 1;
        case 2: prize += 10;
        default: prize += 100;
      }
      cout << prize;
    options:
      - '1'
      - '111'
      - '11'
      - '101'
    optionFormat: code
    answer: B
    check: output
    explanation: 'There is no `break` at all, so all three lines run. Fall-through goes into `default` just as it goes into a case.'

  - id: q4
    type: truefalse
    stem: 'If no case matches and there is no `default`, the program carries on after the switch.'
    answer: true
    explanation: The whole switch is simply skipped. It is not an error, and the first case does not run instead.

  - id: q5
    type: choice
    stem: Which job suits a switch best?
    options:
      - Naming a month from its number
      - Checking if a price is over 9.99
      - Finding the larger of two numbers
      - Comparing two words
    answer: A
    explanation: 'Months are a short list of exact whole numbers. "Over" and "larger" need comparisons, which are a job for `if`.'
