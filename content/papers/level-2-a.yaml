level: 2
title: Sample paper A
kind: sample
premium: false
items:
  - id: c1
    type: choice
    stem: >-
      The power goes off while Leo is drawing, and his unsaved picture is lost. Where was the
      picture being kept?
    options:
      - 'On the hard disk'
      - 'In RAM'
      - 'On a USB drive'
      - 'In ROM'
    answer: B
    explanation: >-
      RAM holds the work of running programs and forgets it when the power stops. ROM and disks keep
      their contents, which is why saving to a disk protects a picture.
    tags: [storage]

  - id: c2
    type: choice
    stem: >-
      Which of these is a valid IPv4 address?
    options:
      - '192.0.2.255'
      - '192.168.4'
      - '192.0.256.1'
      - '192.0.2.14.7'
    optionFormat: code
    answer: A
    explanation: >-
      An IPv4 address is four numbers joined by dots, each from 0 to 255. One byte cannot hold 256,
      but 255 is allowed.
    tags: [networks]

  - id: c3
    type: choice
    stem: >-
      What does this flowchart print? All its variables are `int`.
    images:
      - id: paper-2a-halving
        description: >-
          Set n to 45 and c to 0. While n is greater than 0, add n % 2 to c and then divide n by 2.
          Finally print c.
    options:
      - '3'
      - '6'
      - '4'
      - '2'
    answer: C
    explanation: >-
      `n` goes 45, 22, 11, 5, 2, 1. `c` grows only for the odd ones: 45, 11, 5 and 1. The loop runs
      6 times, but two of those passes add 0.
    tags: [flowcharts, loops]

  - id: c4
    type: choice
    stem: >-
      The ASCII code of `'A'` is 65. What does this code print?
    code: |
      char c = 'C';
      cout << c + 2 << " " << char(c + 2);
    options:
      - '69 69'
      - 'C2 E'
      - 'E E'
      - '69 E'
    optionFormat: code
    answer: D
    check: output
    explanation: >-
      A `char` plus an `int` is an `int`, so the first value is printed as 69. Only `char(…)` turns
      it back into the letter E.
    tags: [ascii]

  - id: c5
    type: choice
    stem: >-
      What does this code print?
    code: |
      double x = 4.8, y = 2.7;
      cout << (int)x + y << " ";
      cout << (int)(x + y);
    options:
      - '6 7'
      - '6.7 7'
      - '7.7 8'
      - '7 7'
    optionFormat: code
    answer: B
    check: output
    explanation: >-
      `(int)x + y` converts only `x`, giving 4 + 2.7. The second cast converts the whole sum 7.5,
      and a cast chops off the fraction instead of rounding.
    tags: [type-conversion]

  - id: c6
    type: choice
    stem: >-
      What does this code print?
    code: |
      int count = 0;
      for (int i = 1; i <= 5; i++)
        for (int j = i; j <= 5; j += 2)
          count++;
      cout << count;
    options:
      - '15'
      - '6'
      - '25'
      - '9'
    optionFormat: code
    answer: D
    check: output
    explanation: >-
      The inner loop starts at `i` and jumps by 2, so it runs 3, 2, 2, 1 and 1 times: 9 in all. It
      would be 15 if `j` went up by 1.
    tags: [nested-loops]

  - id: c7
    type: choice
    stem: >-
      What does this code print?
    code: |
      cout << sqrt(abs(-9) + 7) + pow(2, 3);
    options:
      - '10'
      - '24'
      - '12'
      - '18'
    optionFormat: code
    answer: C
    check: output
    explanation: >-
      `abs(-9) + 7` is 16, whose square root is 4. `pow(2, 3)` is 2 × 2 × 2 = 8. Reading it as 2 × 3
      gives the wrong total 10.
    tags: [maths-functions]

  - id: c8
    type: choice
    stem: >-
      A game needs a random whole number from 5 to 12, including both ends. Which expression gives
      one?
    options:
      - 'rand() % 7 + 5'
      - 'rand() % 5 + 12'
      - 'rand() % 8 + 5'
      - 'rand() % 12 + 5'
    optionFormat: code
    answer: C
    explanation: >-
      There are 8 numbers from 5 to 12. `rand() % 8` gives 0 to 7, and adding 5 moves that to 5 to
      12. With `% 7` the number 12 never comes up.
    tags: [random-numbers]

  - id: c9
    type: choice
    stem: >-
      What does this code print?
    code: |
      for (int i = 1; i <= 3; i++) {
        for (int j = 1; j <= 3; j++) {
          if (j > i) break;
          cout << i * j;
        }
        cout << endl;
      }
    options:
      - |-
        123
        246
        369
      - |-
        1
        24
        369
      - '1'
      - |-
        123
        46
        9
    optionFormat: code
    answer: B
    check: output
    explanation: >-
      `break` leaves only the inner loop, so row `i` has `i` products and the outer loop carries on.
      It does not end both loops after the first 1.
    tags: [nested-loops]

  - id: c10
    type: choice
    stem: >-
      What does this code print?
    code: |
      int a = 4, b = 9;
      if (a > 2)
      if (b < 5) cout << "red";
      else cout << "green";
      else cout << "blue";
      if (a > 5)
      if (b > 5) cout << "gold";
      else cout << "pink";
    options:
      - 'green'
      - 'greenpink'
      - 'bluepink'
      - 'greengold'
    optionFormat: code
    answer: A
    check: output
    explanation: >-
      An `else` belongs to the nearest `if` that has none yet. The first group prints green. The
      last `else` belongs to `if (b > 5)`, which is never reached because `a > 5` is false, so pink
      is not printed.
    tags: [branches]

  - id: c11
    type: choice
    stem: >-
      The input is 27. What does this flowchart print?
    images:
      - id: paper-2a-two-decisions
        description: >-
          Read w. If w is greater than 20, take 15 from w. Then, either way, if w is greater than 10,
          double w. Print w.
    options:
      - '12'
      - '24'
      - '39'
      - '54'
    answer: B
    explanation: >-
      27 is more than 20, so `w` becomes 12. The arrow then leads to the second question, and 12 is
      more than 10, so it is doubled. Stopping at 12 treats the second question as an `else if`.
    tags: [flowcharts, branches]

  - id: c12
    type: choice
    stem: >-
      The code should turn a small letter into its capital and print `R`. What goes in the gap?
    code: |
      char c = 'r';
      c = ____;
      cout << c;
    options:
      - 'c - ''a'' + ''A'''
      - 'c - 26'
      - 'c - ''a'' + ''A'' + 1'
      - 'c - ''A'''
    optionFormat: code
    answer: A
    check: fill
    prints: 'R'
    explanation: >-
      `c - 'a'` says how far the letter is after a, and adding `'A'` goes the same distance into the
      capitals. The two alphabets are 32 codes apart, not 26.
    tags: [ascii]

  - id: c13
    type: choice
    stem: >-
      The code should print the prime numbers below 12, which are `2 3 5 7 11`. What goes in the
      gap?
    code: |
      for (int n = 2; n < 12; n++) {
        bool prime = true;
        for (int d = 2; ____; d++)
          if (n % d == 0) prime = false;
        if (prime) cout << n << " ";
      }
    options:
      - 'd < n / 2'
      - 'd <= n'
      - 'd * d <= n'
      - 'd * d < n'
    optionFormat: code
    answer: C
    check: fill
    prints: '2 3 5 7 11'
    explanation: >-
      It is enough to try divisors up to and including the square root. With `d * d < n` the squares
      4 and 9 slip through. With `d <= n` every number is divided by itself.
    tags: [nested-loops]

  - id: c14
    type: choice
    stem: >-
      What does this code print?
    code: |
      int n = 90417, best = 0, place = 0;
      for (int k = 1; n > 0; k++) {
        int d = n % 10;
        if (d % 2 == 1 && d > best) {
          best = d;
          place = k;
        }
        n /= 10;
      }
      cout << best << " " << place;
    options:
      - '9 5'
      - '9 1'
      - '7 1'
      - '9 4'
    optionFormat: code
    answer: A
    check: output
    explanation: >-
      The digits are visited from the right: 7, 1, 4, 0, 9. The largest odd one is 9, found when `k`
      is 5. It is the first digit you read, but the last that the loop sees.
    tags: [loops]

  - id: c15
    type: choice
    stem: >-
      What does this code print?
    code: |
      int total = 0;
      for (int i = 1; i <= 4; i++) {
        int part = 0;
        for (int j = 1; j <= i; j++)
          part += j;
        if (part % 2 == 0) continue;
        total += part;
      }
      cout << total;
    options:
      - '10'
      - '16'
      - '20'
      - '4'
    optionFormat: code
    answer: D
    check: output
    explanation: >-
      `part` is 1, 3, 6 and 10. `continue` skips the even ones, so the total is 1 + 3. Adding all
      four would give 20.
    tags: [nested-loops]

  - id: t1
    type: truefalse
    stem: >-
      This code prints `7`.
    code: |
      int a = 12, b = 7, c = 3;
      cout << max(min(a, b), min(b, c));
    answer: true
    prints: '7'
    explanation: >-
      Work from the inside: the two `min` calls give 7 and 3, and the larger is 7. The 12 is dropped
      before `max` sees it.
    tags: [maths-functions]

  - id: t2
    type: truefalse
    stem: >-
      This line prints `5`.
    code: |
      cout << '8' - '3';
    answer: true
    prints: '5'
    explanation: >-
      The digit characters have codes in order: `'8'` is 56 and `'3'` is 51. Their codes are not 8
      and 3, but the gap between them is still 5.
    tags: [ascii]

  - id: t3
    type: truefalse
    stem: >-
      The network that joins the computers in one school building is a local area network (LAN).
    answer: true
    explanation: >-
      A LAN covers a small place such as a home or a school. A wide area network joins towns or
      countries, however many computers a school has.
    tags: [networks]

  - id: t4
    type: truefalse
    stem: >-
      C++ and Python are both high-level programming languages.
    answer: true
    explanation: >-
      Both use words and formulas that people can read, and neither is tied to one kind of CPU.
      Being compiled does not make C++ a low-level language like assembly.
    tags: [languages]

  - id: t5
    type: truefalse
    stem: >-
      This code prints 12 stars.
    code: |
      int j = 0;
      for (int i = 0; i < 3; i++)
        for (; j < 4; j++)
          cout << "*";
    answer: false
    prints: '****'
    explanation: >-
      `j` is never set back to 0. After the first 4 stars it stays at 4, so the inner loop does not
      run again.
    tags: [nested-loops]

  - id: t6
    type: truefalse
    stem: >-
      In a flowchart, a question with a yes or no answer is drawn in a rectangle.
    answer: false
    explanation: >-
      A question goes in a diamond, which has two ways out. A rectangle holds an action, such as
      changing a variable.
    tags: [flowcharts]

  - id: t7
    type: truefalse
    stem: >-
      1 KB of memory holds 1024 bits.
    answer: false
    explanation: >-
      It holds 1024 **bytes**. Each byte is 8 bits, so that is 8192 bits.
    tags: [storage]

  - id: t8
    type: truefalse
    stem: >-
      This code prints `2`.
    code: |
      int n = 72, k = 0;
      while (n % 3 == 0) {
        n /= 3;
        k++;
      }
      cout << k;
    answer: true
    prints: '2'
    explanation: >-
      72 becomes 24 and then 8, which is not a multiple of 3. The loop counts how often it can
      divide, not what 72 / 3 is.
    tags: [loops, operators]

  - id: t9
    type: truefalse
    stem: >-
      Two calls of `rand() % 6` in a row always give different numbers.
    answer: false
    explanation: >-
      Each call may give any number from 0 to 5. Like two rolls of a die, they can match.
    tags: [random-numbers]

  - id: t10
    type: truefalse
    stem: >-
      This code prints `-4`.
    code: |
      int n = -3.9;
      cout << n;
    answer: false
    prints: '-3'
    explanation: >-
      Turning a decimal into an `int` throws away the fraction, which moves towards zero. The result
      is −3. It is `floor` that would give −4.
    tags: [type-conversion]

  - id: p1
    type: program
    title: The ringed blanket
    stem: |-
      Nia is knitting a square blanket with n rows and n columns. It is made of rings. Every square on the outside edge has colour `A`. The ring just inside it has colour `B`, the next has `C`, then it starts again with `A`, `B`, `C` and so on to the middle.

      Print the blanket.
    inputFormat: >-
      One whole number, n.
    outputFormat: >-
      n lines of n capital letters, with no spaces.
    constraints: >-
      1 ≤ n ≤ 50
    samples:
      - input: "5\n"
        expected: |
          AAAAA
          ABBBA
          ABCBA
          ABBBA
          AAAAA
      - input: "8\n"
        expected: |
          AAAAAAAA
          ABBBBBBA
          ABCCCCBA
          ABCAACBA
          ABCAACBA
          ABCCCCBA
          ABBBBBBA
          AAAAAAAA
    tests:
      - input: "1\n"
        expected: "A\n"
      - input: "2\n"
        expected: |
          AA
          AA
      - input: "3\n"
        expected: |
          AAA
          ABA
          AAA
      - input: "4\n"
        expected: |
          AAAA
          ABBA
          ABBA
          AAAA
      - input: "6\n"
        expected: |
          AAAAAA
          ABBBBA
          ABCCBA
          ABCCBA
          ABBBBA
          AAAAAA
      - input: "7\n"
        expected: |
          AAAAAAA
          ABBBBBA
          ABCCCBA
          ABCACBA
          ABCCCBA
          ABBBBBA
          AAAAAAA
      - input: "13\n"
        expected: |
          AAAAAAAAAAAAA
          ABBBBBBBBBBBA
          ABCCCCCCCCCBA
          ABCAAAAAAACBA
          ABCABBBBBACBA
          ABCABCCCBACBA
          ABCABCACBACBA
          ABCABCCCBACBA
          ABCABBBBBACBA
          ABCAAAAAAACBA
          ABCCCCCCCCCBA
          ABBBBBBBBBBBA
          AAAAAAAAAAAAA
      - input: "49\n"
        expected: "AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA\nABBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBA\nABCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCBA\nABCAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAACBA\nABCABBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBACBA\nABCABCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCBACBA\nABCABCAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAACBACBA\nABCABCABBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBACBACBA\nABCABCABCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCBACBACBA\nABCABCABCAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAACBACBACBA\nABCABCABCABBBBBBBBBBBBBBBBBBBBBBBBBBBBBACBACBACBA\nABCABCABCABCCCCCCCCCCCCCCCCCCCCCCCCCCCBACBACBACBA\nABCABCABCABCAAAAAAAAAAAAAAAAAAAAAAAAACBACBACBACBA\nABCABCABCABCABBBBBBBBBBBBBBBBBBBBBBBACBACBACBACBA\nABCABCABCABCABCCCCCCCCCCCCCCCCCCCCCBACBACBACBACBA\nABCABCABCABCABCAAAAAAAAAAAAAAAAAAACBACBACBACBACBA\nABCABCABCABCABCABBBBBBBBBBBBBBBBBACBACBACBACBACBA\nABCABCABCABCABCABCCCCCCCCCCCCCCCBACBACBACBACBACBA\nABCABCABCABCABCABCAAAAAAAAAAAAACBACBACBACBACBACBA\nABCABCABCABCABCABCABBBBBBBBBBBACBACBACBACBACBACBA\nABCABCABCABCABCABCABCCCCCCCCCBACBACBACBACBACBACBA\nABCABCABCABCABCABCABCAAAAAAACBACBACBACBACBACBACBA\nABCABCABCABCABCABCABCABBBBBACBACBACBACBACBACBACBA\nABCABCABCABCABCABCABCABCCCBACBACBACBACBACBACBACBA\nABCABCABCABCABCABCABCABCACBACBACBACBACBACBACBACBA\nABCABCABCABCABCABCABCABCCCBACBACBACBACBACBACBACBA\nABCABCABCABCABCABCABCABBBBBACBACBACBACBACBACBACBA\nABCABCABCABCABCABCABCAAAAAAACBACBACBACBACBACBACBA\nABCABCABCABCABCABCABCCCCCCCCCBACBACBACBACBACBACBA\nABCABCABCABCABCABCABBBBBBBBBBBACBACBACBACBACBACBA\nABCABCABCABCABCABCAAAAAAAAAAAAACBACBACBACBACBACBA\nABCABCABCABCABCABCCCCCCCCCCCCCCCBACBACBACBACBACBA\nABCABCABCABCABCABBBBBBBBBBBBBBBBBACBACBACBACBACBA\nABCABCABCABCABCAAAAAAAAAAAAAAAAAAACBACBACBACBACBA\nABCABCABCABCABCCCCCCCCCCCCCCCCCCCCCBACBACBACBACBA\nABCABCABCABCABBBBBBBBBBBBBBBBBBBBBBBACBACBACBACBA\nABCABCABCABCAAAAAAAAAAAAAAAAAAAAAAAAACBACBACBACBA\nABCABCABCABCCCCCCCCCCCCCCCCCCCCCCCCCCCBACBACBACBA\nABCABCABCABBBBBBBBBBBBBBBBBBBBBBBBBBBBBACBACBACBA\nABCABCABCAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAACBACBACBA\nABCABCABCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCBACBACBA\nABCABCABBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBACBACBA\nABCABCAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAACBACBA\nABCABCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCBACBA\nABCABBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBACBA\nABCAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAACBA\nABCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCBA\nABBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBA\nAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA\n"
      - input: "50\n"
        expected: "AAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA\nABBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBA\nABCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCBA\nABCAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAACBA\nABCABBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBACBA\nABCABCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCBACBA\nABCABCAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAACBACBA\nABCABCABBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBACBACBA\nABCABCABCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCBACBACBA\nABCABCABCAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAACBACBACBA\nABCABCABCABBBBBBBBBBBBBBBBBBBBBBBBBBBBBBACBACBACBA\nABCABCABCABCCCCCCCCCCCCCCCCCCCCCCCCCCCCBACBACBACBA\nABCABCABCABCAAAAAAAAAAAAAAAAAAAAAAAAAACBACBACBACBA\nABCABCABCABCABBBBBBBBBBBBBBBBBBBBBBBBACBACBACBACBA\nABCABCABCABCABCCCCCCCCCCCCCCCCCCCCCCBACBACBACBACBA\nABCABCABCABCABCAAAAAAAAAAAAAAAAAAAACBACBACBACBACBA\nABCABCABCABCABCABBBBBBBBBBBBBBBBBBACBACBACBACBACBA\nABCABCABCABCABCABCCCCCCCCCCCCCCCCBACBACBACBACBACBA\nABCABCABCABCABCABCAAAAAAAAAAAAAACBACBACBACBACBACBA\nABCABCABCABCABCABCABBBBBBBBBBBBACBACBACBACBACBACBA\nABCABCABCABCABCABCABCCCCCCCCCCBACBACBACBACBACBACBA\nABCABCABCABCABCABCABCAAAAAAAACBACBACBACBACBACBACBA\nABCABCABCABCABCABCABCABBBBBBACBACBACBACBACBACBACBA\nABCABCABCABCABCABCABCABCCCCBACBACBACBACBACBACBACBA\nABCABCABCABCABCABCABCABCAACBACBACBACBACBACBACBACBA\nABCABCABCABCABCABCABCABCAACBACBACBACBACBACBACBACBA\nABCABCABCABCABCABCABCABCCCCBACBACBACBACBACBACBACBA\nABCABCABCABCABCABCABCABBBBBBACBACBACBACBACBACBACBA\nABCABCABCABCABCABCABCAAAAAAAACBACBACBACBACBACBACBA\nABCABCABCABCABCABCABCCCCCCCCCCBACBACBACBACBACBACBA\nABCABCABCABCABCABCABBBBBBBBBBBBACBACBACBACBACBACBA\nABCABCABCABCABCABCAAAAAAAAAAAAAACBACBACBACBACBACBA\nABCABCABCABCABCABCCCCCCCCCCCCCCCCBACBACBACBACBACBA\nABCABCABCABCABCABBBBBBBBBBBBBBBBBBACBACBACBACBACBA\nABCABCABCABCABCAAAAAAAAAAAAAAAAAAAACBACBACBACBACBA\nABCABCABCABCABCCCCCCCCCCCCCCCCCCCCCCBACBACBACBACBA\nABCABCABCABCABBBBBBBBBBBBBBBBBBBBBBBBACBACBACBACBA\nABCABCABCABCAAAAAAAAAAAAAAAAAAAAAAAAAACBACBACBACBA\nABCABCABCABCCCCCCCCCCCCCCCCCCCCCCCCCCCCBACBACBACBA\nABCABCABCABBBBBBBBBBBBBBBBBBBBBBBBBBBBBBACBACBACBA\nABCABCABCAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAACBACBACBA\nABCABCABCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCBACBACBA\nABCABCABBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBACBACBA\nABCABCAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAACBACBA\nABCABCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCBACBA\nABCABBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBACBA\nABCAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAACBA\nABCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCCBA\nABBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBA\nAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA\n"
    referenceCode: |
      #include <algorithm>
      #include <iostream>
      using namespace std;

      int main() {
        int n;
        cin >> n;
        for (int i = 0; i < n; i++) {
          for (int j = 0; j < n; j++) {
            // Distance to the nearest edge.
            int row = min(i, n - 1 - i);
            int column = min(j, n - 1 - j);
            int ring = min(row, column);
            cout << char('A' + ring % 3);
          }
          cout << endl;
        }
        return 0;
      }
    wrongCode: |
      #include <algorithm>
      #include <iostream>
      using namespace std;

      int main() {
        int n;
        cin >> n;
        for (int i = 0; i < n; i++) {
          for (int j = 0; j < n; j++) {
            int row = min(i, n - 1 - i);
            int column = min(j, n - 1 - j);
            int ring = min(row, column);
            cout << char('A' + ring);
          }
          cout << endl;
        }
        return 0;
      }
    explanation: >-
      A square's ring number is its distance from the nearest of the four edges, counting from 0.
      The colours repeat every three rings, so print the letter `'A' + ring % 3`. Without `% 3`, a
      big blanket would use D, E and more.
    tags: [nested-loops, ascii]

  - id: p2
    type: program
    title: Hill numbers
    stem: |-
      A number is called a **hill number** if its first digit and its last digit are both smaller than its largest digit. So 152 and 3881 are hill numbers, but 512 and 177 are not.

      How many hill numbers are there from a to b?
    inputFormat: >-
      One line with two whole numbers, a and b.
    outputFormat: >-
      One whole number: how many hill numbers there are from a to b, including both ends.
    constraints: >-
      1 ≤ a ≤ b ≤ 20000
    samples:
      - input: "118 132\n"
        expected: "5\n"
      - input: "1 99\n"
        expected: "0\n"
    tests:
      - input: "1 1\n"
        expected: "0\n"
      - input: "120 120\n"
        expected: "1\n"
      - input: "110 110\n"
        expected: "0\n"
      - input: "100 999\n"
        expected: "240\n"
      - input: "900 999\n"
        expected: "0\n"
      - input: "1 20000\n"
        expected: "10928\n"
      - input: "19990 20000\n"
        expected: "9\n"
      - input: "1000 1100\n"
        expected: "44\n"
      - input: "3881 3899\n"
        expected: "16\n"
    referenceCode: |
      #include <iostream>
      using namespace std;

      int main() {
        int a, b, count = 0;
        cin >> a >> b;
        for (int n = a; n <= b; n++) {
          int last = n % 10;
          int first = 0, top = 0;
          // Digits come off right to left,
          // so first ends as the leading one.
          for (int m = n; m > 0; m /= 10) {
            first = m % 10;
            if (first > top) top = first;
          }
          if (first < top && last < top)
            count++;
        }
        cout << count << endl;
        return 0;
      }
    wrongCode: |
      #include <iostream>
      using namespace std;

      int main() {
        int a, b, count = 0;
        cin >> a >> b;
        for (int n = a; n <= b; n++) {
          int last = n % 10;
          int first = 0, top = 0;
          for (int m = n; m > 0; m /= 10) {
            first = m % 10;
            if (first > top) top = first;
          }
          if (first < top || last < top)
            count++;
        }
        cout << count << endl;
        return 0;
      }
    explanation: >-
      For each number, take the digits off a copy one at a time, keeping the largest. The digit that
      comes off last is the number's first digit. Both ends must be below the largest, so the test
      needs `&&`.
    tags: [nested-loops]
