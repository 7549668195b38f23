unit: branches
order: 2
title: This or that
summary: Choose one path out of two or more.
durationMin: 8
level: 1
tags: [branches]
requiredUnits: []
animations: []
pages:
  - id: else
    kind: explain
    title: Otherwise
    body: |
      At a crossing, you walk if the light is green. **Otherwise**, you wait. You always do one, and never both.

      In C++, "otherwise" is `else`.

      ```cpp
      if (light == 'G') {
        cout << "Walk";
      } else {
        cout << "Wait";
      }
      ```

      Each path is a [branch](term:branch). `else` has no condition of its own. It takes everything that the `if` did not.

  - id: partners
    kind: example
    title: Find a partner
    body: |
      Can the class split into pairs? 27 is odd, so the condition is false and the `else` branch runs.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int pupils;
        cin >> pupils;
        if (pupils % 2 == 0) {
          cout << "All in pairs" << endl;
        } else {
          cout << "One group of three" << endl;
        }
        return 0;
      }
    input: "27\n"
    output: "One group of three\n"

  - id: predict
    kind: exercise
    item:
      type: blank
      stem: What does this print?
      code: |
        int n = 8;
        if (n > 5) {
          n -= 5;
        } else {
          n += 100;
        }
        cout << n;
      answer: '3'
      check: output
      explanation: 'The condition is tested once, while `n` is 8. Making `n` smaller afterwards does not send the program into the `else`.'

  - id: chain
    kind: explain
    title: More than two paths
    body: |
      A contest gives gold for 90 points or more, and silver for 70 or more. Everyone else gets bronze.

      Use `else if` to ask another question when the first answer was no.

      ![The score is tested against 90, then 70, and the first yes chooses the medal](course-else-if)

      The **first** true condition wins, and the rest are skipped. So the order matters. If you tested for 70 first, nobody would ever get gold.

  - id: medals
    kind: example
    title: Medal time
    body: |
      75 fails the first test and passes the second. We need not check that it is below 90. We only get that far if it is.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int score;
        cin >> score;
        if (score >= 90) {
          cout << "Gold" << endl;
        } else if (score >= 70) {
          cout << "Silver" << endl;
        } else {
          cout << "Bronze" << endl;
        }
        return 0;
      }
    input: "75\n"
    output: "Silver\n"

  - id: order
    kind: exercise
    item:
      type: choice
      stem: What does this print?
      code: |
        int heat = 35;
        if (heat > 15) {
          cout << "Warm";
        } else if (heat > 30) {
          cout << "Hot";
        } else {
          cout << "Cold";
        }
      options:
        - Warm
        - Hot
        - WarmHot
        - Cold
      optionFormat: code
      answer: A
      check: output
      explanation: '35 passes the first test, so the rest are skipped. C++ takes the first match, not the best one.'

  - id: write-it
    kind: exercise
    item:
      type: program
      title: Match report
      stem: 'Your team has just played a match. Print `Win`, `Draw` or `Lose`.'
      inputFormat: 'Two integers: your team''s goals, then the other team''s goals.'
      outputFormat: 'One word: `Win`, `Draw` or `Lose`.'
      constraints: Each team scores from 0 to 20 goals.
      samples:
        - input: "3 1\n"
          expected: "Win\n"
        - input: "2 2\n"
          expected: "Draw\n"
      tests:
        - input: "0 0\n"
          expected: "Draw\n"
        - input: "1 0\n"
          expected: "Win\n"
        - input: "0 1\n"
          expected: "Lose\n"
        - input: "20 20\n"
          expected: "Draw\n"
        - input: "20 19\n"
          expected: "Win\n"
        - input: "19 20\n"
          expected: "Lose\n"
        - input: "0 20\n"
          expected: "Lose\n"
        - input: "10 9\n"
          expected: "Win\n"
      hints:
        - 'There are three results, so use `if`, `else if` and `else`.'
        - 'Test `us > them`, then `us == them`. Anything else is a loss.'
      starterCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int us, them;
          cin >> us >> them;
          // Print Win, Draw or Lose.
          return 0;
        }
      referenceCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int us, them;
          cin >> us >> them;
          if (us > them) {
            cout << "Win" << endl;
          } else if (us == them) {
            cout << "Draw" << endl;
          } else {
            // Only us < them is left.
            cout << "Lose" << endl;
          }
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int us, them;
          cin >> us >> them;
          if (us >= them) {
            cout << "Win" << endl;
          } else if (us == them) {
            cout << "Draw" << endl;
          } else {
            cout << "Lose" << endl;
          }
          return 0;
        }
      explanation: 'The chain prints exactly one word. Starting with `>=` would count a draw as a win.'

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - `else` runs when the `if` condition is false.
      - `else if` adds another question.
      - In a chain, only the first true branch runs.
      - Separate `if` statements are each tested on their own.

quiz:
  - id: q1
    type: truefalse
    stem: 'In an `if` with an `else`, exactly one of the two branches runs.'
    answer: true
    explanation: The condition is either true or false, so one branch always runs. There is no way to run both, or neither.

  - id: q2
    type: choice
    stem: What does this print?
    code: |
      int n = 6;
      if (n > 1) {
        cout << "A";
      }
      if (n > 9) {
        cout << "B";
      } else {
        cout << "C";
      }
    options:
      - A
      - AC
      - C
      - AB
    optionFormat: code
    answer: B
    check: output
    explanation: 'The second `if` starts a new decision, and the `else` belongs to it. So A is printed, and then C.'

  - id: q3
    type: choice
    stem: 'The `else` after `if (age < 12)` runs for which ages?'
    options:
      - '13 and over'
      - Exactly 12
      - '12 and over'
      - '11 and under'
    answer: C
    explanation: 'It takes every age that is not less than 12. That includes 12 itself, because `12 < 12` is false.'

  - id: q4
    type: blank
    stem: What does this print?
    code: |
      int n = 15;
      if (n % 2 == 0) {
        cout << 2;
      } else if (n % 3 == 0) {
        cout << 3;
      } else if (n % 5 == 0) {
        cout << 5;
      }
    answer: '3'
    check: output
    explanation: '15 divides by both 3 and 5, but the chain stops at the first true condition. The test for 5 is never reached.'

  - id: q5
    type: truefalse
    stem: 'You may write an `if` with no `else`.'
    answer: true
    explanation: '`else` is optional. Leave it out when there is nothing to do for a false condition.'
