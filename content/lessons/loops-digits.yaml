unit: loops
order: 4
title: Taking numbers apart
summary: Peel off digits one by one.
durationMin: 9
level: 1
tags: [loops]
requiredUnits: []
animations: [taking-digits]
pages:
  - id: peel
    kind: explain
    title: One digit at a time
    body: |
      The number on your raffle ticket is 472. You can see its three [digits](term:digit), but the computer sees one value. How can it get at them?

      You already have the two tools.

      - `n % 10` **reads** the last digit.
      - `n /= 10` **removes** the last digit.

      ![472 becomes 47, then 4, then 0, giving the digits 2, 7 and 4](course-digits)

      Repeat until `n` is 0. The digits come out from right to left.

  - id: sum
    kind: example
    title: Add up the digits
    body: |
      Each round takes one digit and adds it to the total. The loop works for a number of any length.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int n, sum = 0;
        cin >> n;
        while (n > 0) {
          int digit = n % 10;
          cout << "Took " << digit << endl;
          sum += digit;
          n /= 10;
        }
        cout << "Sum " << sum << endl;
        return 0;
      }
    input: "472\n"
    output: |
      Took 2
      Took 7
      Took 4
      Sum 13

  - id: predict
    kind: exercise
    item:
      type: choice
      stem: What does this print?
      code: |
        int n = 305;
        while (n > 0) {
          cout << n % 10 << " ";
          n /= 10;
        }
      options:
        - '3 0 5'
        - '5 0 3'
        - '5'
        - '5 3'
      optionFormat: code
      answer: B
      check: output
      explanation: 'The last digit comes out first. A 0 in the middle does not stop the loop, because `n` is 30 at that moment.'

  - id: build
    kind: explain
    title: Putting digits together
    body: |
      You can also stick a digit on the end of a number. Multiply by 10 to make room, then add it.

      To turn 27 into 274, work out `27 * 10 + 4`.

      Two things to watch when you take digits:

      - The loop wears `n` down to 0. Save a copy if you need the number later.
      - If `n` starts at 0, `while (n > 0)` runs no rounds. But 0 has one digit! A `do` loop handles that.

  - id: mirror
    kind: example
    title: Mirror numbers
    body: |
      We peel digits off `rest` and stick them on `back`, which reverses them. A number that reads the same both ways is a **palindrome**.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int n;
        cin >> n;
        int rest = n, back = 0;
        while (rest > 0) {
          back = back * 10 + rest % 10;
          rest /= 10;
        }
        if (back == n) {
          cout << n << " is a palindrome";
        }
        return 0;
      }
    input: "1331\n"
    output: "1331 is a palindrome"

  - id: tens
    kind: exercise
    item:
      type: blank
      stem: What does this print?
      code: |
        int n = 5862;
        cout << n / 10 % 10;
      answer: '6'
      check: output
      explanation: '`n / 10` removes the 2 and leaves 586. Then `% 10` reads its last digit. This gives the tens digit of `n`.'

  - id: write-it
    kind: exercise
    item:
      type: program
      title: Counting loops
      stem: Some digits are drawn with closed loops. The digits 0, 6 and 9 have one each, and 8 has two. We say the others have none. Count the loops in a number.
      inputFormat: One integer n.
      outputFormat: The total number of closed loops in its digits.
      constraints: '0 ≤ n ≤ 10⁹'
      samples:
        - input: "689\n"
          expected: "4\n"
        - input: "1275\n"
          expected: "0\n"
      tests:
        - input: "0\n"
          expected: "1\n"
        - input: "8\n"
          expected: "2\n"
        - input: "4\n"
          expected: "0\n"
        - input: "100\n"
          expected: "2\n"
        - input: "888888888\n"
          expected: "18\n"
        - input: "1000000000\n"
          expected: "9\n"
        - input: "906\n"
          expected: "3\n"
        - input: "123456789\n"
          expected: "4\n"
      hints:
        - 'Take the digits one at a time. Use `if` to decide whether each adds 0, 1 or 2.'
        - 'The number 0 has one loop. Use `do { ... } while (n > 0);` so that its digit is looked at.'
      referenceCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n, loops = 0;
          cin >> n;
          // A do loop also handles n = 0.
          do {
            int d = n % 10;
            if (d == 8) {
              loops += 2;
            } else if (d == 0 || d == 6 ||
                       d == 9) {
              loops++;
            }
            n /= 10;
          } while (n > 0);
          cout << loops << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n, loops = 0;
          cin >> n;
          while (n > 0) {
            int d = n % 10;
            if (d == 8) {
              loops += 2;
            } else if (d == 0 || d == 6 ||
                       d == 9) {
              loops++;
            }
            n /= 10;
          }
          cout << loops << endl;
          return 0;
        }
      explanation: 'Every digit is read with `% 10` and removed with `/= 10`. A plain `while (n > 0)` would give the wrong answer for 0.'

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - `n % 10` reads the last digit, and `n /= 10` removes it.
      - Digits come out from right to left.
      - `x * 10 + d` puts the digit `d` on the end of `x`.
      - Keep a copy of `n`, and remember to test 0.

quiz:
  - id: q1
    type: blank
    stem: What does this print?
    code: |
      int n = 9000, count = 0;
      while (n > 0) {
        count++;
        n /= 10;
      }
      cout << count;
    answer: '4'
    check: output
    explanation: '`n` goes 9000, 900, 90, 9 and then 0. That is four rounds, because zeros are digits too.'

  - id: q2
    type: choice
    stem: 'Which expression gives the hundreds digit of any positive `n`?'
    options:
      - 'n % 100'
      - 'n / 100'
      - 'n / 100 % 10'
      - 'n % 100 / 10'
    optionFormat: code
    answer: C
    explanation: 'Remove two digits, then read the last one. `n / 100` alone fails for 1234, where it gives 12.'

  - id: q3
    type: choice
    stem: What does this print?
    code: |
      int n = 120, back = 0;
      while (n > 0) {
        back = back * 10 + n % 10;
        n /= 10;
      }
      cout << back;
    options:
      - '021'
      - '210'
      - '3'
      - '21'
    optionFormat: code
    answer: D
    check: output
    explanation: '`back` goes 0, 2, 21. An `int` does not keep a zero at the front, so it is not 021.'

  - id: q4
    type: truefalse
    stem: 'After a `while (n > 0)` loop has taken all the digits of 58, `n` holds 0.'
    answer: true
    explanation: '`n` goes 58, 5, 0. It does not get its old value back, which is why you may need a copy.'

  - id: q5
    type: choice
    stem: 'You forget `n /= 10;` in a `while (n > 0)` digit loop. What happens when `n` is 47?'
    options:
      - It takes the 7 for ever
      - It takes the 7 and stops
      - It takes the 4 for ever
      - It does not compile
    answer: A
    explanation: '`n % 10` only reads the last digit. It does not remove it, so `n` stays 47 and the loop never ends.'
