unit: variables
order: 2
title: Big and small numbers
summary: Choose a box that is big enough.
durationMin: 8
level: 1
tags: [data-types]
requiredUnits: []
animations: []
pages:
  - id: limits
    kind: explain
    title: An int can fill up
    body: |
      A bike's distance counter has only so many wheels. At some point it runs out of room. Variables do too.

      Each variable has a [data type](term:data-type), which decides what fits inside. An `int` goes up to 2147483647, a little over 2 × 10⁹. It goes about as far below zero. (10⁹ is short for a 1 with nine zeros.)

      A result that does not fit is an [overflow](term:overflow). You get no error message, just an answer you cannot trust.

      For bigger whole numbers, use `long long`. It reaches about 9 × 10¹⁸.

      ![The sizes of int, long long, float and double in bytes](course-type-sizes)

      Bigger types use more memory, which is measured in [bytes](term:byte).

  - id: seconds
    kind: example
    title: A century of seconds
    body: |
      A hundred years have over three thousand million seconds. That is too many for an `int`, so we use `long long`.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        long long days = 100 * 365;
        long long seconds = days * 24 * 3600;
        cout << seconds << endl;
        return 0;
      }
    output: "3153600000\n"

  - id: people
    kind: exercise
    item:
      type: choice
      stem: About 8000000000 people live on Earth. Which type stores an exact count that large?
      options:
        - long long
        - int
        - long long long
        - big int
      optionFormat: code
      answer: A
      explanation: 'Eight thousand million is past the `int` limit of about two thousand million. `long long` holds it easily. C++ has no `big int` or `long long long`.'

  - id: products
    kind: explain
    title: Two things to watch
    body: |
      **An int times an int is an int.** The right side is worked out first. So it can overflow before it ever reaches a `long long` box.

      The safe way is to make the variables you multiply `long long` too. For a plain number, add `LL`, as in `100000LL`.

      **Decimals are close, not exact.** A `double` keeps about 15 digits. Its smaller cousin, `float`, keeps only about 7. Choose `double` for decimals, and a whole-number type for exact counts.

  - id: precision
    kind: example
    title: When digits go missing
    body: |
      Both variables are given the same nine-digit number. `double` keeps every digit, but `float` can only store a number nearby.

      Copying them into `int` variables lets us see all the digits.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        float rough = 123456789;
        double fine = 123456789;
        int a = rough;
        int b = fine;
        cout << a << endl << b << endl;
        return 0;
      }
    output: |
      123456792
      123456789

  - id: too-late
    kind: exercise
    item:
      type: truefalse
      stem: '`a` and `b` are `int` variables, and both hold 100000. Then `long long c = a * b;` is sure to store the right answer.'
      answer: false
      explanation: '`a * b` is worked out as an `int`, and 10¹⁰ does not fit. The big box comes too late. Make `a` or `b` a `long long`.'

  - id: write-it
    kind: exercise
    item:
      type: program
      title: Grains of sand
      stem: A beach is made of n buckets of sand. Each bucket holds g grains. How many grains are on the beach?
      inputFormat: Two integers n and g.
      outputFormat: The total number of grains.
      constraints: '0 ≤ n, g ≤ 10⁹'
      samples:
        - input: "3 500\n"
          expected: "1500\n"
        - input: "100000 100000\n"
          expected: "10000000000\n"
      tests:
        - input: "0 1000000000\n"
          expected: "0\n"
        - input: "1 1\n"
          expected: "1\n"
        - input: "46340 46340\n"
          expected: "2147395600\n"
        - input: "46341 46341\n"
          expected: "2147488281\n"
        - input: "1000000000 1000000000\n"
          expected: "1000000000000000000\n"
        - input: "999999999 999999999\n"
          expected: "999999998000000001\n"
        - input: "7 1000000000\n"
          expected: "7000000000\n"
        - input: "123456 0\n"
          expected: "0\n"
      hints:
        - 'The answer can reach 10⁹ × 10⁹, which is 10¹⁸. Which type holds that?'
        - 'Declare both `n` and `g` as `long long`, then print `n * g`.'
      starterCode: |
        #include <iostream>
        using namespace std;

        int main() {
          // Choose a type for n and g.

          // Read them and print the total.
          return 0;
        }
      referenceCode: |
        #include <iostream>
        using namespace std;

        int main() {
          // The product can reach 10^18.
          long long n, g;
          cin >> n >> g;
          cout << n * g << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n, g;
          cin >> n >> g;
          cout << n * g << endl;
          return 0;
        }
      explanation: 'Each input fits in an `int`, but their product may not. Always ask how big the **answer** can get.'

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      | Type | Bytes | Holds |
      | --- | --- | --- |
      | `int` | 4 | up to about 2 × 10⁹ |
      | `long long` | 8 | up to about 9 × 10¹⁸ |
      | `float` | 4 | about 7 digits |
      | `double` | 8 | about 15 digits |

      Before you multiply, check that the answer will fit.

quiz:
  - id: q1
    type: choice
    stem: 'Which number is too big for an `int`?'
    options:
      - '2000000000'
      - '999999999'
      - '65536'
      - '3000000000'
    answer: D
    explanation: The limit is 2147483647. Two thousand million just fits, but three thousand million does not.

  - id: q2
    type: truefalse
    stem: 'When an `int` overflows, C++ changes it into a `long long` for you.'
    answer: false
    explanation: 'A variable keeps its type for ever. You must choose `long long` yourself, before the numbers get big.'

  - id: q3
    type: blank
    stem: 'How many bytes does a `long long` use? Type a number.'
    answer: '8'
    explanation: 'It uses 8 bytes, twice as many as the 4 of an `int`. That extra room is why it holds bigger numbers.'

  - id: q4
    type: choice
    stem: Which expression safely works out a million times a million?
    options:
      - '1000000 * 1000000'
      - '1000000LL * 1000000'
      - '1000000 * 1000000 + 0LL'
      - '"1000000 * 1000000"'
    optionFormat: code
    answer: B
    explanation: '`LL` makes one number a `long long`, so the multiplying is done in `long long`. Adding `0LL` afterwards is too late.'

  - id: q5
    type: choice
    stem: 'Why do programmers usually choose `double` instead of `float`?'
    options:
      - It uses less memory
      - It stores every decimal exactly
      - It keeps more digits
      - Only it can be negative
    answer: C
    explanation: 'A `double` keeps about 15 digits, and a `float` about 7. Even a `double` is only very close for many decimals.'
