unit: number-theory
order: 3
title: Greatest common divisor
summary: Use a trick that is over two thousand years old.
durationMin: 9
level: 5
tags: [gcd]
requiredUnits: [loops, functions]
animations: [euclid-gcd]
pages:
  - id: the-biggest-tile
    kind: explain
    title: The biggest tile
    body: |
      A floor is 30 long and 12 wide. What is the biggest square tile that covers it with no cutting?

      Its side must divide both 30 and 12. The biggest such number is their [greatest common divisor](term:greatest-common-divisor), or GCD.

      ![A 30 by 12 floor splits into two squares of 12 and two of 6](algorithm-euclid)

      Cut off two 12 by 12 squares. A strip of 12 by 6 is left. Any tile that fits the floor also fits those squares, so it must fit the strip. The problem has shrunk!
  - id: shrink-the-problem
    kind: example
    title: Shrink the problem
    body: |
      The strip's width is the remainder, `30 % 12`. So replace the pair (a, b) with (b, a % b), again and again. When b is 0, the answer is a.

      This is [Euclid's algorithm](term:euclid-algorithm).
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int a, b;
        cin >> a >> b;
        while (b != 0) {
          int rest = a % b;
          a = b;
          b = rest;
          cout << a << " " << b << endl;
        }
        cout << "GCD: " << a << endl;
        return 0;
      }
    input: |
      30 12
    output: |
      12 6
      6 0
      GCD: 6
  - id: practice-1
    kind: exercise
    item:
      type: choice
      stem: |
        Euclid's algorithm is at the pair (40, 15). Which pair comes next?
      options:
        - '(15, 2)'
        - '(40, 10)'
        - '(10, 15)'
        - '(15, 10)'
      answer: D
      explanation: |
        15 moves to the front, followed by the remainder of 40 ÷ 15, which is 10. The 2 is how many times 15 fits, and we do not need it.
  - id: when-do-they-meet-again
    kind: explain
    title: When do they meet again?
    body: |
      One lighthouse flashes every 4 seconds, another every 6. They have just flashed together. They will do it again in 12 seconds.

      12 is the [lowest common multiple](term:lowest-common-multiple), or LCM, of 4 and 6.

      4 × 6 = 24 is a common multiple too. But it includes their shared factor, 2, twice. Divide by the GCD to remove the spare copy:

      **LCM = a ÷ GCD × b**

      Dividing first keeps the numbers small.
  - id: two-lighthouses
    kind: example
    title: Two lighthouses
    body: |
      We put Euclid's algorithm in a function. It changes only its own copies, so `a` and `b` in `main` are safe.
    code: |
      #include <iostream>
      using namespace std;

      int findGcd(int a, int b) {
        while (b != 0) {
          int rest = a % b;
          a = b;
          b = rest;
        }
        return a;
      }

      int main() {
        int a, b;
        cin >> a >> b;
        cout << a / findGcd(a, b) * b;
        return 0;
      }
    input: |
      4 6
    output: "12"
  - id: practice-2
    kind: exercise
    item:
      type: blank
      stem: |
        The GCD of 10 and 15 is 5. What is their LCM?
      answer: '30'
      explanation: |
        10 ÷ 5 × 15 = 30. Their product, 150, is a common multiple but not the lowest.
  - id: write-it
    kind: exercise
    item:
      type: program
      title: Party bags
      stem: |
        You have n kinds of treat, and you know how many you have of each. Every party bag must be exactly the same, and no treat may be left over. What is the greatest number of bags you can fill?
      inputFormat: The first line has n. The second has n counts.
      outputFormat: The greatest number of bags.
      constraints: 1 ≤ n ≤ 100, and each count is from 1 to 1,000,000,000.
      samples:
        - input: |
            2
            18 24
          expected: "6\n"
        - input: |
            3
            12 20 30
          expected: "2\n"
      tests:
        - input: |
            1
            17
          expected: "17\n"
        - input: |
            2
            1 1000000000
          expected: "1\n"
        - input: |
            3
            6 10 15
          expected: "1\n"
        - input: |
            3
            8 8 8
          expected: "8\n"
        - input: |
            2
            999999937 999999929
          expected: "1\n"
        - input: |
            4
            1000000000 250000000 500000000 750000000
          expected: "250000000\n"
        - input: |
            2
            701408733 433494437
          expected: "1\n"
        - input: |
            5
            84 126 210 42 63
          expected: "21\n"
      hints:
        - The number of bags must divide every count.
        - Start with the first count. Replace it with the GCD of itself and each later count.
      referenceCode: |
        #include <iostream>
        using namespace std;

        int findGcd(int a, int b) {
          while (b != 0) {
            int rest = a % b;
            a = b;
            b = rest;
          }
          return a;
        }

        int main() {
          int n, bags;
          cin >> n >> bags;
          // bags is the GCD of counts so far.
          for (int i = 1; i < n; i++) {
            int treats;
            cin >> treats;
            bags = findGcd(bags, treats);
          }
          cout << bags << endl;
          return 0;
        }
      wrongCode: |
        #include <algorithm>
        #include <iostream>
        using namespace std;

        int findGcd(int a, int b) {
          while (b != 0) {
            int rest = a % b;
            a = b;
            b = rest;
          }
          return a;
        }

        int main() {
          int n, bags;
          cin >> n >> bags;
          for (int i = 1; i < n; i++) {
            int treats;
            cin >> treats;
            bags = min(bags, treats);
          }
          cout << bags << endl;
          return 0;
        }
      slowCode: |
        #include <iostream>
        using namespace std;

        int findGcd(int a, int b) {
          int d = a < b ? a : b;
          while (a % d != 0 || b % d != 0) d--;
          return d;
        }

        int main() {
          int n, bags;
          cin >> n >> bags;
          for (int i = 1; i < n; i++) {
            int treats;
            cin >> treats;
            bags = findGcd(bags, treats);
          }
          cout << bags << endl;
          return 0;
        }
      explanation: |
        The answer is the GCD of all the counts, found two at a time. The smallest count will not do, as it may not divide the others.
  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - The GCD is the biggest number that divides both.
      - Replace (a, b) with (b, a % b) until b is 0. Then a is the GCD.
      - The LCM is a ÷ GCD × b.
