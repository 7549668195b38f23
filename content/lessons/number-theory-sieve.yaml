unit: number-theory
order: 2
title: The prime sieve
summary: Find every prime at once by crossing numbers out.
durationMin: 10
level: 5
tags: [primes]
requiredUnits: [loops, arrays, functions]
animations: [sieve]
pages:
  - id: cross-them-out
    kind: explain
    title: Cross them out
    body: |
      You want **all** the primes up to 30. Write the numbers down, starting at 2.

      Keep 2 and cross out its other multiples. The next number still standing is 3. Keep it and cross out its other multiples. Then do 5.

      ![The numbers to 30, coloured by the prime that crosses them out](algorithm-sieve)

      Only primes are left. This is the [sieve](term:sieve) of Eratosthenes, named after a librarian of the ancient world.
  - id: sieve-to-30
    kind: example
    title: Sieve to 30
    body: |
      `crossed[i]` says whether i has been crossed out. If we reach a number that is still standing, no smaller prime divides it. So it must be [prime](term:prime).
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        bool crossed[31] = {};
        for (int i = 2; i <= 30; i++) {
          if (crossed[i]) continue;
          cout << i << " ";
          for (int j = 2 * i; j <= 30; j += i)
            crossed[j] = true;
        }
        return 0;
      }
    output: "2 3 5 7 11 13 17 19 23 29 "
  - id: practice-1
    kind: exercise
    item:
      type: choice
      stem: |
        Why does the sieve not need to cross out the multiples of 4?
      options:
        - 'They went with the multiples of 2'
        - 'Some of them are prime numbers'
        - 'They will go with the multiples of 5'
        - 'Because 4 is a square number'
      answer: A
      explanation: |
        Every multiple of 4 is even, so 2 has already dealt with it. The same goes for any composite number, square or not.
  - id: start-at-the-square
    kind: explain
    title: Start at the square
    body: |
      Look at the multiples of 5. The 10 and 20 went with 2. The 15 went with 3. The first new one is 5 × 5 = 25.

      It is always like that. A smaller multiple of i has a smaller factor, which got there first.

      So start crossing out at `i * i`. And once `i * i` is past the limit, you can stop altogether. Everything still standing is prime.
  - id: count-the-primes
    kind: example
    title: Count the primes
    body: |
      How many primes are there up to 10,000? A big array goes above `main`, where it starts full of `false`.
    code: |
      #include <iostream>
      using namespace std;

      bool crossed[10001];

      int main() {
        int n = 10000, total = 0;
        for (int i = 2; i * i <= n; i++) {
          if (crossed[i]) continue;
          for (int j = i * i; j <= n; j += i)
            crossed[j] = true;
        }
        for (int i = 2; i <= n; i++)
          if (!crossed[i]) total++;
        cout << total << endl;
        return 0;
      }
    output: "1229\n"
  - id: practice-2
    kind: exercise
    item:
      type: blank
      stem: |
        The multiples of 2, 3 and 5 have been crossed out. What is the first **new** number that 7 crosses out?
      answer: '49'
      explanation: |
        It is 7 × 7. The smaller multiples 14, 21, 28, 35 and 42 have already gone.
  - id: linear-sieve
    kind: example
    title: Cross out only once
    body: |
      Our sieve crosses out 12 twice, for 2 and for 3. The **linear sieve** crosses out each number just once, using its **smallest** prime factor. So it takes O(n) time.

      It multiplies each `i` by the primes found so far, and stops after a prime that divides `i`. For `i` = 4 it crosses out 8 and stops. The 12 waits for 6 × 2.
    code: |
      #include <iostream>
      #include <vector>
      using namespace std;

      int main() {
        bool crossed[21] = {};
        vector<int> primes;
        for (int i = 2; i <= 20; i++) {
          if (!crossed[i]) primes.push_back(i);
          for (int p : primes) {
            if (i * p > 20) break;
            crossed[i * p] = true;
            cout << i << " x " << p << " = ";
            cout << i * p << endl;
            if (i % p == 0) break;
          }
        }
        return 0;
      }
    output: |
      2 x 2 = 4
      3 x 2 = 6
      3 x 3 = 9
      4 x 2 = 8
      5 x 2 = 10
      5 x 3 = 15
      6 x 2 = 12
      7 x 2 = 14
      8 x 2 = 16
      9 x 2 = 18
      10 x 2 = 20
  - id: write-it
    kind: exercise
    item:
      type: program
      title: Twin stars
      stem: |
        An astronomer numbers her stars from 1 to n. Two stars are twins if both numbers are prime and they differ by 2, like 11 and 13. How many pairs of twins are there? A star may be in more than one pair.
      inputFormat: One integer, n.
      outputFormat: The number of pairs in which both numbers are at most n.
      constraints: 1 ≤ n ≤ 100000
      samples:
        - input: |
            13
          expected: "3\n"
        - input: |
            4
          expected: "0\n"
      tests:
        - input: |
            1
          expected: "0\n"
        - input: |
            2
          expected: "0\n"
        - input: |
            5
          expected: "1\n"
        - input: |
            6
          expected: "1\n"
        - input: |
            7
          expected: "2\n"
        - input: |
            25
          expected: "4\n"
        - input: |
            1000
          expected: "35\n"
        - input: |
            100000
          expected: "1224\n"
      hints:
        - Run the sieve up to n first.
        - For each i from 2 while `i + 2 <= n`, check that neither i nor i + 2 is crossed out.
      referenceCode: |
        #include <iostream>
        using namespace std;

        bool crossed[100001];

        int main() {
          int n, twins = 0;
          cin >> n;
          for (int i = 2; i * i <= n; i++) {
            if (crossed[i]) continue;
            for (int j = i * i; j <= n; j += i)
              crossed[j] = true;
          }
          // Start at 2, as 1 is not prime.
          for (int i = 2; i + 2 <= n; i++)
            if (!crossed[i] && !crossed[i + 2])
              twins++;
          cout << twins << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        bool crossed[100001];

        int main() {
          int n, twins = 0;
          cin >> n;
          for (int i = 2; i * i <= n; i++) {
            if (crossed[i]) continue;
            for (int j = i * i; j <= n; j += i)
              crossed[j] = true;
          }
          for (int i = 1; i + 2 <= n; i++)
            if (!crossed[i] && !crossed[i + 2])
              twins++;
          cout << twins << endl;
          return 0;
        }
      slowCode: |
        #include <iostream>
        using namespace std;

        bool isPrime(int n) {
          for (int d = 2; d < n; d++)
            if (n % d == 0) return false;
          return true;
        }

        int main() {
          int n, twins = 0;
          cin >> n;
          for (int i = 2; i + 2 <= n; i++)
            if (isPrime(i) && isPrime(i + 2))
              twins++;
          cout << twins << endl;
          return 0;
        }
      explanation: |
        After sieving, each prime test is one look in the array. The sieve never crosses out 1, so start at 2 or you will count 1 and 3 as twins.
  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - A sieve finds all the primes up to a limit.
      - Each prime crosses out its multiples, from `i * i` in steps of `i`.
      - Whatever is left, from 2 upwards, is prime.
      - The linear sieve crosses out each number only once.
quiz:
  - id: q1
    type: choice
    stem: |
      Fill the gap to list the numbers that 3 crosses out, up to 20.
    code: |
      int i = 3;
      for (int j = i * i; j <= 20; ____)
        cout << j << " ";
    options:
      - 'j += i'
      - 'j++'
      - 'j *= i'
      - 'j += 2'
    optionFormat: code
    answer: A
    check: fill
    prints: '9 12 15 18'
    explanation: |
      Multiples of 3 are 3 apart, so add `i`. Multiplying would jump from 9 straight to 27.
  - id: q2
    type: truefalse
    stem: |
      In the sieve of Eratosthenes, a number can be crossed out more than once.
    answer: true
    explanation: |
      12 is crossed out by 2 and again by 3. That does no harm, because it simply stays crossed out.
  - id: q3
    type: choice
    stem: |
      When is a sieve a better choice than testing by division?
    options:
      - 'Checking one number that is near a billion'
      - 'Checking thousands of numbers below 100,000'
      - 'Checking whether a number is even or odd'
      - 'Checking two numbers that have twelve digits'
    answer: B
    explanation: |
      One sieve answers many questions about small numbers. For one huge number it would need a huge array, so division is better.
  - id: q4
    type: blank
    stem: |
      You sieve up to 120, starting each prime at its square. What is the biggest prime that crosses anything out?
    answer: '7'
    explanation: |
      The next prime is 11, and 11 × 11 = 121 is already past the limit.
  - id: q5
    type: truefalse
    stem: |
      The sieve's inner loop, which crosses out each multiple `j` of a prime `i`, could start at `j = i` and still leave the primes standing.
    answer: false
    explanation: |
      Each prime would cross itself out. Start at `2 * i` or at `i * i`.
