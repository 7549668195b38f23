level: 2
title: Sample paper C
kind: sample
premium: true
items:
  - id: c1
    type: choice
    stem: >-
      Which of these amounts of storage is the largest?
    options:
      - '1500 MB'
      - '2 GB'
      - '80000000 bytes'
      - '900000 KB'
    answer: B
    explanation: >-
      Each step from bytes to KB to MB to GB is 1024 times bigger, so 2 GB is 2048 MB. 900000 KB
      looks large but is less than 900 MB.
    tags: [storage]

  - id: c2
    type: choice
    stem: >-
      How is a compiler different from an interpreter?
    options:
      - 'It translates the whole program before the program runs'
      - 'It corrects the mistakes that it finds in the program'
      - 'It turns machine language into a high-level language'
      - 'It translates and runs the program one statement at a time'
    answer: A
    explanation: >-
      A compiler translates everything first and makes a program that you can run later. Translating
      while running is what an interpreter does. A compiler reports mistakes but does not fix them.
    tags: [languages]

  - id: c3
    type: choice
    stem: >-
      Which device passes data between a home network and the internet, choosing where each packet
      goes next?
    options:
      - 'A router'
      - 'A hard disk'
      - 'A web browser'
      - 'A graphics card'
    answer: A
    explanation: >-
      A router joins networks and sends each packet on towards its IP address. A browser is a
      program that asks for pages; it relies on routers to carry them.
    tags: [networks]

  - id: c4
    type: choice
    stem: >-
      This flowchart should print 1 + 3 + 5 + 7 + 9. Which condition belongs in the diamond?
    images:
      - id: paper-2c-missing-condition
        description: >-
          Set s to 0 and i to 1. While a missing condition is true, add i to s and then add 2 to i.
          Finally print s.
    options:
      - 'i > 9'
      - 'i < 9'
      - 's < 10'
      - 'i < 10'
    optionFormat: code
    answer: D
    explanation: >-
      The Yes arrow must be taken for 1, 3, 5, 7 and 9, but not for 11. `i < 9` leaves out the 9,
      and `i > 9` is the condition for stopping, not for going on.
    tags: [flowcharts, loops]

  - id: c5
    type: choice
    stem: >-
      The code should print the pattern in the picture, where `i` is the row and `j` is the column.
      What goes in the gap?
    code: |
      for (int i = 1; i <= 5; i++) {
        for (int j = 1; j <= 5; j++)
          cout << (____ ? '#' : '.');
        cout << endl;
      }
    images:
      - id: paper-2c-staircase
        description: >-
          A 5 by 5 grid numbered from 1. Row 1 has a hash in column 5 only, row 2 in columns 4 and 5,
          and so on until row 5 is all hashes. Other squares are dots.
    options:
      - 'i + j > 5'
      - 'j <= i'
      - 'i + j >= 5'
      - 'i + j == 6'
    optionFormat: code
    answer: A
    check: fill
    prints: |-
      ....#
      ...##
      ..###
      .####
      #####
    explanation: >-
      The first # in each row is at (1, 5), (2, 4) and so on, where `i + j` is 6. Everything to its
      right has a larger sum. `j <= i` puts the staircase against the left side instead.
    tags: [nested-loops]

  - id: c6
    type: choice
    stem: >-
      What does this code print for the input shown?
    code: |
      char c;
      int sum = 0;
      while (cin >> c && c != '#')
        if (c >= '0' && c <= '9')
          sum += c - '0';
      cout << sum;
    input: "a12b7#5\n"
    options:
      - '10'
      - '24'
      - '15'
      - '19'
    optionFormat: code
    answer: A
    check: output
    explanation: >-
      The input is read one character at a time, so 12 is the two digits 1 and 2, not twelve. The
      loop stops at #, leaving 1 + 2 + 7.
    tags: [ascii, input]

  - id: c7
    type: choice
    stem: >-
      `a` and `b` are `int` variables that both hold 100000. Which statement safely stores their
      product?
    options:
      - 'long long p = a * b * 1LL;'
      - 'long long p = (long long)(a * b);'
      - 'long long p = 1LL * a * b;'
      - 'long long p = a * b;'
    optionFormat: code
    answer: C
    explanation: >-
      `1LL * a` is already a `long long`, so the big multiplication has enough room. In all the
      others `a * b` is done first in `int`, and converting afterwards is too late.
    tags: [type-conversion, data-types]

  - id: c8
    type: choice
    stem: >-
      What does this code print?
    code: |
      int best = 100, where = 0;
      for (int x = 1; x <= 9; x++) {
        int gap = abs(x * x - 30);
        if (gap < best) {
          best = gap;
          where = x;
        }
      }
      cout << where << " " << best;
    options:
      - '6 6'
      - '5 5'
      - '1 -29'
      - '5 -5'
    optionFormat: code
    answer: B
    check: output
    explanation: >-
      The code finds the square nearest to 30. 25 is 5 away and 36 is 6 away. `abs` removes the
      minus sign, so the gap is 5 and not −5.
    tags: [maths-functions]

  - id: c9
    type: choice
    stem: >-
      What does this code print?
    code: |
      int k = 0;
      for (int i = 3; i >= 1; i--) {
        for (int j = 0; j < i; j++)
          cout << char('A' + k++);
        cout << endl;
      }
    options:
      - |-
        ABC
        AB
        A
      - |-
        BCD
        EF
        G
      - |-
        ABC
        DE
        F
      - |-
        A
        BC
        DEF
    optionFormat: code
    answer: C
    check: output
    explanation: >-
      The rows have 3, 2 and 1 letters. `k` is set to 0 only once, so the alphabet carries on
      instead of starting again at A in each row.
    tags: [nested-loops]

  - id: c10
    type: choice
    stem: >-
      What does this code print?
    code: |
      int n = 60;
      for (int d = 2; n > 1; d++)
        while (n % d == 0) {
          cout << d;
          n /= d;
        }
    options:
      - '2345'
      - '235'
      - '23456'
      - '2235'
    optionFormat: code
    answer: D
    check: output
    explanation: >-
      The inner loop keeps dividing by the same `d` while it can: 60 → 30 → 15 → 5 → 1. With `if` in
      place of `while`, the 2 would be printed only once.
    tags: [nested-loops]

  - id: c11
    type: choice
    stem: >-
      What does this code print?
    code: |
      int steps = 0;
      for (int i = 1; i <= 8; i *= 2)
        for (int j = i; j > 0; j /= 2)
          steps++;
      cout << steps;
    options:
      - '16'
      - '6'
      - '15'
      - '10'
    optionFormat: code
    answer: D
    check: output
    explanation: >-
      `i` is 1, 2, 4 and 8. Halving these down to 0 takes 1, 2, 3 and 4 passes. You get 15 if you
      think that the inner loop runs `i` times.
    tags: [nested-loops]

  - id: c12
    type: choice
    stem: >-
      The code should add 1 + ½ + ⅓ + ¼ and print `2.08`. What goes in the gap?
    code: |
      double sum = 0;
      for (int i = 1; i <= 4; i++)
        sum += ____;
      printf("%.2f", sum);
    options:
      - 'double(1 / i)'
      - '1 / i'
      - '1.0 / i'
      - '1 / i * 1.0'
    optionFormat: code
    answer: C
    check: fill
    prints: '2.08'
    explanation: >-
      One side must be a `double` before the division happens. `double(1 / i)` converts too late,
      when 1 / 2 has already become 0.
    tags: [loops, type-conversion]

  - id: c13
    type: choice
    stem: >-
      What does this code print?
    code: |
      int a = 5, b = 8, c = 6;
      int m = a > b ? a : b;
      if (m > c) {
        if (a > c || b < c) m = a;
        else m = c;
      } else {
        m = b;
      }
      cout << m * 2;
    options:
      - '16'
      - '12'
      - '10'
      - '6'
    optionFormat: code
    answer: B
    check: output
    explanation: >-
      `m` starts as the larger of 5 and 8, so `m > c` is true. Both `a > c` and `b < c` are false,
      so the inner `else` sets `m` to 6, and 12 is printed. 16 would come from the outer `else`.
    tags: [branches, logic]

  - id: c14
    type: choice
    stem: >-
      Which expression gives a random capital letter, where all 26 are possible?
    options:
      - 'char(rand() % 26)'
      - 'char(''A'' + rand() % 25)'
      - 'char(''A'' + rand() % 26)'
      - 'char(rand() % ''Z'' + ''A'')'
    optionFormat: code
    answer: C
    explanation: >-
      `rand() % 26` is 0 to 25, and Z is 25 letters after A. With `% 25` the largest step is 24, so
      Z never appears.
    tags: [random-numbers, ascii]

  - id: c15
    type: choice
    stem: >-
      The code should print how many divisors each of 4, 5 and 6 has: `3 2 4`. What goes in the gap?
    code: |
      int count = 0;
      for (int n = 4; n <= 6; n++) {
        for (int d = 1; d <= n; d++)
          if (n % d == 0) count++;
        cout << count << " ";
        ____;
      }
    options:
      - 'count = 1'
      - 'count--'
      - 'continue'
      - 'count = 0'
    optionFormat: code
    answer: D
    check: fill
    prints: '3 2 4'
    explanation: >-
      The count must start again from 0 for each number. Otherwise the old divisors stay in it and
      the output is 3 5 9. It must not start at 1, because the loop counts the divisor 1 itself.
    tags: [nested-loops]

  - id: t1
    type: truefalse
    stem: >-
      In a flowchart, input and output are drawn in parallelograms.
    answer: true
    explanation: >-
      The slanted box means reading or printing. A plain rectangle is for a calculation, and a
      rounded box is for the start or the end.
    tags: [flowcharts]

  - id: t2
    type: truefalse
    stem: >-
      A computer's cache is usually much larger than its RAM.
    answer: false
    explanation: >-
      Cache is faster than RAM but costs far more, so there is much less of it: megabytes rather
      than gigabytes.
    tags: [storage]

  - id: t3
    type: truefalse
    stem: >-
      This code prints `0`, because 0 has no digits to count.
    code: |
      int n = 0, digits = 0;
      do {
        digits++;
        n /= 10;
      } while (n > 0);
      cout << digits;
    answer: false
    prints: '1'
    explanation: >-
      The body of `do … while` runs once before the test, so it prints 1. That is the right number
      of digits for 0.
    tags: [loops]

  - id: t4
    type: truefalse
    stem: >-
      This code prints `2`.
    code: |
      int n = 5;
      n *= 0.5;
      cout << n;
    answer: true
    prints: '2'
    explanation: >-
      5 × 0.5 is worked out as the `double` 2.5, and then chopped to fit the `int`. The 0.5 is not
      turned into 0 first.
    tags: [type-conversion]

  - id: t5
    type: truefalse
    stem: >-
      The internet and the World Wide Web are two names for the same thing.
    answer: false
    explanation: >-
      The internet is the network that joins computers together. The Web is just one service that
      uses it, as email and online games do.
    tags: [networks]

  - id: t6
    type: truefalse
    stem: >-
      This code prints `yes`.
    code: |
      int n = 20;
      int r = sqrt(n);
      cout << (r * r == n ? "yes" : "no");
    answer: false
    prints: 'no'
    explanation: >-
      The square root of 20 is about 4.47, but the `int` keeps only 4. 4 × 4 is 16, so it prints no.
    tags: [maths-functions]

  - id: t7
    type: truefalse
    stem: >-
      A program in assembly language usually has to be rewritten for a different family of CPU.
    answer: true
    explanation: >-
      Assembly gives names to the instructions of one family of CPU. A C++ program, in contrast, can
      usually just be compiled again.
    tags: [languages]

  - id: t8
    type: truefalse
    stem: >-
      The ASCII code of the space character is 0.
    answer: false
    explanation: >-
      A space is a real character with code 32. It looks like nothing, but code 0 is a different,
      invisible character.
    tags: [ascii]

  - id: t9
    type: truefalse
    stem: >-
      This code prints `6`.
    code: |
      int count = 0;
      for (int i = 0; i < 3; i++)
        for (int j = 0; j < 3; j++) {
          if (i == j) continue;
          count++;
        }
      cout << count;
    answer: true
    prints: '6'
    explanation: >-
      There are 9 pairs and `continue` skips the 3 equal ones. It does not end the inner loop;
      `break` would, giving 3.
    tags: [nested-loops]

  - id: t10
    type: truefalse
    stem: >-
      This line prints `1`.
    code: |
      cout << bool('0');
    answer: true
    prints: '1'
    explanation: >-
      The character `'0'` has code 48. That is not zero, so it converts to `true`. Only the number 0
      would give `false`.
    tags: [type-conversion, ascii]

  - id: p1
    type: program
    title: Stamps for a parcel
    stem: |-
      A post office sells stamps worth a, b and c pence. Ivy must put exactly n pence on a parcel. She can use any number of each stamp, including none.

      What is the smallest number of stamps that she can use?
    inputFormat: >-
      One line with four whole numbers: n, a, b and c.
    outputFormat: >-
      The smallest number of stamps, or `-1` if exactly n pence cannot be made.
    constraints: >-
      1 ≤ n ≤ 300; 1 ≤ a < b < c ≤ 100
    samples:
      - input: "14 1 7 10\n"
        expected: "2\n"
      - input: "11 4 6 8\n"
        expected: "-1\n"
    tests:
      - input: "1 1 2 3\n"
        expected: "1\n"
      - input: "1 2 3 4\n"
        expected: "-1\n"
      - input: "300 1 2 3\n"
        expected: "100\n"
      - input: "300 98 99 100\n"
        expected: "3\n"
      - input: "6 1 3 4\n"
        expected: "2\n"
      - input: "43 6 9 20\n"
        expected: "-1\n"
      - input: "44 6 9 20\n"
        expected: "4\n"
      - input: "15 5 50 100\n"
        expected: "3\n"
      - input: "299 7 31 64\n"
        expected: "8\n"
    referenceCode: |
      #include <iostream>
      using namespace std;

      int main() {
        int n, a, b, c, best = -1;
        cin >> n >> a >> b >> c;
        // x, y and z count the three stamps.
        for (int z = 0; z * c <= n; z++) {
          int left = n - z * c;
          for (int y = 0; y*b <= left; y++) {
            int rest = left - y * b;
            if (rest % a != 0) continue;
            int x = rest / a;
            if (best < 0 || x + y + z < best)
              best = x + y + z;
          }
        }
        cout << best << endl;
        return 0;
      }
    wrongCode: |
      #include <iostream>
      using namespace std;

      int main() {
        int n, a, b, c;
        cin >> n >> a >> b >> c;
        int count = n / c;
        n %= c;
        count += n / b;
        n %= b;
        count += n / a;
        cout << (n % a == 0 ? count : -1);
        return 0;
      }
    explanation: >-
      Try every count of the two more expensive stamps. What is left must be a multiple of a, so no third
      loop is needed. Always taking the most expensive stamp first can fail: for 14 pence it uses 10 + 1 +
      1 + 1 + 1 instead of 7 + 7.
    tags: [nested-loops, enumeration]

  - id: p2
    type: program
    title: The shrinking machine
    stem: |-
      A shrinking machine replaces a number with the product of its digits, but it **skips any zeros**. It does this again and again until the number has only one digit. For example, 607 becomes 42 and then 8, which takes 2 steps.

      For each of n numbers, find the digit it ends as and how many steps that takes.
    inputFormat: >-
      The first line has n. Each of the next n lines has one whole number.
    outputFormat: >-
      n lines, each with the final digit and then the number of steps.
    constraints: >-
      1 ≤ n ≤ 100; each number is from 1 to 10¹²
    samples:
      - input: "2\n607\n5\n"
        expected: |
          8 2
          5 0
      - input: "3\n77\n100\n25\n"
        expected: |
          8 4
          1 1
          1 2
    tests:
      - input: "1\n1\n"
        expected: "1 0\n"
      - input: "2\n9\n10\n"
        expected: |
          9 0
          1 1
      - input: "1\n1000000000000\n"
        expected: "1 1\n"
      - input: "1\n999999999999\n"
        expected: "2 5\n"
      - input: "3\n55\n505\n5005\n"
        expected: |
          1 3
          1 3
          1 3
      - input: "2\n111111111111\n2147483648\n"
        expected: |
          1 1
          8 3
      - input: "3\n679\n6788\n68889\n"
        expected: |
          6 5
          2 6
          2 7
      - generate: "100\n{rows 100 1..999}\n"
        expected: "7 2\n1 1\n3 3\n2 3\n7 1\n5 3\n2 2\n4 3\n8 2\n5 3\n6 2\n5 2\n8 2\n6 3\n6 3\n3 1\n8 2\n8 2\n2 3\n2 3\n8 1\n8 3\n8 2\n8 3\n6 2\n5 2\n8 2\n8 3\n8 2\n8 2\n2 4\n2 3\n6 3\n4 2\n4 3\n8 2\n2 2\n2 3\n4 3\n2 3\n4 2\n2 2\n4 1\n6 3\n6 3\n5 2\n8 4\n6 2\n2 2\n8 1\n8 3\n9 2\n3 1\n6 3\n8 3\n9 0\n2 1\n2 1\n8 3\n6 2\n8 2\n4 1\n4 2\n5 3\n4 2\n6 3\n6 2\n3 3\n2 3\n6 2\n9 1\n3 2\n4 1\n1 2\n2 3\n8 2\n2 2\n2 2\n2 4\n8 1\n3 0\n2 2\n8 2\n2 2\n8 2\n8 2\n2 2\n8 2\n2 2\n8 2\n6 3\n2 3\n6 1\n2 3\n6 4\n7 1\n2 3\n6 3\n8 3\n8 1\n"
      - generate: "100\n{rows 100 1..1000000000}\n"
        expected: "2 3\n8 4\n8 3\n6 5\n2 4\n6 4\n6 2\n2 7\n2 3\n8 4\n6 5\n8 3\n8 3\n4 4\n8 3\n8 2\n8 3\n1 4\n3 3\n9 4\n8 4\n8 3\n8 4\n8 4\n8 4\n2 5\n8 3\n8 3\n8 5\n6 4\n8 4\n2 5\n8 4\n8 3\n8 2\n9 4\n6 4\n6 5\n2 4\n6 4\n8 4\n6 4\n7 2\n8 5\n1 4\n8 3\n6 5\n6 5\n2 4\n2 5\n8 4\n8 4\n1 6\n8 3\n9 4\n6 4\n6 4\n8 4\n6 3\n6 4\n8 3\n6 5\n8 4\n8 3\n6 4\n6 4\n8 4\n2 6\n8 4\n8 4\n2 3\n8 3\n8 4\n6 4\n2 5\n2 3\n6 4\n2 4\n8 4\n4 3\n6 4\n8 4\n8 4\n6 3\n8 4\n6 4\n8 4\n9 4\n2 6\n8 4\n9 3\n2 5\n2 7\n8 4\n6 4\n8 4\n6 4\n8 3\n2 6\n2 5\n"
    referenceCode: |
      #include <iostream>
      using namespace std;

      int main() {
        int n;
        cin >> n;
        for (int i = 0; i < n; i++) {
          long long x;
          cin >> x;
          int steps = 0;
          while (x >= 10) {
            // Multiply the non-zero digits.
            long long product = 1;
            for (; x > 0; x /= 10)
              if (x % 10 != 0)
                product *= x % 10;
            x = product;
            steps++;
          }
          cout << x << " " << steps << endl;
        }
        return 0;
      }
    wrongCode: |
      #include <iostream>
      using namespace std;

      int main() {
        int n;
        cin >> n;
        for (int i = 0; i < n; i++) {
          long long x;
          cin >> x;
          int steps = 0;
          while (x > 10) {
            long long product = 1;
            for (; x > 0; x /= 10)
              if (x % 10 != 0)
                product *= x % 10;
            x = product;
            steps++;
          }
          cout << x << " " << steps << endl;
        }
        return 0;
      }
    explanation: >-
      An inner loop multiplies the digits, and an outer loop repeats that while the number is at
      least 10. The number 10 itself has two digits, so `> 10` stops too early. Both the number and
      the product need `long long`.
    tags: [nested-loops, simulation]
