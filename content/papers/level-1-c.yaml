level: 1
title: Sample paper C
kind: sample
premium: true
items:
  - id: c1
    type: choice
    stem: >-
      What is the main job of an operating system?
    options:
      - 'To supply the parts with electricity'
      - 'To manage the hardware and run programs'
      - 'To translate C++ into machine instructions'
      - 'To show pages from the internet'
    answer: B
    explanation: >-
      The operating system shares out the CPU, memory and devices, and starts other programs.
      Translating C++ is the job of a compiler, which is just one of those programs.
    tags: [computer-history]

  - id: c2
    type: choice
    stem: >-
      Whose name is given to the design in which a computer keeps its program in memory together
      with its data?
    options:
      - 'Blaise Pascal'
      - 'Bjarne Stroustrup'
      - 'John von Neumann'
      - 'Charles Babbage'
    answer: C
    explanation: >-
      The stored-program design is called the von Neumann architecture. Stroustrup created C++ much
      later, and Babbage's planned engine read its program from punched cards.
    tags: [computer-history]

  - id: c3
    type: choice
    stem: >-
      Three `int` variables must change as in the picture. `t` is a spare `int`. Which code does it?
    images:
      - id: paper-1c-three-variables
        description: >-
          Before, a is 1, b is 2 and c is 3. After, a is 2, b is 3 and c is 1.
    options:
      - |-
        t = c; c = b;
        b = a; a = t;
      - |-
        a = b; b = c;
        c = a;
      - |-
        t = a; a = b;
        b = c; c = t;
      - |-
        t = a; b = c;
        a = b; c = t;
    optionFormat: code
    answer: C
    explanation: >-
      Save the old `a` in `t`, copy `b` into `a` and `c` into `b`, and finally put the saved 1 into
      `c`. Without `t`, the 1 is wiped out by the first step and `c` ends up as 2.
    tags: [variables]

  - id: c4
    type: choice
    stem: >-
      Which of these is a complete C++ comment?
    options:
      - '<!-- count the ducks -->'
      - '/* count the ducks */'
      - '\\ count the ducks'
      - '# count the ducks'
    optionFormat: code
    answer: B
    explanation: >-
      A C++ comment either sits between `/*` and `*/` or starts with `//`. The slashes must lean
      forwards. `#` starts a comment in Python, but not in C++.
    tags: [comments-errors]

  - id: c5
    type: choice
    stem: >-
      What is the value of the expression that this line prints?
    code: |
      cout << (5 > 3) + (2 == 4) + !0 + !7;
    options:
      - '3'
      - '1'
      - '2'
      - '-5'
    optionFormat: code
    answer: C
    check: output
    explanation: >-
      True counts as 1 and false as 0. `5 > 3` is 1, `2 == 4` is 0, `!0` is 1 and `!7` is 0, which
      makes 2. `!` means not; it does not make a number negative.
    tags: [logic]

  - id: c6
    type: choice
    stem: >-
      What does this code print?
    code: |
      int cake = 7, friends = 2;
      double share = cake / friends;
      printf("%.1f", share);
    options:
      - '4.0'
      - '3.5'
      - '3.0'
      - '3'
    optionFormat: code
    answer: C
    check: output
    explanation: >-
      Both sides of `/` are `int`, so the result is 3 before it is stored. Storing it in a `double`
      cannot bring the half back. `%.1f` then shows one decimal place.
    tags: [data-types, operators]

  - id: c7
    type: choice
    stem: >-
      `distance` is a `long long`. Which format prints it properly in `printf`?
    options:
      - '%lld'
      - '%lf'
      - '%c'
      - '%d'
    optionFormat: code
    answer: A
    explanation: >-
      `%lld` is the format for a `long long`. `%d` is for an `int`, and `%lf` is for a `double` even
      though it also has an l in it.
    tags: [formatted-io]

  - id: c8
    type: choice
    stem: >-
      What does this code print?
    code: |
      char letter = 'd';
      letter += 3;
      cout << letter;
    options:
      - '103'
      - 'd3'
      - 'f'
      - 'g'
    optionFormat: code
    answer: D
    check: output
    explanation: >-
      Letters are stored as codes in alphabet order, so adding 3 moves on through e and f to g.
      `letter` is still a `char`, so `cout` shows the letter and not its code, 103.
    tags: [data-types]

  - id: c9
    type: choice
    stem: >-
      What does this code print?
    code: |
      int n = 3050, r = 0;
      while (n != 0) {
        r = r * 10 + n % 10;
        n /= 10;
      }
      cout << r;
    options:
      - '53'
      - '503'
      - '0503'
      - '8'
    optionFormat: code
    answer: B
    check: output
    explanation: >-
      The digits come off in the order 0, 5, 0, 3, so `r` goes 0, 5, 50, 503. An `int` does not keep
      a zero at the front, so it is not 0503.
    tags: [loops]

  - id: c10
    type: choice
    stem: >-
      `a` and `b` are `int` values with `a < b`. How many times does the body of `for (int i = a; i
      <= b; i++)` run, if it changes none of the variables and has no `break`?
    options:
      - 'b − a + 1'
      - 'b − a − 1'
      - 'b'
      - 'b − a'
    answer: A
    explanation: >-
      Both ends are included. From 3 to 5 the body runs for 3, 4 and 5, which is 5 − 3 + 1 times. b
      − a is the count for `i < b`.
    tags: [loops]

  - id: c11
    type: choice
    stem: >-
      What does this code print?
    code: |
      int score = 0;
      for (int i = 1; i <= 6; i++) {
        if (i % 2 == 0)
          score += i;
        else if (i % 3 == 0)
          score *= 2;
        else
          score--;
      }
      cout << score;
    options:
      - '11'
      - '22'
      - '12'
      - '9'
    optionFormat: code
    answer: A
    check: output
    explanation: >-
      The score goes −1, 1, 2, 6, 5, 11. When `i` is 6 only the first branch runs, so the score is
      not doubled to 22.
    tags: [branches, loops]

  - id: c12
    type: choice
    stem: >-
      `n` is an `int` that may be negative. Which condition is true exactly when `n` is odd?
    options:
      - 'n % 2 == 1'
      - '!(n % 2 != 0)'
      - 'n / 2 != 0'
      - 'n % 2 != 0'
    optionFormat: code
    answer: D
    explanation: >-
      An odd number never leaves remainder 0. `n % 2 == 1` misses negative odd numbers, because in
      C++ `-3 % 2` is −1.
    tags: [logic, operators]

  - id: c13
    type: choice
    stem: >-
      The code should work out 1 − 2 + 3 − 4 + 5 − 6 + 7 and print `4`. What goes in the gap?
    code: |
      int sum = 0, sign = 1;
      for (int i = 1; i <= 7; i++) {
        sum += sign * i;
        ____;
      }
      cout << sum;
    options:
      - 'sign = -1'
      - 'sign = -sign'
      - 'sign = !sign'
      - 'sign -= 1'
    optionFormat: code
    answer: B
    check: fill
    prints: '4'
    explanation: >-
      `sign = -sign` switches between 1 and −1 on every pass. `sign = -1` never switches back, and
      `!sign` switches between 1 and 0.
    tags: [loops]

  - id: c14
    type: choice
    stem: >-
      The code should print only the smallest number above 1 that divides 45, which is `3`. What
      goes in the gap?
    code: |
      for (int d = 2; d <= 45; d++) {
        if (45 % d == 0) {
          cout << d;
          ____;
        }
      }
    options:
      - 'continue'
      - 'd++'
      - 'd = 44'
      - 'break'
    optionFormat: code
    answer: D
    check: fill
    prints: '3'
    explanation: >-
      `break` leaves the loop as soon as the first divisor has been printed. `continue` only moves
      on to the next `d`, so 5, 9, 15 and 45 would be printed too.
    tags: [loops, branches]

  - id: c15
    type: choice
    stem: >-
      What does this code print?
    code: |
      for (int i = 1; i < 12; i++) {
        cout << i << " ";
        i *= 2;
      }
    options:
      - '1 3 7 15'
      - '1 2 4 8'
      - '2 6 14'
      - '1 3 7'
    optionFormat: code
    answer: D
    check: output
    explanation: >-
      After printing, `i` is doubled and then the loop's own `i++` adds 1. So it goes 1, 3, 7 and
      then 15, which ends the loop. Forgetting `i++` gives 1 2 4 8.
    tags: [loops]

  - id: t1
    type: truefalse
    stem: >-
      If `n` is a positive `int`, then `n / 8 * 8 + n % 8` always equals `n`.
    answer: true
    explanation: >-
      `n / 8 * 8` is the part of `n` that makes full groups of 8, and `n % 8` is what is left. For
      29 that is 24 + 5. The division loses the remainder, but `%` puts it back.
    tags: [operators]

  - id: t2
    type: truefalse
    stem: >-
      This code is correct C++ and prints `2.5`.
    code: |
      int size = 2;
      double size = 2.5;
      cout << size;
    answer: false
    check: compileError
    explanation: >-
      One name cannot be declared twice in the same block, even with a different type. The code does
      not compile.
    tags: [identifiers]

  - id: t3
    type: truefalse
    stem: >-
      With the input shown, this code prints `12`.
    code: |
      int a, b;
      scanf("%d-%d", &a, &b);
      printf("%d", a + b);
    input: "9-3\n"
    answer: true
    prints: '12'
    explanation: >-
      The dash in the format matches the dash in the input and uses it up. So `b` is 3, not −3, and
      the sum is 12.
    tags: [formatted-io, input]

  - id: t4
    type: truefalse
    stem: >-
      This code prints `123`.
    code: |
      int i;
      for (i = 1; i <= 3; i++);
      cout << i;
    answer: false
    prints: '4'
    explanation: >-
      The semicolon straight after the brackets is an empty loop body. `cout` runs just once, after
      the loop, when `i` is 4.
    tags: [loops]

  - id: t5
    type: truefalse
    stem: >-
      A `double` can keep more digits of a number than a `float` can.
    answer: true
    explanation: >-
      A `float` keeps about 7 digits and a `double` about 15. Both store decimals, but not equally
      precisely.
    tags: [data-types]

  - id: t6
    type: truefalse
    stem: >-
      A `switch` can choose between cases using a `double`, as in `case 1.5:`.
    answer: false
    explanation: >-
      `switch` works with whole-number types such as `int` and `char`. To choose by a decimal value,
      use `if`.
    tags: [branches]

  - id: t7
    type: truefalse
    stem: >-
      After `int a = 2; int b = a; a = 9;` the value of `b` is 9.
    answer: false
    explanation: >-
      `b = a` copies the value that `a` has at that moment. The variables are not linked afterwards,
      so `b` stays 2.
    tags: [variables]

  - id: t8
    type: truefalse
    stem: >-
      This code prints two lines.
    code: |
      cout << "sun";
      cout << "flower";
    answer: false
    prints: 'sunflower'
    explanation: >-
      A new `cout` statement does not start a new line. Without `endl` or `\n` the output is
      sunflower on one line.
    tags: [output]

  - id: t9
    type: truefalse
    stem: >-
      This code prints `0`.
    code: |
      int tries = 0;
      if (3 < 2 && ++tries > 0)
        tries += 10;
      cout << tries;
    answer: true
    prints: '0'
    explanation: >-
      When the left side of `&&` is false, C++ does not work out the right side at all. So `++tries`
      never happens and `tries` does not become 1.
    tags: [logic]

  - id: t10
    type: truefalse
    stem: >-
      A touch screen is both an input device and an output device.
    answer: true
    explanation: >-
      It shows pictures, which is output, and it senses your finger, which is input. One device can
      do both jobs.
    tags: [computer-basics]

  - id: p1
    type: program
    title: Patio tiles
    stem: |-
      A gardener lays square tiles to make a patio with r rows and c columns. Every tile that touches the outside edge is blue. All the other tiles are white.

      How many tiles of each colour does she need?
    inputFormat: >-
      One line with two whole numbers, r and c.
    outputFormat: >-
      One line with two whole numbers: the blue tiles, then the white tiles.
    constraints: >-
      1 ≤ r, c ≤ 1000000
    samples:
      - input: "4 5\n"
        expected: "14 6"
      - input: "2 3\n"
        expected: "6 0"
    tests:
      - input: "1 1\n"
        expected: "1 0"
      - input: "1 9\n"
        expected: "9 0"
      - input: "8 1\n"
        expected: "8 0"
      - input: "2 2\n"
        expected: "4 0"
      - input: "3 3\n"
        expected: "8 1"
      - input: "1000000 1000000\n"
        expected: "3999996 999996000004"
      - input: "1000000 2\n"
        expected: "2000000 0"
      - input: "50000 70001\n"
        expected: "239998 3499810002"
      - input: "17 23\n"
        expected: "76 315"
    referenceCode: |
      #include <iostream>
      using namespace std;

      int main() {
        // r * c can be too big for an int.
        long long r, c, white = 0;
        cin >> r >> c;
        // A thin patio has no inner tiles.
        if (r > 2 && c > 2)
          white = (r - 2) * (c - 2);
        cout << r * c - white << " " << white;
        return 0;
      }
    wrongCode: |
      #include <iostream>
      using namespace std;

      int main() {
        long long r, c, white = 0;
        cin >> r >> c;
        white = (r - 2) * (c - 2);
        cout << r * c - white << " " << white;
        return 0;
      }
    explanation: >-
      The white tiles form a smaller rectangle, 2 shorter each way, and the rest are blue. If a side
      is 1 or 2 there are no white tiles, and the formula must not be used. The total can reach
      10¹², so use `long long`.
    tags: [branches, data-types]

  - id: p2
    type: program
    title: Starred lockers
    stem: |-
      The lockers in a corridor are numbered from a to b. A locker gets a gold star if its number is a multiple of k **or** ends in the digit k, but **not both**.

      How many lockers get a star, and what do their numbers add up to?
    inputFormat: >-
      One line with three whole numbers: a, b and k.
    outputFormat: >-
      One line with two whole numbers: how many lockers get a star, and the sum of their numbers. If
      none does, print `0 0`.
    constraints: >-
      1 ≤ a ≤ b ≤ 50000; 1 ≤ k ≤ 9
    samples:
      - input: "1 15 3\n"
        expected: "5 55\n"
      - input: "20 30 5\n"
        expected: "2 50\n"
    tests:
      - input: "1 1 1\n"
        expected: "0 0\n"
      - input: "7 7 7\n"
        expected: "0 0\n"
      - input: "17 17 7\n"
        expected: "1 17\n"
      - input: "1 100 1\n"
        expected: "90 4590\n"
      - input: "1 50000 9\n"
        expected: "9443 236123902\n"
      - input: "49990 50000 2\n"
        expected: "5 249978\n"
      - input: "1 50000 1\n"
        expected: "45000 1125045000\n"
      - input: "44 64 4\n"
        expected: "5 270\n"
      - input: "123 4567 6\n"
        expected: "888 2083248\n"
      - input: "1 7 8\n"
        expected: "0 0\n"
    referenceCode: |
      #include <iostream>
      using namespace std;

      int main() {
        int a, b, k, count = 0;
        long long sum = 0;
        cin >> a >> b >> k;
        for (int i = a; i <= b; i++) {
          bool isMultiple = i % k == 0;
          bool endsInK = i % 10 == k;
          // Exactly one of them must be true.
          if (isMultiple != endsInK) {
            count++;
            sum += i;
          }
        }
        cout << count << " " << sum << endl;
        return 0;
      }
    wrongCode: |
      #include <iostream>
      using namespace std;

      int main() {
        int a, b, k, count = 0;
        long long sum = 0;
        cin >> a >> b >> k;
        for (int i = a; i <= b; i++) {
          bool isMultiple = i % k == 0;
          bool endsInK = i % 10 == k;
          if (isMultiple || endsInK) {
            count++;
            sum += i;
          }
        }
        cout << count << " " << sum << endl;
        return 0;
      }
    explanation: >-
      Try every locker and store the two tests in `bool` variables. Exactly one is true when they
      differ, so compare them with `!=`. Using `||` wrongly counts numbers that pass both tests,
      such as 33 when k is 3.
    tags: [loops, branches]
