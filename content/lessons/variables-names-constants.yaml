unit: variables
order: 4
title: Good names and constants
summary: Name things well, and lock what must not change.
durationMin: 7
level: 1
tags: [identifiers]
requiredUnits: []
animations: []
pages:
  - id: names
    kind: explain
    title: The rules for names
    body: |
      A cupboard full of boxes labelled "stuff" is no help. Good labels matter in code too.

      A name that you choose is an [identifier](term:identifier). C++ has three rules for it:

      1. Use only letters, digits and the underscore `_`.
      2. Do not start with a digit.
      3. Do not use a [keyword](term:keyword). These are words C++ keeps for itself, such as `int`, `double` and `return`.

      | Allowed | Not allowed |
      | --- | --- |
      | `player2` | `2player` |
      | `top_score` | `top score` |
      | `topScore` | `top-score` |

      Capitals matter. `age` and `Age` are two different names.

  - id: clear
    kind: example
    title: Names that explain
    body: |
      This would work with the names `a`, `b` and `c`. But with these names, you can tell what it means at a glance.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int pagesPerDay = 15;
        int days = 7;
        int totalPages = pagesPerDay * days;
        cout << totalPages << endl;
        return 0;
      }
    output: "105\n"

  - id: allowed
    kind: exercise
    item:
      type: choice
      stem: Which name is allowed for a variable?
      options:
        - '4th_room'
        - room_4
        - 'room#4'
        - room 4
      optionFormat: code
      answer: B
      explanation: 'Letters, digits and underscores are all fine. A digit may not come first, and spaces and `#` are not allowed at all.'

  - id: const
    kind: explain
    title: A box with a lock
    body: |
      A week always has 7 days. If your program changed that by accident, it would be a nasty bug.

      Put `const` in front of the declaration to make a [constant](term:constant).

      ```cpp
      const int WEEK = 7;
      ```

      A constant must get its value straight away. After that, trying to change it is a compile error.

      Programmers often write constants in capitals, so they stand out. It is the word `const` that does the locking, though.

  - id: tickets
    kind: example
    title: Change it in one place
    body: |
      The ticket price is used twice, but written once. If the zoo puts its price up, there is just one line of code to edit.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        const int PRICE = 8;
        int people;
        cin >> people;
        cout << "Each: " << PRICE << endl;
        cout << "Total: " << people * PRICE;
        return 0;
      }
    input: "5\n"
    output: "Each: 8\nTotal: 40"

  - id: locked
    kind: exercise
    item:
      type: truefalse
      stem: 'This prints `5`.'
      code: |
        const int WHEELS = 4;
        WHEELS = WHEELS + 1;
        cout << WHEELS;
      answer: false
      check: compileError
      explanation: 'It does not compile. `WHEELS` is a constant, so nothing can be assigned to it after its declaration.'

  - id: write-it
    kind: exercise
    item:
      type: program
      title: How long is the film?
      stem: A cinema shows a film's length in hours and minutes. Print the length in minutes only. Use a constant for the 60 minutes in an hour.
      inputFormat: 'Two integers: hours, then minutes.'
      outputFormat: The total number of minutes.
      constraints: '0 ≤ hours ≤ 10, and 0 ≤ minutes ≤ 59'
      samples:
        - input: "1 30\n"
          expected: "90\n"
        - input: "2 5\n"
          expected: "125\n"
      tests:
        - input: "0 0\n"
          expected: "0\n"
        - input: "0 59\n"
          expected: "59\n"
        - input: "1 0\n"
          expected: "60\n"
        - input: "10 59\n"
          expected: "659\n"
        - input: "10 0\n"
          expected: "600\n"
        - input: "3 3\n"
          expected: "183\n"
        - input: "0 1\n"
          expected: "1\n"
        - input: "4 45\n"
          expected: "285\n"
      hints:
        - First turn the hours into minutes. Then add the extra minutes.
        - 'Work out `hours * HOUR`, store it in a variable, and add `minutes`.'
      starterCode: |
        #include <iostream>
        using namespace std;

        int main() {
          const int HOUR = 60;
          // Declare and read two variables.

          // Print the total minutes.
          return 0;
        }
      referenceCode: |
        #include <iostream>
        using namespace std;

        int main() {
          // The number of minutes in an hour.
          const int HOUR = 60;
          int hours, minutes;
          cin >> hours >> minutes;
          int total = hours * HOUR;
          total = total + minutes;
          cout << total << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int main() {
          const int HOUR = 100;
          int hours, minutes;
          cin >> hours >> minutes;
          int total = hours * HOUR;
          total = total + minutes;
          cout << total << endl;
          return 0;
        }
      explanation: Each hour gives 60 minutes, so 1 hour 30 minutes is 90, not 130. The constant tells a reader what the 60 is for.

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - Names use letters, digits and `_`, and never start with a digit.
      - Keywords cannot be names.
      - Capitals and small letters are different.
      - `const` makes a value that cannot be changed.

quiz:
  - id: q1
    type: choice
    stem: 'Which name is **not** allowed for a variable?'
    options:
      - double2
      - Double
      - my_double
      - double
    optionFormat: code
    answer: D
    explanation: '`double` is a keyword. A name may contain a keyword, and `Double` with a capital is a different word.'

  - id: q2
    type: choice
    stem: What does this print?
    code: |
      int cat = 1;
      int Cat = 2;
      cat = cat + 5;
      cout << cat << Cat;
    options:
      - '77'
      - '66'
      - '62'
      - '12'
    optionFormat: code
    answer: C
    check: output
    explanation: '`cat` and `Cat` are separate variables. Only `cat` changes, so `Cat` is still 2.'

  - id: q3
    type: blank
    stem: 'Which keyword goes before `int` to stop a value from ever being changed?'
    answer: const
    explanation: 'The keyword is `const`. It is short for "constant", but C++ only knows the short form.'

  - id: q4
    type: truefalse
    stem: 'Writing `int MAX = 9;` in capitals makes `MAX` impossible to change.'
    answer: false
    explanation: 'Capitals are only a hint for people. Without `const`, it is an ordinary variable.'

  - id: q5
    type: choice
    stem: 'Why is `high-score` not allowed as a name?'
    options:
      - '`-` means take away'
      - It has too many letters
      - '`high` is a keyword'
      - It needs a capital
    answer: A
    explanation: 'C++ would read it as `high` minus `score`. Long names are fine, so use `high_score` or `highScore`.'
