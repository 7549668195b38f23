unit: divide-conquer
order: 1
title: Fast powers
summary: Halve the problem and reuse the answer.
durationMin: 9
level: 5
tags: [divide-and-conquer, recursion]
requiredUnits: [operators, functions]
animations: [factorial-stack, binary-search]
pages:
  - id: the-pond-weed
    kind: explain
    title: The pond weed
    body: |
      A patch of pond weed doubles every day. After 10 days it is 2¹⁰ times as big. That means ten 2s multiplied together, and 10 is the [exponent](term:exponent).

      You could multiply ten times. But ten 2s are five 2s and another five 2s. Work out 2⁵ **once**, then multiply it by itself.

      Splitting a problem, solving the smaller part and building the answer from it is called [divide and conquer](term:divide-and-conquer).
  - id: square-your-way-up
    kind: example
    title: Square your way up
    body: |
      Squaring a power doubles its exponent. Four multiplications take us from 2¹ to 2¹⁶. Each line shows the exponent and the value.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int value = 2, exponent = 1;
        for (int i = 0; i < 4; i++) {
          value = value * value;
          exponent *= 2;
          cout << exponent << ": " << value
               << endl;
        }
        return 0;
      }
    output: |
      2: 4
      4: 16
      8: 256
      16: 65536
  - id: practice-1
    kind: exercise
    item:
      type: choice
      stem: |
        You know that 3⁴ is 81. Which calculation gives 3⁸?
      options:
        - '81 × 81'
        - '81 × 2'
        - '81 × 3'
        - '81 + 4'
      answer: A
      explanation: |
        Eight 3s are two groups of four 3s, multiplied together. Doubling the exponent squares the value. It does not double it.
  - id: odd-exponents
    kind: explain
    title: Odd exponents
    body: |
      Five 2s do not split evenly. Make two groups of two, and multiply by the spare 2 at the end.

      ![The exponent halves from 10 to 5 to 2 to 1](algorithm-fast-power)

      The [base case](term:base-case) is exponent 0, where the answer is 1. This method is called [fast power](term:fast-power), and takes O(log n) time.

      Powers get huge, so puzzles often ask only for a remainder. You can take `%` after every multiplication, and the final remainder is the same.
  - id: the-last-three-digits
    kind: example
    title: The last three digits
    body: |
      7 to the power of 1,000,003 has over 800,000 digits. We keep just the last three, using `% 1000`. Those are the only ones that affect the last three digits of a product.
    code: |
      #include <iostream>
      using namespace std;

      int getPower(int a, int n) {
        if (n == 0) return 1;
        int half = getPower(a, n / 2);
        int result = half * half % 1000;
        if (n % 2 == 1)
          result = result * a % 1000;
        return result;
      }

      int main() {
        cout << getPower(7, 1000003) << endl;
        return 0;
      }
    output: "343\n"
  - id: practice-2
    kind: exercise
    item:
      type: blank
      stem: |
        Fill in the number that makes this print 3⁵, which is 243.
      code: |
        int getPower(int a, int n) {
          if (n == 0) return ____;
          int half = getPower(a, n / 2);
          if (n % 2 == 0) return half * half;
          return half * half * a;
        }
        int main() {
          cout << getPower(3, 5);
        }
      answer: '1'
      check: fill
      prints: '243'
      explanation: |
        Multiplying by 1 changes nothing, so it is the right start. Returning 0 would turn every answer into 0.
  - id: write-it
    kind: exercise
    item:
      type: program
      title: Boxing the jellies
      stem: |
        Every night, each space jelly splits into k jellies. You start with one. After n nights you pack them all into boxes of m. How many jellies are left over when you have filled as many boxes as you can?
      inputFormat: 'Three integers: k, n and m.'
      outputFormat: The remainder when k to the power n is divided by m.
      constraints: 2 ≤ k ≤ 1000, 0 ≤ n ≤ 100,000,000, 2 ≤ m ≤ 10000
      samples:
        - input: |
            2 10 1000
          expected: "24\n"
        - input: |
            3 3 5
          expected: "2\n"
      tests:
        - input: |
            5 0 7
          expected: "1\n"
        - input: |
            9 1 4
          expected: "1\n"
        - input: |
            10 6 100
          expected: "0\n"
        - input: |
            2 31 9973
          expected: "7531\n"
        - input: |
            1000 999 9999
          expected: "10\n"
        - input: |
            7 65536 10000
          expected: "1601\n"
        - input: |
            3 100000000 9973
          expected: "746\n"
        - input: |
            997 12345677 9001
          expected: "847\n"
      hints:
        - Find the answer for `n / 2` with one call, and store it.
        - Square it and take `% m`. If n is odd, multiply by k and take `% m` again.
      referenceCode: |
        #include <iostream>
        using namespace std;

        // Returns a to the power n, modulo m.
        int getPower(int a, int n, int m) {
          if (n == 0) return 1;
          int half = getPower(a, n / 2, m);
          int result = half * half % m;
          if (n % 2 == 1)
            result = result * a % m;
          return result;
        }

        int main() {
          int k, n, m;
          cin >> k >> n >> m;
          cout << getPower(k, n, m) << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int getPower(int a, int n, int m) {
          if (n == 0) return 1;
          int half = getPower(a, n / 2, m);
          int result = half * half % m;
          if (n % 2 == 1)
            result = result * a;
          return result;
        }

        int main() {
          int k, n, m;
          cin >> k >> n >> m;
          cout << getPower(k, n, m) << endl;
          return 0;
        }
      slowCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int k, n, m, result = 1;
          cin >> k >> n >> m;
          for (int i = 0; i < n; i++)
            result = result * k % m;
          cout << result << endl;
          return 0;
        }
      explanation: |
        Halving a hundred million reaches 0 in 27 steps. Taking the remainder every time keeps each product small enough for an `int`.
  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - Divide and conquer builds an answer from smaller problems.
      - For a power, find the half power once and square it.
      - An odd exponent needs one extra multiplication.
      - Take remainders as you go to keep numbers small.
quiz:
  - id: q1
    type: choice
    stem: |
      `half` holds a⁶. Which expression gives a¹³?
    options:
      - '`half * half`'
      - '`half * half * a`'
      - '`half * 2 + a`'
      - '`half * half + a`'
    answer: B
    explanation: |
      6 + 6 + 1 = 13 copies of a, all multiplied. `half * half` has only 12.
  - id: q2
    type: choice
    stem: |
      What does this print?
    code: |
      for (int n = 20; n > 0; n /= 2)
        cout << n << " ";
    options:
      - '20 10 5 3 1'
      - '20 10 5'
      - '20 10 5 2 1 0'
      - '20 10 5 2 1'
    optionFormat: code
    answer: D
    check: output
    explanation: |
      These are the exponents that fast power halves. Integer division turns 5 into 2, not 3, and the loop ends before printing 0.
  - id: q3
    type: truefalse
    stem: |
      Calling `getPower(a, n / 2)` twice is just as fast as calling it once and storing the result.
    answer: false
    explanation: |
      Two calls make four, then eight, and so on. The work goes back up to O(n). Reusing the answer is the whole trick.
  - id: q4
    type: blank
    stem: |
      One number ends in 7 and another ends in 8. What is the last digit when you multiply them?
    answer: '6'
    explanation: |
      7 × 8 = 56, which ends in 6. You do not need the other digits, because they only add whole tens.
  - id: q5
    type: truefalse
    stem: |
      Doubling a positive exponent adds only one more call to fast power.
    answer: true
    explanation: |
      The first call halves it straight back again. A simple loop would need twice as many turns.
