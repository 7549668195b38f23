unit: operators
order: 4
title: Mixing number types
summary: Keep the decimal part when you need it.
durationMin: 8
level: 2
tags: [type-conversion]
requiredUnits: []
animations: []
pages:
  - id: mixing
    kind: explain
    title: Half a pizza is fine
    body: |
      Two people share 7 small pizzas. `7 / 2` says 3 each, but pizzas can be cut. We want 3.5.

      If **either** side of an operator is a `double`, C++ turns the other side into a `double` too. This is [type conversion](term:type-conversion).

      | Expression | Value |
      | --- | --- |
      | `7 / 2` | 3 |
      | `7.0 / 2` | 3.5 |
      | `7 / 2.0` | 3.5 |

      Going the other way loses something. Storing 3.9 in an `int` chops off the fraction and leaves 3.

  - id: pizza
    kind: example
    title: Too late for the half
    body: |
      `late` is a `double`, yet it gets 3. The right side is worked out first, using two integers. The half has gone before the answer is stored.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        double late = 7 / 2;
        double share = 7 / 2.0;
        int whole = share;
        cout << late << endl;
        cout << share << endl;
        cout << whole << endl;
        return 0;
      }
    output: |
      3
      3.5
      3

  - id: predict
    kind: exercise
    item:
      type: choice
      stem: What does this print?
      code: |
        cout << 1 / 2 + 0.5;
      options:
        - '1'
        - '0'
        - '0.5'
        - '1.5'
      optionFormat: code
      answer: C
      check: output
      explanation: '`1 / 2` goes first. Both sides are integers, so it gives 0. The 0.5 only joins in afterwards.'

  - id: cast
    kind: explain
    title: Ask for a conversion
    body: |
      You cannot write `.0` after a variable's name. Instead, put the type you want in brackets before it. This is a [cast](term:cast).

      ```cpp
      (double)total / count
      ```

      The cast makes a `double` copy of `total` before the division. The variable itself does not change.

      ![Casting before dividing keeps 3.5. Casting after dividing gives 3](course-cast)

      Other casts work too. `(int)2.8` is 2, and `(char)66` is `'B'`.

  - id: average
    kind: example
    title: An average score
    body: |
      Four games gave 30 points altogether. The first line casts in time. The second divides first, so the fraction is lost.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int total, games;
        cin >> total >> games;
        cout << (double)total / games << endl;
        cout << (double)(total / games);
        return 0;
      }
    input: "30 4\n"
    output: "7.5\n7"

  - id: chop
    kind: exercise
    item:
      type: blank
      stem: What does this print?
      code: |
        double height = 5.99;
        cout << (int)height;
      answer: '5'
      check: output
      explanation: 'A cast to `int` chops off the fraction. It does not round, however close the number is to 6.'

  - id: write-it
    kind: exercise
    item:
      type: program
      title: Average rainfall
      stem: 'You measure the rain on four days, in whole millimetres. Print the average: the total divided by 4.'
      inputFormat: Four integers.
      outputFormat: 'Their average, printed with plain `cout`.'
      constraints: Each number is from 0 to 100.
      samples:
        - input: "1 2 3 4\n"
          expected: "2.5\n"
        - input: "5 5 5 5\n"
          expected: "5\n"
      tests:
        - input: "0 0 0 0\n"
          expected: "0\n"
        - input: "0 0 0 1\n"
          expected: "0.25\n"
        - input: "100 100 100 100\n"
          expected: "100\n"
        - input: "100 100 100 99\n"
          expected: "99.75\n"
        - input: "3 0 0 0\n"
          expected: "0.75\n"
        - input: "10 20 30 41\n"
          expected: "25.25\n"
        - input: "7 9 2 8\n"
          expected: "6.5\n"
        - input: "0 50 0 50\n"
          expected: "25\n"
      hints:
        - Add all four numbers first. The average may have a decimal part.
        - 'Divide the total by `4.0` instead of `4`.'
      starterCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int a, b, c, d;
          cin >> a >> b >> c >> d;
          // Print the average.
          return 0;
        }
      referenceCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int a, b, c, d;
          cin >> a >> b >> c >> d;
          int total = a + b + c + d;
          // 4.0 keeps the decimal part.
          cout << total / 4.0 << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int a, b, c, d;
          cin >> a >> b >> c >> d;
          int total = a + b + c + d;
          cout << total / 4 << endl;
          return 0;
        }
      explanation: 'Dividing by `4.0` makes it a `double` division. Dividing by `4` would turn an average of 2.5 into 2.'

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - An `int` mixed with a `double` gives a `double`.
      - Turning a `double` into an `int` chops off the fraction.
      - A cast such as `(double)n` converts a copy.
      - Convert **before** you divide.

quiz:
  - id: q1
    type: choice
    stem: 'Which expression prints `2.25`?'
    code: |
      int a = 9, b = 4;
      cout << ____;
    options:
      - '1.0 * a / b'
      - 'a / b * 1.0'
      - '(double)(a / b)'
      - 'a / b'
    optionFormat: code
    answer: A
    check: fill
    prints: '2.25'
    explanation: '`1.0 * a` makes a `double` before the division. In the others, `a / b` goes first and has already become 2.'

  - id: q2
    type: blank
    stem: What does this print?
    code: |
      int n = 2.6 + 2.6;
      cout << n;
    answer: '5'
    check: output
    explanation: The sum is worked out first, giving 5.2. Only then is it chopped to 5. Chopping each number first would give 4.

  - id: q3
    type: truefalse
    stem: 'After `double x = 4.7;` and `int y = (int)x;`, the variable `x` still has its decimal part.'
    answer: true
    explanation: 'A cast converts a copy. `y` holds 4, but `x` still holds 4.7.'

  - id: q4
    type: choice
    stem: What does this print?
    code: |
      cout << (char)('a' + 2);
    options:
      - '99'
      - a2
      - 'b'
      - 'c'
    optionFormat: code
    answer: D
    check: output
    explanation: 'The sum gives the `int` 99. The cast turns that code back into a character, so a letter is printed.'

  - id: q5
    type: choice
    stem: 'What type does the expression `3 * 2.0` have?'
    options:
      - int
      - double
      - float
      - long long
    optionFormat: code
    answer: B
    explanation: '`2.0` is a `double`, so the result is too. It prints as 6, but printing without a point does not make it an `int`.'