quiz:
  - id: q1
    type: blank
    stem: |
      What does this print?
    code: |
      int a = 56, b = 21;
      while (b != 0) {
        int rest = a % b;
        a = b;
        b = rest;
      }
      cout << a;
    answer: '7'
    check: output
    explanation: |
      The pairs are (21, 14), (14, 7) and (7, 0). The first remainder, 14, is only a step on the way.
  - id: q2
    type: truefalse
    stem: |
      Euclid's algorithm goes wrong if the first number is smaller than the second.
    answer: false
    explanation: |
      (12, 30) becomes (30, 12), because `12 % 30` is 12. The first step swaps them for you.
  - id: q3
    type: choice
    stem: |
      To simplify the fraction 24/36 in one step, what should you divide the top and bottom by?
    options:
      - '6'
      - '72'
      - '12'
      - '24'
    answer: C
    explanation: |
      The GCD is 12, which gives 2/3. Dividing by 6 gives 4/6, which can still be simplified.
  - id: q4
    type: truefalse
    stem: |
      Two composite numbers can have a GCD of 1.
    answer: true
    explanation: |
      8 and 9 are both composite, yet they share no factor except 1. The numbers do not need to be prime.
  - id: q5
    type: choice
    stem: |
      One bus leaves every 8 minutes and another every 12. They leave together now. How many minutes pass until they next do?
    options:
      - '4'
      - '20'
      - '24'
      - '96'
    answer: C
    explanation: |
      You need a multiple of both, and the lowest is 24. The GCD, 4, divides the two times, but no bus leaves then.
