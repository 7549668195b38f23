unit: variables
order: 1
title: Boxes that change
summary: Keep a score and update it.
durationMin: 8
level: 1
tags: [variables]
requiredUnits: []
animations: []
pages:
  - id: variable
    kind: explain
    title: Meet the variable
    body: |
      In a game, your score starts at 0 and keeps changing. The program keeps it in a box, like the ones you used for input.

      The proper name for such a box is a [variable](term:variable), because its value can vary.

      ```cpp
      int score = 0;
      score = 50;
      ```

      The first line is a [declaration](term:declaration): it makes the variable. Giving it a first value is called [initialisation](term:initialisation).

      The second line is an [assignment](term:assignment). Read `=` as "becomes". The old value is gone for good.

      Always put a value in a variable before you use it. A new box may hold any old rubbish, not 0.

  - id: lives
    kind: example
    title: One value at a time
    body: |
      We write `int` only once, when the variable is made. After that, the name is enough.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int lives = 3;
        cout << lives << endl;
        lives = 5;
        cout << lives << endl;
        return 0;
      }
    output: |
      3
      5

  - id: predict
    kind: exercise
    item:
      type: blank
      stem: What does this print?
      code: |
        int level = 1;
        level = 4;
        level = 2;
        cout << level;
      answer: '2'
      check: output
      explanation: Each assignment replaces the value before it. The values are not added up, so only the last one is left.

  - id: update
    kind: explain
    title: Right side first
    body: |
      You have 10 coins and find 5 more.

      ```cpp
      coins = coins + 5;
      ```

      In maths that would be nonsense. In C++ it is two steps:

      1. Work out the **right** side, using the old value.
      2. Store the answer in the variable on the **left**.

      ![The old value 10 is used to work out 15, which goes back in the box](course-assignment)

      `b = a;` works the same way. It copies the value that `a` has right now. Changing `a` later does not change `b`.

  - id: coins
    kind: example
    title: A saved copy
    body: |
      `saved` gets a copy of 10. Then `coins` becomes 15, and then 30. The copy stays as it was.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int coins = 10;
        int saved = coins;
        coins = coins + 5;
        coins = coins * 2;
        cout << saved << " " << coins;
        return 0;
      }
    output: "10 30"

  - id: copy
    kind: exercise
    item:
      type: choice
      stem: What does this print?
      code: |
        int a = 2;
        int b = a + 1;
        a = 10;
        cout << a << " " << b;
      options:
        - '10 11'
        - '2 3'
        - '10 3'
        - '10 2'
      optionFormat: code
      answer: C
      check: output
      explanation: '`b` was worked out while `a` was 2, so it holds 3. It stores that number, not the sum, so it does not follow `a`.'

  - id: write-it
    kind: exercise
    item:
      type: program
      title: The magic purse
      stem: A magic purse holds some coins. First you add 3 coins. Then the purse doubles what is inside. Last, you spend 4 coins. Print the number of coins after each step.
      inputFormat: One integer, the coins at the start.
      outputFormat: 'Three lines: the coins after each of the three steps.'
      constraints: The purse starts with 0 to 1000 coins.
      samples:
        - input: "5\n"
          expected: |
            8
            16
            12
        - input: "10\n"
          expected: |
            13
            26
            22
      tests:
        - input: "0\n"
          expected: |
            3
            6
            2
        - input: "1\n"
          expected: |
            4
            8
            4
        - input: "2\n"
          expected: |
            5
            10
            6
        - input: "4\n"
          expected: |
            7
            14
            10
        - input: "37\n"
          expected: |
            40
            80
            76
        - input: "100\n"
          expected: |
            103
            206
            202
        - input: "999\n"
          expected: |
            1002
            2004
            2000
        - input: "1000\n"
          expected: |
            1003
            2006
            2002
      hints:
        - 'Each step starts from the result of the one before. Store each result back in `coins`.'
        - 'The next step is `coins = coins * 2;`. Print `coins` after it, then do the last step the same way.'
      starterCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int coins;
          cin >> coins;
          coins = coins + 3;
          cout << coins << endl;
          // Now do the other two steps.
          return 0;
        }
      referenceCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int coins;
          cin >> coins;
          // Each step updates the same variable.
          coins = coins + 3;
          cout << coins << endl;
          coins = coins * 2;
          cout << coins << endl;
          coins = coins - 4;
          cout << coins << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int coins;
          cin >> coins;
          coins = coins + 3;
          cout << coins << endl;
          cout << coins * 2 << endl;
          coins = coins - 4;
          cout << coins << endl;
          return 0;
        }
      explanation: 'Each assignment saves its result for the next step. Only printing `coins * 2` would leave the variable unchanged.'

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - A variable is a named box that holds one value.
      - `=` works out the right side, then stores it on the left.
      - Assigning copies a value. It does not link two variables.
      - Give a variable a value before you use it.

quiz:
  - id: q1
    type: blank
    stem: What does this print?
    code: |
      int n = 6;
      n = n - 2;
      n = n * n;
      cout << n;
    answer: '16'
    check: output
    explanation: '`n` becomes 4 first. The next line uses that new value, so it is 4 times 4 and not 6 times 6.'

  - id: q2
    type: choice
    stem: 'Which statement copies the value of `best` into `record`?'
    options:
      - 'record = best;'
      - 'best = record;'
      - 'record + best;'
      - 'record = "best";'
    optionFormat: code
    answer: A
    explanation: 'The variable that changes goes on the left. `best = record;` copies the other way, and wipes out the value you wanted.'

  - id: q3
    type: truefalse
    stem: 'After `int total;` inside `main`, the variable is sure to hold 0.'
    answer: false
    explanation: 'No value has been stored yet, so you cannot rely on it. Write `int total = 0;` if you want to start at 0.'

  - id: q4
    type: choice
    stem: What does this print?
    code: |
      int x = 7;
      int y = 1;
      y = x;
      cout << x << y;
    options:
      - '17'
      - '07'
      - '11'
      - '77'
    optionFormat: code
    answer: D
    check: output
    explanation: '`y` becomes 7. Copying does not empty `x` or swap the two, so `x` is still 7 as well.'

  - id: q5
    type: choice
    stem: Why will this code not compile?
    code: |
      int stars = 1;
      int stars = 2;
    options:
      - A variable can never change
      - '`stars` is declared twice'
      - '`stars` must start at 0'
      - '`stars` is never printed'
    answer: B
    check: compileError
    explanation: 'Writing `int` again tries to make a second box with the same name. To change the value, write only `stars = 2;`.'
