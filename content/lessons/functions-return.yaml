unit: functions
order: 2
title: Getting an answer back
summary: Write functions that work things out.
durationMin: 10
level: 4
tags: [functions]
requiredUnits: []
animations: []
pages:
  - id: machine
    kind: explain
    title: A number machine
    body: |
      Picture a machine. You drop in 5, it whirrs, and out comes 25. You can then do what you like with the 25.

      ![The argument 5 goes into the square function and the return value 25 comes out](course-function-machine)

      ```cpp
      int square(int x) {
        return x * x;
      }
      ```

      `return` hands an answer back. This is the [return value](term:return-value). The `int` at the front, in place of `void`, is its type.

      Returning is not printing. The call simply turns into its answer, ready for you to store, print or use in a sum.

  - id: squares
    kind: example
    title: Use the answer
    body: |
      The first answer is stored in a variable. The next two are added together, just like ordinary numbers.
    code: |
      #include <iostream>
      using namespace std;

      int square(int x) {
        return x * x;
      }

      int main() {
        int area = square(5);
        cout << area << endl;
        cout << square(3) + square(2) << endl;
        return 0;
      }
    output: |
      25
      13

  - id: predict
    kind: exercise
    item:
      type: blank
      stem: What does this print?
      code: |
        int addThree(int x) {
          return x + 3;
        }

        int main() {
          cout << addThree(addThree(4));
        }
      answer: '10'
      check: output
      explanation: The inner call goes first and returns 7. That becomes the argument of the outer call, which returns 10.

  - id: early
    kind: explain
    title: Return means leave now
    body: |
      `return` ends the function at once, even from the middle of a loop. Anything after it is skipped.

      That is handy for yes-or-no questions. Give the function the type `bool`, and return as soon as you know.

      Make sure that **every** path through the function returns a value. Only `main` is special: it returns 0 by itself if you leave that line out.

      A `void` function can leave early too, with a plain `return;`.

  - id: seven
    kind: example
    title: Is there a seven?
    body: |
      As soon as we meet a 7, the answer is true. We can only say false after the loop has checked every digit.
    code: |
      #include <iostream>
      using namespace std;

      bool hasSeven(int n) {
        while (n > 0) {
          if (n % 10 == 7) {
            return true;
          }
          n /= 10;
        }
        return false;
      }

      int main() {
        for (int i = 55; i <= 71; i++) {
          if (hasSeven(i)) {
            cout << i << " ";
          }
        }
        return 0;
      }
    output: "57 67 70 71 "

  - id: first-return
    kind: exercise
    item:
      type: choice
      stem: What does this print?
      code: |
        int getPrize(int score) {
          if (score > 5) {
            return 1;
          }
          if (score > 8) {
            return 2;
          }
          return 3;
        }

        int main() {
          cout << getPrize(9);
        }
      options:
        - '2'
        - '3'
        - '123'
        - '1'
      optionFormat: code
      answer: D
      check: output
      explanation: '9 is more than 5, so the function returns 1 and ends. The second `if` is never reached.'

  - id: defaults-overloads
    kind: example
    title: One name, different calls
    body: |
      A parameter can have a **default value**. It is used when the call leaves that argument out. Parameters with defaults must come last.

      Two functions may also share a name, if their parameters differ. This is called **overloading**. C++ picks the one that fits the arguments. A different return type alone is not enough.
    code: |
      #include <iostream>
      using namespace std;

      int grow(int size, int extra = 1) {
        return size + extra;
      }

      double grow(double size) {
        return size * 2;
      }

      int main() {
        cout << grow(5) << endl;
        cout << grow(5, 3) << endl;
        cout << grow(1.25) << endl;
        return 0;
      }
    output: |
      6
      8
      2.5
  - id: write-it
    kind: exercise
    item:
      type: program
      title: Lucky tickets
      stem: A ticket is lucky if its digits add up to exactly 10. Count the lucky tickets numbered from a to b, including both. Write a function that returns a number's digit sum.
      inputFormat: Two integers a and b.
      outputFormat: The number of lucky tickets.
      constraints: '1 ≤ a ≤ b ≤ 5000'
      samples:
        - input: "1 30\n"
          expected: "2\n"
        - input: "100 120\n"
          expected: "2\n"
      tests:
        - input: "1 1\n"
          expected: "0\n"
        - input: "19 19\n"
          expected: "1\n"
        - input: "1 18\n"
          expected: "0\n"
        - input: "19 91\n"
          expected: "9\n"
        - input: "20 27\n"
          expected: "0\n"
        - input: "1 5000\n"
          expected: "227\n"
        - input: "4600 4600\n"
          expected: "1\n"
        - input: "999 2026\n"
          expected: "58\n"
      hints:
        - 'In `sumDigits`, take the digits with `% 10` and `/= 10`. Return the total after the loop.'
        - 'In `main`, loop from `a` to `b` and count each `i` where `sumDigits(i) == 10`.'
      referenceCode: |
        #include <iostream>
        using namespace std;

        // Returns the sum of the digits of n.
        int sumDigits(int n) {
          int sum = 0;
          while (n > 0) {
            sum += n % 10;
            n /= 10;
          }
          return sum;
        }

        int main() {
          int a, b, count = 0;
          cin >> a >> b;
          for (int i = a; i <= b; i++) {
            if (sumDigits(i) == 10) {
              count++;
            }
          }
          cout << count << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int sumDigits(int n) {
          int sum = 0;
          while (n > 0) {
            sum += n % 10;
            n /= 10;
          }
          return sum;
        }

        int main() {
          int a, b, count = 0;
          cin >> a >> b;
          for (int i = a; i < b; i++) {
            if (sumDigits(i) == 10) {
              count++;
            }
          }
          cout << count << endl;
          return 0;
        }
      explanation: 'The function deals with one ticket, and `main` deals with the range. Two small jobs are easier than one big one.'

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - The type before a function's name is the type of its answer.
      - `return` hands back the answer and ends the function.
      - A call can be used wherever a value can.
      - Returning a value does not print it.

quiz:
  - id: q1
    type: truefalse
    stem: 'This prints `12`.'
    code: |
      int triple(int x) {
        return x * 3;
      }

      int main() {
        triple(4);
        cout << "Done";
      }
    answer: false
    prints: Done
    explanation: 'The 12 is returned, but nothing uses it, so only `Done` appears. To see it, write `cout << triple(4);`.'

  - id: q2
    type: choice
    stem: '`isOdd` answers a yes-or-no question about a number. Which first line suits it best?'
    options:
      - 'void isOdd(int n)'
      - 'int isOdd(bool n)'
      - 'bool isOdd(int n)'
      - 'bool isOdd()'
    optionFormat: code
    answer: C
    explanation: 'It takes a number and hands back true or false. A `void` function could not hand back anything.'

  - id: q3
    type: choice
    stem: What does this print?
    code: |
      int halve(double x) {
        return x / 2;
      }

      int main() {
        cout << halve(7);
      }
    options:
      - '3.5'
      - '3'
      - '4'
      - '7'
    optionFormat: code
    answer: B
    check: output
    explanation: '`x / 2` is 3.5, but the function''s type is `int`. The fraction is chopped off on the way out.'

  - id: q4
    type: blank
    stem: What does this print?
    code: |
      int findFactor(int n) {
        for (int i = 2; i < n; i++) {
          if (n % i == 0) {
            return i;
          }
        }
        return n;
      }

      int main() {
        cout << findFactor(35);
      }
    answer: '5'
    check: output
    explanation: '5 is the first number that divides 35, and `return` leaves at once. The loop never gets to 7.'

  - id: q5
    type: truefalse
    stem: 'A function may contain more than one `return` statement.'
    answer: true
    explanation: Different paths can each have one. In any single call, only the first one reached will run.
