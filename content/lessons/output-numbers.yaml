unit: output
order: 3
title: Printing numbers
summary: Let the computer do your sums.
durationMin: 6
level: 1
tags: [ output ]
requiredUnits: []
animations: []
pages:
  - id: sums
    kind: explain
    title: A very fast calculator
    body: |
      You have 12 stickers and win 7 more. The computer can work out the total for you.

      ```cpp
      cout << 12 + 7;
      ```

      There are no quotes, so C++ does the sum and prints `19`. Code that works out a value is called an [expression](term:expression).

      Use `+` to add and `-` to take away. To multiply, use the star `*`. Dividing has a surprise in it, so it gets its own lesson later.

  - id: three-sums
    kind: example
    title: Three sums
    body: |
      Each expression is worked out first. Only its answer is printed. The last sum would take you a while on paper!
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        cout << 12 + 7 << endl;
        cout << 5 - 8 << endl;
        cout << 365 * 24 << endl;
        return 0;
      }
    output: |
      19
      -3
      8760

  - id: predict
    kind: exercise
    item:
      type: blank
      stem: A box has 4 rows of 6 eggs. What does this print?
      code: |
        cout << 4 * 6;
      answer: '24'
      check: output
      explanation: The star means multiply, and 4 times 6 is 24. With no quotes, you see the answer and not the sum.

  - id: quotes
    kind: explain
    title: Quotes change everything
    body: |
      With quotes, C++ **copies**. Without quotes, C++ **calculates**.

      | You write | It prints |
      | --- | --- |
      | `"2 + 3"` | 2 + 3 |
      | `2 + 3` | 5 |

      You can mix text and numbers in one statement. C++ adds no spaces between them, so `cout << 2 << 3;` prints `23`.

      To keep two numbers apart, print a space between them: `cout << 2 << " " << 3;`.

  - id: legs
    kind: example
    title: Words and numbers together
    body: |
      How many legs do three spiders have? The text explains the answer and the expression works it out. Look for the spaces inside the quotes.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        cout << "3 spiders have ";
        cout << 3 * 8 << " legs." << endl;
        return 0;
      }
    output: |
      3 spiders have 24 legs.

  - id: mixed
    kind: exercise
    item:
      type: choice
      stem: What does this print?
      code: |
        cout << "9-4=" << 9 - 4;
      options:
        - '5=5'
        - '9-4=9-4'
        - '5'
        - '9-4=5'
      optionFormat: code
      answer: D
      check: output
      explanation: 'The part in quotes is copied, so it stays `9-4=`. Only the part outside the quotes is worked out.'

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - Numbers and sums need no quotes.
      - `+` adds, `-` takes away and `*` multiplies.
      - Anything in quotes is copied, even if it looks like a sum.
      - Print `" "` to put a space between numbers.

quiz:
  - id: q1
    type: choice
    stem: What does this print?
    code: |
      cout << "6 * 7";
    options:
      - '42'
      - '67'
      - '6 * 7'
      - '"6 * 7"'
    optionFormat: code
    answer: C
    check: output
    explanation: The quotes make this text, so it is copied. To get 42, you would leave the quotes out.

  - id: q2
    type: choice
    stem: What does this print?
    code: |
      cout << 1 + 2 << 4;
    options:
      - '34'
      - '7'
      - '3 4'
      - '124'
    optionFormat: code
    answer: A
    check: output
    explanation: 'First 3 is printed, then 4, with no space. The arrows send things to `cout` one by one. They do not add them.'

  - id: q3
    type: blank
    stem: 'Five bags hold three apples each. Type the symbol that makes this print `15`.'
    code: |
      cout << 5 ____ 3;
    answer: '*'
    check: fill
    prints: '15'
    explanation: 'C++ multiplies with a star. The letter x does not mean multiply in code.'

  - id: q4
    type: truefalse
    stem: 'This prints `-6`.'
    code: |
      cout << 4 - 10;
    answer: true
    prints: '-6'
    explanation: 'Taking 10 from 4 goes below zero. C++ does not stop at 0: it prints a minus sign.'

  - id: q5
    type: choice
    stem: 'Which statement prints `10 20`, with a space in the middle?'
    options:
      - 'cout << 10 <<   20;'
      - 'cout << 10 << " " << 20;'
      - 'cout << 10 << endl << 20;'
      - 'cout << "10" << "20";'
    optionFormat: code
    answer: B
    explanation: A space is printed only when it is inside quotes. Extra spaces in the code itself change nothing.
