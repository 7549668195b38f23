unit: branches
order: 3
title: And, or, not
summary: Join questions together.
durationMin: 9
level: 1
tags: [logic]
requiredUnits: []
animations: []
pages:
  - id: and-or
    kind: explain
    title: Both, or either?
    body: |
      To go on the water slide, you need a ticket **and** a swimming hat. To get a free ice cream, it must be Saturday **or** your birthday.

      A [logical operator](term:logical-operator) joins conditions like these.

      - `&&` means **and**. Both sides must be true.
      - `||` means **or**. At least one side must be true.

      ![And is like two gates in a row. Or is like two gates side by side](course-and-or)

      Each side must be a whole condition. Write `day == 6 || day == 7`, not `day == 6 || 7`.

  - id: range
    kind: example
    title: In between
    body: |
      The club is for ages 8 to 12. That is two conditions, joined by `&&`.

      Do not write `8 <= age <= 12`. C++ would turn the first part into 0 or 1, and then compare that with 12.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int age;
        cin >> age;
        if (age >= 8 && age <= 12) {
          cout << "Welcome to the club";
        } else {
          cout << "Try another club";
        }
        return 0;
      }
    input: "14\n"
    output: "Try another club"

  - id: predict
    kind: exercise
    item:
      type: choice
      stem: Remember that true prints as 1. What does this print?
      code: |
        int n = 4;
        cout << (n > 0 && n > 9);
        cout << (n > 0 || n > 9);
      options:
        - '10'
        - '11'
        - '00'
        - '01'
      optionFormat: code
      answer: D
      check: output
      explanation: 'Only one of the two comparisons is true. That is not enough for `&&`, but it is enough for `||`.'

  - id: not
    kind: explain
    title: Not, and who goes first
    body: |
      `!` means **not**. It turns true into false, and false into true. `!raining` is true on a dry day.

      When they are mixed, `!` goes first, then `&&`, then `||`. Use brackets to make your meaning clear.

      C++ stops as soon as it knows the answer. If the left of `&&` is false, it skips the right. If the left of `||` is true, it skips the right too.

      This is [short-circuit evaluation](term:short-circuit-evaluation). It makes `n != 0 && 12 % n == 0` safe, because it never divides by zero.

  - id: picnic
    kind: example
    title: Picnic weather
    body: |
      We want a weekend **and** no rain. Storing a condition in a `bool` gives it a name, and keeps the `if` easy to read.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int day = 7;
        bool raining = false;
        bool weekend = day == 6 || day == 7;
        if (weekend && !raining) {
          cout << "Picnic!" << endl;
        }
        return 0;
      }
    output: "Picnic!\n"

  - id: chained
    kind: exercise
    item:
      type: truefalse
      stem: 'This prints `Inside`, even though 50 is not between 1 and 10.'
      code: |
        int x = 50;
        if (1 < x < 10) {
          cout << "Inside";
        }
      answer: true
      prints: Inside
      explanation: '`1 < x` is true, which counts as 1. Then `1 < 10` is true as well. The right way is `1 < x && x < 10`.'

  - id: write-it
    kind: exercise
    item:
      type: program
      title: Leap years
      stem: A year is a leap year if it divides by 4 but not by 100. A year that divides by 400 is also a leap year. Read a year and say whether it is one.
      inputFormat: One integer, the year.
      outputFormat: '`Yes` for a leap year, or `No`.'
      constraints: The year is from 1 to 9999.
      samples:
        - input: "2028\n"
          expected: "Yes\n"
        - input: "1900\n"
          expected: "No\n"
      tests:
        - input: "1\n"
          expected: "No\n"
        - input: "4\n"
          expected: "Yes\n"
        - input: "100\n"
          expected: "No\n"
        - input: "400\n"
          expected: "Yes\n"
        - input: "2000\n"
          expected: "Yes\n"
        - input: "2026\n"
          expected: "No\n"
        - input: "2100\n"
          expected: "No\n"
        - input: "2032\n"
          expected: "Yes\n"
        - input: "9999\n"
          expected: "No\n"
      hints:
        - 'There are two ways to be a leap year, so join them with `||`. The first way has two parts.'
        - 'The first way is `y % 4 == 0 && y % 100 != 0`. The second is `y % 400 == 0`.'
      starterCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int y;
          cin >> y;
          // Print Yes or No.
          return 0;
        }
      referenceCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int y;
          cin >> y;
          // Either rule makes a leap year.
          if ((y % 4 == 0 && y % 100 != 0) ||
              y % 400 == 0) {
            cout << "Yes" << endl;
          } else {
            cout << "No" << endl;
          }
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int y;
          cin >> y;
          if ((y % 4 == 0 && y % 100 != 0)) {
            cout << "Yes" << endl;
          } else {
            cout << "No" << endl;
          }
          return 0;
        }
      explanation: '"But not" becomes `&&` with `!=`, and "also" becomes `||`. Without the rule for 400, the year 2000 would be missed.'

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - `a && b` is true when both are true.
      - `a || b` is true when at least one is true.
      - `!a` flips true and false.
      - Test a range with `low <= x && x <= high`.

quiz:
  - id: q1
    type: choice
    stem: 'Which condition is true exactly when the `char` `c` is a capital letter?'
    options:
      - 'c >= ''A'' || c <= ''Z'''
      - 'c >= ''A'' && c <= ''Z'''
      - '''A'' <= c <= ''Z'''
      - 'c > ''A'' && c < ''Z'''
    optionFormat: code
    answer: B
    explanation: 'Both limits must hold, and A and Z themselves count. With `||`, every character passes at least one side.'

  - id: q2
    type: truefalse
    stem: '`a || b` is false when `a` and `b` are both true.'
    answer: false
    explanation: 'In C++, "or" means at least one. Two true sides are fine. It is false only when both sides are false.'

  - id: q3
    type: blank
    stem: What does this print?
    code: |
      bool asleep = false;
      cout << !asleep;
    answer: '1'
    check: output
    explanation: '`!` flips false into true. `cout` prints true as the number 1, not as a word.'

  - id: q4
    type: choice
    stem: 'Which condition means the same as `!(x > 5)`?'
    options:
      - 'x < 5'
      - 'x != 5'
      - 'x <= 5'
      - 'x >= 5'
    optionFormat: code
    answer: C
    explanation: '"Not greater than 5" includes 5 itself. `x < 5` would leave it out.'

  - id: q5
    type: choice
    stem: What does this print?
    code: |
      int a = 1, b = 1;
      if (a == 1 || ++b == 2) {
        a++;
      }
      cout << a << b;
    options:
      - '21'
      - '22'
      - '11'
      - '12'
    optionFormat: code
    answer: A
    check: output
    explanation: 'The left of `||` is true, so the right is skipped and `++b` never happens. The block still runs, making `a` 2.'
