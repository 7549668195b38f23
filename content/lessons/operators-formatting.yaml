unit: operators
order: 5
title: Neat output
summary: Print exact decimal places, and meet printf and scanf.
durationMin: 9
level: 1
tags: [formatted-io]
requiredUnits: []
animations: []
pages:
  - id: places
    kind: explain
    title: Two decimal places, please
    body: |
      A price tag says 4.50, not 4.5. Many exam tasks also ask for an exact number of decimal places.

      Add `#include <iomanip>`, then send this to `cout` before the number:

      ```cpp
      cout << fixed << setprecision(2);
      ```

      From then on, every `double` is **rounded** to two places, with zeros added if needed. The variable itself does not change.

      Remember `fixed`. Without it, the 2 counts the digits before the point as well.

  - id: prices
    kind: example
    title: Price tags
    body: |
      The setting is made once and lasts for both numbers. The first gains a zero. The second is 6.666…, which rounds up.
    code: |
      #include <iostream>
      #include <iomanip>
      using namespace std;

      int main() {
        cout << fixed << setprecision(2);
        cout << 4.5 << endl;
        cout << 20.0 / 3 << endl;
        return 0;
      }
    output: |
      4.50
      6.67

  - id: predict
    kind: exercise
    item:
      type: blank
      stem: What does this print?
      code: |
        cout << fixed << setprecision(1);
        cout << 2.78;
      answer: '2.8'
      check: output
      explanation: One decimal place is shown, and 2.78 is nearer to 2.8 than to 2.7. This rounds, where a cast would chop.

  - id: printf
    kind: explain
    title: Fill in the gaps
    body: |
      There is an older way to print, which the exam also uses. It is `printf`, from `#include <cstdio>`.

      You give it text with gaps, then the values to fill them. Each gap is a [format specifier](term:format-specifier).

      ![Each value after the text fills the next gap](course-printf)

      | Gap | For |
      | --- | --- |
      | `%d` | an `int` |
      | `%lld` | a `long long` |
      | `%c` | a `char` |
      | `%.2f` | a `double`, to 2 places |

      `%3d` pads a number with spaces to a width of 3. `%03d` pads it with zeros.

  - id: scanf
    kind: explain
    title: Reading with scanf
    body: |
      The partner of `printf` is `scanf`. It reads input using the same kind of gaps.

      ```cpp
      int age;
      double height;
      scanf("%d %lf", &age, &height);
      ```

      There are two things to remember:

      - Put `&` before each variable. It tells `scanf` where to store the value.
      - To read a `double`, use `%lf`, with a small L.

  - id: clock
    kind: example
    title: A digital clock
    body: |
      `scanf` reads two integers. Each `%02d` prints a number at least two digits wide, with a zero in front if needed.
    code: |
      #include <cstdio>
      using namespace std;

      int main() {
        int h, m;
        scanf("%d %d", &h, &m);
        printf("It is %02d:%02d\n", h, m);
        return 0;
      }
    input: "9 5\n"
    output: "It is 09:05\n"

  - id: gaps
    kind: exercise
    item:
      type: choice
      stem: What does this print?
      code: |
        int a = 6, b = 2;
        printf("%d-%d=%d", a, b, a - b);
      options:
        - '4=4'
        - '6-2=4'
        - 'a-b=4'
        - '6 2 4'
      optionFormat: code
      answer: B
      check: output
      explanation: 'The three gaps are filled in order with 6, 2 and 4. The `-` and `=` inside the quotes are copied, not worked out.'

  - id: write-it
    kind: exercise
    item:
      type: program
      title: Split the bill
      stem: Some friends share the cost of a meal equally. Print what each one pays, rounded to exactly two decimal places.
      inputFormat: 'Two integers: the bill b and the number of friends n.'
      outputFormat: The cost for each friend, with two decimal places.
      constraints: '0 ≤ b ≤ 10000, and 1 ≤ n ≤ 7'
      samples:
        - input: "10 4\n"
          expected: "2.50\n"
        - input: "20 3\n"
          expected: "6.67\n"
      tests:
        - input: "0 5\n"
          expected: "0.00\n"
        - input: "1 1\n"
          expected: "1.00\n"
        - input: "1 3\n"
          expected: "0.33\n"
        - input: "10000 1\n"
          expected: "10000.00\n"
        - input: "10000 7\n"
          expected: "1428.57\n"
        - input: "12 6\n"
          expected: "2.00\n"
        - input: "99 2\n"
          expected: "49.50\n"
        - input: "47 6\n"
          expected: "7.83\n"
      hints:
        - 'First get a `double` answer. Cast `b` before you divide.'
        - 'Print it with `printf("%.2f", share);`, or with `fixed` and `setprecision(2)`.'
      starterCode: |
        #include <cstdio>
        using namespace std;

        int main() {
          int b, n;
          scanf("%d %d", &b, &n);
          // Work out one share and print it.
          return 0;
        }
      referenceCode: |
        #include <cstdio>
        using namespace std;

        int main() {
          int b, n;
          scanf("%d %d", &b, &n);
          // Cast first to keep the fraction.
          double share = (double)b / n;
          printf("%.2f\n", share);
          return 0;
        }
      wrongCode: |
        #include <cstdio>
        using namespace std;

        int main() {
          int b, n;
          scanf("%d %d", &b, &n);
          double share = b / n;
          printf("%.2f\n", share);
          return 0;
        }
      explanation: 'You need both steps. The cast keeps the fraction, and `%.2f` shows exactly two places of it.'

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - `fixed << setprecision(2)` makes `cout` show two decimal places.
      - `printf` fills gaps: `%d`, `%lld`, `%c` and `%.2f`.
      - `%02d` pads a number with zeros.
      - `scanf` needs `&` before each variable.

quiz:
  - id: q1
    type: choice
    stem: What does this print?
    code: |
      printf("%.3f", 1.5);
    options:
      - '1.5'
      - '1.50'
      - '1.500'
      - '001.5'
    optionFormat: code
    answer: C
    check: output
    explanation: '`.3` asks for three digits after the point, so zeros are added. It does not mean three digits altogether.'

  - id: q2
    type: choice
    stem: 'Which statement reads a number into the `int` variable `n`?'
    options:
      - 'scanf("%d", &n);'
      - 'scanf("%d", n);'
      - 'scanf("%lf", &n);'
      - 'printf("%d", &n);'
    optionFormat: code
    answer: A
    explanation: '`%d` matches an `int`, and `&n` says where to store it. Leaving out the `&` can crash the program.'

  - id: q3
    type: blank
    stem: What does this print?
    code: |
      printf("%04d", 37);
    answer: '0037'
    check: output
    explanation: The number is padded to a width of four, with zeros in front. That takes two zeros, not four.

  - id: q4
    type: truefalse
    stem: 'Printing a `double` with `%.1f` changes the value stored in the variable.'
    answer: false
    explanation: Only the printed text is rounded. The variable keeps all its digits for later sums.

  - id: q5
    type: choice
    stem: What does this print?
    code: |
      char c = 'B';
      printf("%c %d", c, c);
    options:
      - B B
      - '66 B'
      - c 66
      - B 66
    optionFormat: code
    answer: D
    check: output
    explanation: 'The gap decides how a value is shown. `%c` shows the character, and `%d` shows its ASCII code.'
