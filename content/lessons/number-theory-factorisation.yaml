unit: number-theory
order: 4
title: Prime building bricks
summary: Break any number into the primes that make it.
durationMin: 9
level: 5
tags: [factorisation, primes]
requiredUnits: [loops, functions]
animations: [prime-factorisation]
pages:
  - id: take-it-apart
    kind: explain
    title: Take it apart
    body: |
      A brick model can be pulled apart until only single bricks are left. Numbers are the same, and their bricks are primes.

      ![60 splits into 2, 2, 3 and 5](algorithm-factor-tree)

      2 × 2 × 3 × 5 is the [prime factorisation](term:prime-factorisation) of 60. You could start with 6 × 10 instead, but you would end with the same bricks. Every whole number above 1 has exactly one set.
  - id: divide-while-you-can
    kind: example
    title: Divide while you can
    body: |
      Take out every 2, then every 3, and so on.

      We need no prime test. By the time `d` is 4, all the 2s have gone, so 4 cannot divide what is left. Only primes ever get printed.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int n;
        cin >> n;
        for (int d = 2; n > 1; d++) {
          while (n % d == 0) {
            cout << d << " ";
            n /= d;
          }
        }
        return 0;
      }
    input: |
      60
    output: "2 2 3 5 "
  - id: practice-1
    kind: exercise
    item:
      type: choice
      stem: |
        What is the prime factorisation of 36?
      options:
        - '2 × 2 × 3 × 3'
        - '4 × 9'
        - '2 × 3 × 6'
        - '2 × 3'
      answer: A
      explanation: |
        Every part must be prime, and together they must make 36. Although 4 × 9 is 36, both parts can be split further.
  - id: the-last-brick
    kind: explain
    title: The last brick
    body: |
      If n is a huge prime, that loop crawls all the way up to n. We can stop once `d * d` is bigger than what is left.

      The leftover has no factor up to its square root. So it is either 1, or one last [prime](term:prime). Remember to print it!

      Repeated bricks have a short form. 2 × 2 × 2 is written 2³. The little 3 is the [exponent](term:exponent). It counts the copies.
  - id: count-the-copies
    kind: example
    title: Count the copies
    body: |
      Each line shows a prime and its exponent. 360 is 2³ × 3² × 5. The 5 is the leftover, printed after the loop.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int n;
        cin >> n;
        for (int d = 2; d * d <= n; d++) {
          int copies = 0;
          while (n % d == 0) {
            n /= d;
            copies++;
          }
          if (copies > 0)
            cout << d << " " << copies << endl;
        }
        if (n > 1) cout << n << " 1" << endl;
        return 0;
      }
    input: |
      360
    output: |
      2 3
      3 2
      5 1
  - id: practice-2
    kind: exercise
    item:
      type: blank
      stem: |
        What is left over?
      code: |
        int n = 44;
        for (int d = 2; d * d <= n; d++)
          while (n % d == 0) n /= d;
        cout << n;
      answer: '11'
      check: output
      explanation: |
        Two 2s come out and leave 11. The loop ends at `d` = 4, because 16 is more than 11. So n never gets down to 1.
  - id: write-it
    kind: exercise
    item:
      type: program
      title: The growing machine
      stem: |
        A bean starts at size 1. Each time you press a button, you choose a prime, and the machine multiplies the bean's size by it. How many presses make the bean exactly size n?
      inputFormat: One integer, n.
      outputFormat: The number of presses.
      constraints: 1 ≤ n ≤ 1,000,000,000
      samples:
        - input: |
            12
          expected: "3\n"
        - input: |
            35
          expected: "2\n"
      tests:
        - input: |
            1
          expected: "0\n"
        - input: |
            2
          expected: "1\n"
        - input: |
            49
          expected: "2\n"
        - input: |
            1024
          expected: "10\n"
        - input: |
            999983
          expected: "1\n"
        - input: |
            223092870
          expected: "9\n"
        - input: |
            1000000000
          expected: "18\n"
        - input: |
            299999977
          expected: "1\n"
        - input: |
            999999937
          expected: "1\n"
      hints:
        - Each press is one prime factor of n. Repeats count too.
        - Divide out each `d` while `d * d <= n`. If what is left is above 1, it needs one more press.
      referenceCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n, presses = 0;
          cin >> n;
          for (int d = 2; d * d <= n; d++) {
            while (n % d == 0) {
              n /= d;
              presses++;
            }
          }
          // A remaining n above 1 is prime.
          if (n > 1) presses++;
          cout << presses << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n, presses = 0;
          cin >> n;
          for (int d = 2; d * d <= n; d++) {
            while (n % d == 0) {
              n /= d;
              presses++;
            }
          }

          cout << presses << endl;
          return 0;
        }
      slowCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n, presses = 0;
          cin >> n;
          for (int d = 2; d <= n; d++) {
            while (n % d == 0) {
              n /= d;
              presses++;
            }
          }
          cout << presses << endl;
          return 0;
        }
      explanation: |
        A number has only one prime factorisation, so every way of growing the bean takes the same number of presses.
  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - Every whole number above 1 has one prime factorisation.
      - Divide out each `d` with `while`, starting from 2.
      - Stop when `d * d > n`. A leftover above 1 is prime.
quiz:
  - id: q1
    type: blank
    stem: |
      Which keyword takes out **all** the 2s, so that 5 is printed?
    code: |
      int n = 40;
      ____ (n % 2 == 0) n /= 2;
      cout << n;
    answer: 'while'
    check: fill
    prints: '5'
    explanation: |
      `while` divides three times: 20, 10, 5. An `if` would divide only once and leave 20.
  - id: q2
    type: choice
    stem: |
      Which number is 2³ × 5?
    options:
      - '30'
      - '13'
      - '1000'
      - '40'
    answer: D
    explanation: |
      2³ is 2 × 2 × 2 = 8, and 8 × 5 = 40. Reading 2³ as 2 × 3 would give 30.
  - id: q3
    type: truefalse
    stem: |
      A loop divides out every copy of `d`, for `d` = 2, 3, 4 and so on. It must check that each `d` is prime before dividing by it.
    answer: false
    explanation: |
      A composite `d` is made of smaller primes, and those have been divided out already. It can never divide what is left.
  - id: q4
    type: truefalse
    stem: |
      A number can have a prime factor that is bigger than its square root.
    answer: true
    explanation: |
      26 is 2 × 13, and 13 is far above the square root of 26. There can be only one such factor. It is the leftover.
  - id: q5
    type: choice
    stem: |
      One number is 2 × 2 × 3 × 7. Another is 2 × 3 × 3 × 5. What is their greatest common divisor?
    options:
      - '12'
      - '6'
      - '3'
      - '36'
    answer: B
    explanation: |
      They share one 2 and one 3, which makes 6. To share 12, the second number would need another 2.
