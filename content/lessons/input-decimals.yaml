unit: input
order: 4
title: Reading decimals
summary: Work with heights, prices and halves.
durationMin: 7
level: 1
tags: [input]
requiredUnits: []
animations: []
pages:
  - id: double
    kind: explain
    title: Between the whole numbers
    body: |
      Your sunflower is 1.5 metres tall. That is more than 1 and less than 2, so an `int` box cannot hold it.

      For numbers with a decimal point, use `double`.

      ```cpp
      double height;
      cin >> height;
      ```

      A number stored this way is called a [floating-point number](term:floating-point-number). The word `double` does not multiply anything by two. It is only the name of the kind of box.

  - id: sunflower
    kind: example
    title: Still growing
    body: |
      The sunflower grows another 0.25 metres. You add, take away and multiply decimals with the symbols you already know.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        double height;
        cin >> height;
        cout << height + 0.25 << " m";
        return 0;
      }
    input: "1.5\n"
    output: "1.75 m"

  - id: predict
    kind: exercise
    item:
      type: blank
      stem: What does this print?
      code: |
        double litres;
        cin >> litres;
        cout << litres * 3;
      input: "0.5\n"
      answer: '1.5'
      check: output
      explanation: 'A `double` keeps the decimal part. Three lots of 0.5 make 1.5, and nothing is rounded to a whole number.'

  - id: choose
    kind: explain
    title: Pick the right box
    body: |
      You now know three kinds of box.

      ![An int holds 12, a double holds 1.5 and a string holds Mei](course-three-boxes)

      If you read `2.9` into an `int`, reading stops at the point. The box gets 2.

      `cout` keeps decimals short. It leaves off zeros at the end, so 2.50 prints as `2.5` and 4.0 prints as `4`. It also rounds to six digits, so 3.14159265 prints as `3.14159`.

  - id: ribbon
    kind: example
    title: Counting and measuring
    body: |
      We **count** the ribbons, so that is an `int`. We **measure** their length, so that is a `double`.

      The total is 5.0, and `cout` prints it without the point.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int ribbons;
        double length;
        cin >> ribbons >> length;
        cout << ribbons * length << endl;
        return 0;
      }
    input: "4 1.25\n"
    output: "5\n"

  - id: wrong-box
    kind: exercise
    item:
      type: choice
      stem: Check the kind of box. What does this print?
      code: |
        int weight;
        cin >> weight;
        cout << weight;
      input: "7.8\n"
      options:
        - '7'
        - '8'
        - '7.8'
        - '78'
      optionFormat: code
      answer: A
      check: output
      explanation: 'Reading into an `int` stops at the decimal point, so the box gets 7. It does not round up to 8.'

  - id: write-it
    kind: exercise
    item:
      type: program
      title: Long jump
      stem: You jump twice on sports day. Your second jump is at least as long as your first. How much further did you go?
      inputFormat: 'Two decimal numbers a and b: the first and second jumps, in metres.'
      outputFormat: 'How much longer the second jump is, printed with plain `cout`.'
      constraints: '0 ≤ a ≤ b ≤ 9, each with at most two decimal places.'
      samples:
        - input: "2.5 3.25\n"
          expected: "0.75\n"
        - input: "1.2 3.2\n"
          expected: "2\n"
      tests:
        - input: "0 0\n"
          expected: "0\n"
        - input: "2.75 2.75\n"
          expected: "0\n"
        - input: "0 9\n"
          expected: "9\n"
        - input: "1.99 2\n"
          expected: "0.01\n"
        - input: "3 4.5\n"
          expected: "1.5\n"
        - input: "0.01 8.99\n"
          expected: "8.98\n"
        - input: "2.4 2.9\n"
          expected: "0.5\n"
        - input: "1.05 3.6\n"
          expected: "2.55\n"
      hints:
        - 'Jumps can have a decimal part, so both boxes must be `double`.'
        - 'Read with `cin >> a >> b;`. Then take the first jump away from the second.'
      starterCode: |
        #include <iostream>
        using namespace std;

        int main() {
          // Make two boxes for decimals.

          // Read the jumps.

          // Print the difference.
          return 0;
        }
      referenceCode: |
        #include <iostream>
        using namespace std;

        int main() {
          // Lengths can have a decimal part.
          double a, b;
          cin >> a >> b;
          cout << b - a << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int a, b;
          cin >> a >> b;
          cout << b - a << endl;
          return 0;
        }
      explanation: 'The difference is `b - a`. With `int` boxes, reading would stop at the first decimal point and the answer would be wrong.'

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - `double` holds numbers with a decimal part.
      - Use `int` to count, `double` to measure and `string` for words.
      - Reading a decimal into an `int` stops at the point.
      - `cout` leaves off the zeros at the end of a decimal.

quiz:
  - id: q1
    type: choice
    stem: 'Which of these needs a `double`?'
    options:
      - A class of 28 pupils
      - A race time of 12.4 seconds
      - A temperature of -3 degrees
      - A pet named Pip
    answer: B
    explanation: 'Only 12.4 has a decimal part. A negative number such as -3 is still whole, so it fits in an `int`.'

  - id: q2
    type: choice
    stem: What does this print?
    code: |
      double price;
      cin >> price;
      cout << price;
    input: "3.50\n"
    options:
      - '3.50'
      - '3'
      - '7'
      - '3.5'
    optionFormat: code
    answer: D
    check: output
    explanation: 'The box stores the value, not the way it was typed. `cout` leaves off the last zero. And `double` does not double anything.'

  - id: q3
    type: blank
    stem: 'Type the kind of box from this lesson that makes this print `0.75`.'
    code: |
      ____ part;
      cin >> part;
      cout << part + 0.5;
    input: "0.25\n"
    answer: double
    check: fill
    prints: '0.75'
    explanation: 'A `double` keeps the 0.25. An `int` would read only the 0, and the output would be 0.5.'

  - id: q4
    type: truefalse
    stem: 'A `double` box can read the input `6`, even though it has no decimal point.'
    answer: true
    explanation: '6 is the same value as 6.0. A `double` holds whole numbers as well as the numbers between them.'

  - id: q5
    type: choice
    stem: What does this print?
    code: |
      double a, b;
      cin >> a >> b;
      cout << a + b;
    input: "1.5 2.5\n"
    options:
      - '4.0'
      - '3'
      - '4'
      - '3.10'
    optionFormat: code
    answer: C
    check: output
    explanation: '1.5 + 2.5 is exactly 4. Plain `cout` does not print `.0` after a whole value, even when it is a `double`.'
