unit: variables
order: 3
title: Letters and true or false
summary: Discover the number behind every letter.
durationMin: 9
level: 1
tags: [data-types, ascii]
requiredUnits: []
animations: []
pages:
  - id: char
    kind: explain
    title: Every letter has a number
    body: |
      In a simple secret code, A is 1, B is 2, and so on. Computers store letters in much the same way.

      One letter, digit or symbol is a [character](term:character). Its type is `char`, and it goes in **single** quotes.

      ```cpp
      char grade = 'A';
      ```

      Inside, the box holds a code number from a table called [ASCII](term:ascii).

      ![Digits start at code 48, capitals at 65 and small letters at 97](course-ascii)

      The codes run in order. A small letter is always 32 more than its capital.

  - id: codes
    kind: example
    title: Letter or number?
    body: |
      The type decides what `cout` shows. A `char` prints as a character and an `int` prints as a number.

      A sum such as `letter + 1` gives an `int`. Store it in a `char` to see a letter again.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        char letter = 'A';
        int code = letter;
        char next = letter + 1;
        cout << letter << " " << code << endl;
        cout << next << " " << letter + 1;
        return 0;
      }
    output: "A 65\nB 66"

  - id: predict
    kind: exercise
    item:
      type: blank
      stem: 'The code of `''a''` is 97. What does this print?'
      code: |
        int code = 'd';
        cout << code;
      answer: '100'
      check: output
      explanation: 'Count on from a: b is 98, c is 99 and d is 100. The variable is an `int`, so the number is printed and not the letter.'

  - id: bool
    kind: explain
    title: Yes or no
    body: |
      Is the door open? Is the game over? Some questions have only two answers.

      A `bool` variable holds `true` or `false`. Such a value is called a [Boolean](term:boolean).

      ```cpp
      bool doorOpen = true;
      ```

      These two words need no quotes. `cout` prints `true` as `1` and `false` as `0`.

      If you store a number in a `bool`, 0 becomes `false`. **Every** other number becomes `true`.

      A `char` and a `bool` each use just one byte.

  - id: game
    kind: example
    title: Do we have any coins?
    body: |
      `hasCoins` is given 25. That is not zero, so it becomes `true` and prints as 1.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        bool gameOver = false;
        int coins = 25;
        bool hasCoins = coins;
        cout << gameOver << " " << hasCoins;
        return 0;
      }
    output: "0 1"

  - id: negative
    kind: exercise
    item:
      type: choice
      stem: What does this print?
      code: |
        bool cold = -5;
        cout << cold;
      options:
        - '0'
        - '-5'
        - '1'
        - 'true'
      optionFormat: code
      answer: C
      check: output
      explanation: 'Only zero is false, so even a negative number is true. `cout` shows true as 1, not as a word.'

  - id: write-it
    kind: exercise
    item:
      type: program
      title: Shout it
      stem: 'A robot can only shout. Read one small letter and print it as a capital. `cin` reads a `char` just as it reads a number.'
      inputFormat: One small English letter.
      outputFormat: The same letter as a capital.
      constraints: The letter is from a to z.
      samples:
        - input: "b\n"
          expected: "B\n"
        - input: "q\n"
          expected: "Q\n"
      tests:
        - input: "a\n"
          expected: "A\n"
        - input: "z\n"
          expected: "Z\n"
        - input: "m\n"
          expected: "M\n"
        - input: "n\n"
          expected: "N\n"
        - input: "e\n"
          expected: "E\n"
        - input: "y\n"
          expected: "Y\n"
        - input: "h\n"
          expected: "H\n"
        - input: "t\n"
          expected: "T\n"
      hints:
        - A capital's code is 32 less than the code of its small letter.
        - 'Store `letter - 32` in a `char` variable, then print that variable.'
      starterCode: |
        #include <iostream>
        using namespace std;

        int main() {
          char letter;
          cin >> letter;
          // Work out the capital and print it.
          return 0;
        }
      referenceCode: |
        #include <iostream>
        using namespace std;

        int main() {
          char letter;
          cin >> letter;
          // Capitals are 32 codes earlier.
          char capital = letter - 32;
          cout << capital << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int main() {
          char letter;
          cin >> letter;
          int capital = letter - 32;
          cout << capital << endl;
          return 0;
        }
      explanation: 'Taking away 32 gives the capital''s code. It must go in a `char`, or `cout` prints the number instead.'

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - A `char` holds one character, in single quotes.
      - `'0'` is code 48, `'A'` is 65 and `'a'` is 97.
      - Sums with characters use their codes.
      - A `bool` is `true` or `false`, printed as 1 or 0.

quiz:
  - id: q1
    type: choice
    stem: Which statement stores the letter K?
    options:
      - 'char c = ''K'';'
      - 'char c = "K";'
      - 'char c = K;'
      - 'bool c = ''K'';'
    optionFormat: code
    answer: A
    explanation: 'One character goes in single quotes. Double quotes make a string, and with no quotes `K` would be a variable''s name.'

  - id: q2
    type: choice
    stem: What does this print?
    code: |
      char c = 'F';
      c = c + 2;
      cout << c;
    options:
      - F2
      - '72'
      - 'G'
      - 'H'
    optionFormat: code
    answer: D
    check: output
    explanation: 'Two letters after F comes H. Its code is 72, but `c` is a `char`, so the letter is printed.'

  - id: q3
    type: truefalse
    stem: 'The character `''7''` has the ASCII code 7.'
    answer: false
    explanation: 'Digits start at 48 for `''0''`, so `''7''` is 55. To get the number 7, work out `''7'' - ''0''`.'

  - id: q4
    type: blank
    stem: What does this print?
    code: |
      cout << 'e' - 'a';
    answer: '4'
    check: output
    explanation: The codes are 101 and 97, so e is 4 steps after a. It is the fifth letter, but there are only four steps between them.

  - id: q5
    type: choice
    stem: What does this print?
    code: |
      bool a = 9;
      bool b = false;
      cout << a << b;
    options:
      - '90'
      - '10'
      - truefalse
      - '01'
    optionFormat: code
    answer: B
    check: output
    explanation: 'A `bool` cannot hold 9, so it becomes true and prints as 1. Then false prints as 0.'
