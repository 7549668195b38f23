unit: number-theory
order: 1
title: Is it prime?
summary: Test a huge number with very few divisions.
durationMin: 8
level: 5
tags: [primes]
requiredUnits: [loops, functions]
animations: [sieve, prime-factorisation]
pages:
  - id: tiles-that-will-not-fit
    kind: explain
    title: Tiles that will not fit
    body: |
      Twelve tiles can make a 3 by 4 rectangle. So 3 and 4 are each a [factor](term:factor) of 12: they divide it exactly.

      Seven tiles make only one long row. A number with exactly two factors, 1 and itself, is [prime](term:prime). The first few are 2, 3, 5, 7 and 11.

      A number with more factors is [composite](term:composite). The number 1 has just one factor, so it is neither.
  - id: hunt-for-a-factor
    kind: example
    title: Hunt for a factor
    body: |
      91 looks prime. Is it? Try every number between 1 and 91, and see whether any of them divides it.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int n;
        cin >> n;
        for (int d = 2; d < n; d++)
          if (n % d == 0)
            cout << d << " divides it\n";
        return 0;
      }
    input: |
      91
    output: |
      7 divides it
      13 divides it
  - id: practice-1
    kind: exercise
    item:
      type: choice
      stem: |
        Which of these is prime?
      options:
        - '1'
        - '27'
        - '29'
        - '51'
      answer: C
      explanation: |
        Only 1 and 29 divide 29. Being odd is not enough: 27 is 3 × 9, and 51 is 3 × 17. And 1 has only one factor.
  - id: factors-come-in-pairs
    kind: explain
    title: Factors come in pairs
    body: |
      Every small factor has a big partner.

      ![The factors of 36 pair up around 6](algorithm-factor-pairs)

      The partners cannot both be above the square root, or they would multiply to more than n. So if no factor has turned up by the square root, none ever will.

      Keep testing only while `d * d <= n`. For a number near a million, that is a thousand tests instead of a million. We write this as O(√n).
  - id: a-quick-prime-test
    kind: example
    title: A quick prime test
    body: |
      One factor is enough to say no. We can only say yes **after** the loop, when every test has failed to find one.
    code: |
      #include <iostream>
      using namespace std;

      bool isPrime(int n) {
        if (n < 2) return false;
        for (int d = 2; d * d <= n; d++)
          if (n % d == 0) return false;
        return true;
      }

      int main() {
        for (int n = 1; n <= 30; n++)
          if (isPrime(n)) cout << n << " ";
        return 0;
      }
    output: "2 3 5 7 11 13 17 19 23 29 "
  - id: practice-2
    kind: exercise
    item:
      type: truefalse
      stem: |
        This code prints `prime`, even though 25 is composite.
      code: |
        int n = 25;
        bool prime = true;
        for (int d = 2; d * d < n; d++)
          if (n % d == 0) prime = false;
        cout << (prime ? "prime" : "no");
      answer: true
      prints: 'prime'
      explanation: |
        With `<`, the loop stops before it tries 5. A square's factor can be its own partner, so the test needs `<=`.
  - id: write-it
    kind: exercise
    item:
      type: program
      title: The next prime locker
      stem: |
        Ada only likes lockers with prime numbers. She starts at locker n and walks along to n + 1, n + 2 and so on. Which is the first locker she likes? It may be locker n itself.
      inputFormat: One integer, n.
      outputFormat: The smallest prime that is at least n.
      constraints: 1 ≤ n ≤ 1,000,000,000
      samples:
        - input: |
            14
          expected: "17\n"
        - input: |
            7
          expected: "7\n"
      tests:
        - input: |
            1
          expected: "2\n"
        - input: |
            2
          expected: "2\n"
        - input: |
            4
          expected: "5\n"
        - input: |
            24
          expected: "29\n"
        - input: |
            120
          expected: "127\n"
        - input: |
            9409
          expected: "9413\n"
        - input: |
            999999937
          expected: "999999937\n"
        - input: |
            1000000000
          expected: "1000000007\n"
      hints:
        - Write an `isPrime` function that stops at the square root.
        - While n is not prime, add 1 to it.
      referenceCode: |
        #include <iostream>
        using namespace std;

        bool isPrime(int n) {
          if (n < 2) return false;
          // A composite n has a factor d
          // with d * d <= n.
          for (int d = 2; d * d <= n; d++)
            if (n % d == 0) return false;
          return true;
        }

        int main() {
          int n;
          cin >> n;
          while (!isPrime(n)) n++;
          cout << n << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        bool isPrime(int n) {
          if (n < 2) return false;
          for (int d = 2; d * d < n; d++)
            if (n % d == 0) return false;
          return true;
        }

        int main() {
          int n;
          cin >> n;
          while (!isPrime(n)) n++;
          cout << n << endl;
          return 0;
        }
      slowCode: |
        #include <iostream>
        using namespace std;

        bool isPrime(int n) {
          if (n < 2) return false;
          for (int d = 2; d <= n / 2; d++)
            if (n % d == 0) return false;
          return true;
        }

        int main() {
          int n;
          cin >> n;
          while (!isPrime(n)) n++;
          cout << n << endl;
          return 0;
        }
      explanation: |
        Stopping at the square root takes about 32,000 tests for the biggest lockers. Going on towards n would take hundreds of millions.
  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - A prime has exactly two factors. 1 is not prime.
      - Factors come in pairs, so test only while `d * d <= n`.
      - Return `false` at the first factor, and `true` after the loop.
quiz:
  - id: q1
    type: blank
    stem: |
      To test 101, a loop tries `d` = 2, 3, 4 and so on while `d * d <= 101`. What is the last `d` it divides by?
    answer: '10'
    explanation: |
      10 × 10 = 100 fits, but 11 × 11 = 121 does not. There is no need to go on to 50.
  - id: q2
    type: truefalse
    stem: |
      Every prime number is odd.
    answer: false
    explanation: |
      2 is prime and even. It is the only one, because 2 is an extra factor of every bigger even number.
  - id: q3
    type: choice
    stem: |
      Why does `isPrime` begin with `if (n < 2) return false;`?
    options:
      - 'Otherwise 2 would be called composite'
      - 'Otherwise 1 would be called prime'
      - 'To skip all the even numbers'
      - 'To stop the loop running for ever'
    answer: B
    explanation: |
      For 1 the loop never runs, so the function would reach `return true`. The number 2 also skips the loop, but it really is prime.
  - id: q4
    type: choice
    stem: |
      What does this print?
    code: |
      int n = 45, d = 2;
      while (n % d != 0) d++;
      cout << d << " " << n / d;
    options:
      - '5 9'
      - '2 22'
      - '1 45'
      - '3 15'
    optionFormat: code
    answer: D
    check: output
    explanation: |
      The loop stops at the first factor from 2 upwards. That is 3, with partner 15. It never gets as far as 5.
  - id: q5
    type: truefalse
    stem: |
      Every composite number below 100 can be divided exactly by 2, 3, 5 or 7.
    answer: true
    explanation: |
      Its square root is below 10, so it must have a prime factor below 10. Even 91, which looks prime, is 7 × 13.
