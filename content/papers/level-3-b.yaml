level: 3
title: Sample paper B
kind: sample
premium: true
items:
  - id: c1
    type: choice
    stem: >-
      How is −13 written in 8-bit **ones' complement**?
    options:
      - '10001101'
      - '01110010'
      - '11110010'
      - '11110011'
    optionFormat: code
    answer: C
    explanation: >-
      13 is 00001101, and ones' complement flips every bit. Adding 1 as well gives 11110011, which
      is two's complement. Changing only the sign bit gives sign-magnitude.
    tags: [signed-binary]

  - id: c2
    type: choice
    stem: >-
      What is the binary number 11010110 in octal?
    options:
      - '214'
      - '136'
      - '326'
      - '652'
    answer: C
    explanation: >-
      Make groups of three bits starting from the **right**: 11, 010, 110. They are 3, 2 and 6.
      Grouping from the left gives 652, and 214 is the decimal value.
    tags: [number-bases]

  - id: c3
    type: choice
    stem: >-
      What is 1011 + 0110, when both numbers and the answer are in binary?
    options:
      - '10011'
      - '1101'
      - '10001'
      - '1111'
    optionFormat: code
    answer: C
    explanation: >-
      The numbers are 11 and 6, and 17 is 10001. In binary 1 + 1 is 0 with 1 carried. Forgetting the
      carries gives 1101.
    tags: [number-bases]

  - id: c4
    type: choice
    stem: >-
      One statement changed the bits of `x` as in the picture. Which was it?
    images:
      - id: paper-3b-lamps
        description: >-
          Before, x is 1 0 1 1 0 1 1 0. After, x is 1 0 1 1 1 0 0 1. The four right-hand bits are
          highlighted.
    options:
      - 'x ^= 0xF0;'
      - 'x &= 0xF0;'
      - 'x |= 0x0F;'
      - 'x ^= 0x0F;'
    optionFormat: code
    answer: D
    explanation: >-
      The right four bits went from 0110 to 1001, so each was flipped. `^` with 00001111, which is
      `0x0F`, does that. `|` would have made them all 1.
    tags: [bitwise]

  - id: c5
    type: choice
    stem: >-
      The picture shows the array `s` after the first two lines. What does the code print?
    code: |
      char s[8] = "cat nap";
      s[3] = '\0';
      cout << s << strlen(s) << s[5];
    images:
      - id: paper-3b-characters
        description: >-
          Array s holds c, a, t, the zero character, n, a, p and the zero character at indexes 0 to 7.
    options:
      - 'cat3a'
      - 'cat7a'
      - 'cat3n'
      - 'catnap6a'
    optionFormat: code
    answer: A
    check: output
    explanation: >-
      `cout` and `strlen` both stop at the first `'\0'`, so they see only cat, not catnap. The later
      characters are still in the array, and `s[5]` is a.
    tags: [strings]

  - id: c6
    type: choice
    stem: >-
      What is the value of this expression?
    code: |
      cout << (1 << 2 + 1 | 3);
    options:
      - '11'
      - '8'
      - '7'
      - '32'
    optionFormat: code
    answer: A
    check: output
    explanation: >-
      `+` comes first, then `<<`, then `|`. So it is `(1 << 3) | 3`, or 1000 with 0011, which is 11.
      Shifting before adding gives 7.
    tags: [bitwise]

  - id: c7
    type: choice
    stem: >-
      What does this code print?
    code: |
      int d[8] = {2, 0, 3, 2, 3, 1, 3, 0};
      int seen[4] = {};
      for (int i = 0; i < 8; i++)
        seen[d[i]]++;
      for (int v = 0; v < 4; v++)
        cout << seen[v];
    options:
      - '2032'
      - '2123'
      - '0123'
      - '1223'
    optionFormat: code
    answer: B
    check: output
    explanation: >-
      `seen[v]` counts how often the value v is in `d`: two 0s, one 1, two 2s and three 3s. The
      values are used as indexes; they are not copied across.
    tags: [arrays]

  - id: c8
    type: choice
    stem: >-
      Which declaration does **not** compile?
    options:
      - 'int a[] = {1, 2, 3};'
      - 'int a[2] = {1, 2, 3};'
      - 'int a[5] = {1, 2, 3};'
      - 'int a[2 + 1] = {};'
    optionFormat: code
    answer: B
    explanation: >-
      Three values cannot fit in two elements. Empty square brackets are fine when there is a list,
      because the compiler counts the values.
    tags: [arrays]

  - id: c9
    type: choice
    stem: >-
      The input line is `Ada Lovelace`. Which statement puts the whole line into the `string` called
      `name`?
    options:
      - 'cin >> name >> name;'
      - 'getline(cin, name);'
      - 'cin >> name;'
      - 'getline(name, cin);'
    optionFormat: code
    answer: B
    explanation: >-
      `getline(cin, name)` reads to the end of the line, spaces included. `cin >> name` stops at the
      space and gets only Ada.
    tags: [strings, input]

  - id: c10
    type: choice
    stem: >-
      Which plan is a **simulation**?
    options:
      - 'Move a robot one command at a time and see where it stops'
      - 'Translate a program into machine language before it runs'
      - 'Try every three-digit code and keep those that fit the clues'
      - 'Use a formula to add the numbers from 1 to n at once'
    answer: A
    explanation: >-
      A simulation acts out the rules step by step and keeps track of what changes. Trying every
      code is enumeration.
    tags: [simulation]

  - id: c11
    type: choice
    stem: >-
      The code should turn the hexadecimal text `2F` into its value and print `47`. What goes in the
      gap?
    code: |
      string s = "2F";
      int value = 0;
      for (int i = 0; i < 2; i++) {
        int d = s[i] - '0';
        if (s[i] >= 'A') d = ____;
        value = value * 16 + d;
      }
      cout << value;
    options:
      - 's[i] - ''A'''
      - 's[i] - ''A'' + 11'
      - 's[i] - ''0'' + 10'
      - 's[i] - ''A'' + 10'
    optionFormat: code
    answer: D
    check: fill
    prints: '47'
    explanation: >-
      A stands for 10, so add 10 to the letter's distance from A. F is 15, and 2 × 16 + 15 is 47.
      Without the 10, F would count as 5.
    tags: [number-bases]

  - id: c12
    type: choice
    stem: >-
      What does this code print?
    code: |
      int count = 0;
      for (int n = 10; n <= 99; n++) {
        int a = n / 10, b = n % 10;
        if (n == 4 * (a + b)) count++;
      }
      cout << count;
    options:
      - '1'
      - '5'
      - '22'
      - '4'
    optionFormat: code
    answer: D
    check: output
    explanation: >-
      10a + b = 4a + 4b means that b is twice a. The numbers are 12, 24, 36 and 48. The loop does
      not stop at the first one, and a = 5 would need a digit of 10.
    tags: [enumeration]

  - id: c13
    type: choice
    stem: |-
      What does this pseudocode output? MOD is the remainder.

      ```text
      x ← 6
      steps ← 0
      REPEAT
        IF x MOD 2 = 0 THEN x ← x ÷ 2
        ELSE x ← x + 5
        steps ← steps + 1
      UNTIL x = 1
      OUTPUT steps
      ```
    options:
      - '5'
      - '4'
      - '6'
      - '1'
    answer: A
    explanation: >-
      x goes 6 → 3 → 8 → 4 → 2 → 1, which is five changes. UNTIL gives the condition for stopping.
      Treating it like C++'s `while` would stop after 1 step.
    tags: [pseudocode]

  - id: c14
    type: choice
    stem: >-
      An `int` is stored in two's complement. What is the value of this expression?
    code: |
      cout << ~9;
    options:
      - '0'
      - '6'
      - '-9'
      - '-10'
    optionFormat: code
    answer: D
    check: output
    explanation: >-
      Flipping every bit and adding 1 gives −9, so flipping alone gives one less, −10. The answer 6
      flips only the four bits 1001 and forgets all the zeros in front.
    tags: [signed-binary, bitwise]

  - id: c15
    type: choice
    stem: >-
      The code should print the powers of two up to 10: `1 2 4 8`. What goes in the gap?
    code: |
      for (int n = 1; n <= 10; n++)
        if (____)
          cout << n << " ";
    options:
      - '(n & (n + 1)) == 0'
      - '(n | (n - 1)) == n'
      - '(n & (n - 1)) == 0'
      - '(n & 1) == 0'
    optionFormat: code
    answer: C
    check: fill
    prints: '1 2 4 8'
    explanation: >-
      `n & (n - 1)` removes the lowest 1 bit, and a power of two has no other. `(n & 1) == 0` only
      tests for even numbers, so it lets 6 and 10 through.
    tags: [bitwise]

  - id: t1
    type: truefalse
    stem: >-
      For any `int` `n` that is 0 or more, `n & 7` equals `n % 8`.
    answer: true
    explanation: >-
      7 is 111, so `&` keeps the last three bits. All the higher bits are worth multiples of 8, so
      those three are the remainder.
    tags: [bitwise]

  - id: t2
    type: truefalse
    stem: >-
      `a & b` and `a && b` always have the same value.
    answer: false
    explanation: >-
      `&` works bit by bit, while `&&` asks whether both numbers are non-zero. `1 & 2` is 0 but `1
      && 2` is true.
    tags: [bitwise, logic]

  - id: t3
    type: truefalse
    stem: >-
      One C++ array can hold an `int` in its first element and a `string` in its second.
    answer: false
    explanation: >-
      All the elements of an array have the same type, which is given when it is declared. Only
      their values can differ.
    tags: [arrays]

  - id: t4
    type: truefalse
    stem: >-
      Writing a 0 on the right-hand end of a binary whole number multiplies it by ten.
    answer: false
    explanation: >-
      Every digit moves to a place worth twice as much, so the number doubles. 11 is three and 110
      is six.
    tags: [number-bases]

  - id: t5
    type: truefalse
    stem: >-
      This code copies array `a` into array `b` and prints `2`.
    code: |
      int a[3] = {1, 2, 3}, b[3];
      b = a;
      cout << b[1];
    answer: false
    check: compileError
    explanation: >-
      A whole array cannot be assigned with `=`, so this does not compile. Copy the elements one by
      one in a loop.
    tags: [arrays]

  - id: t6
    type: truefalse
    stem: >-
      To find all whole numbers x and y from 0 to 100 with x + y = 100 and x × y = 2100, one loop
      over x is enough.
    answer: true
    explanation: >-
      Once x is chosen, y must be 100 − x, so it can be worked out. A second loop would also work,
      but it would do about a hundred times as many tests.
    tags: [enumeration]

  - id: t7
    type: truefalse
    stem: >-
      In 8-bit sign-magnitude, both 00000000 and 10000000 mean zero.
    answer: true
    explanation: >-
      They are +0 and −0. It is only in two's complement that 10000000 means −128.
    tags: [signed-binary]

  - id: t8
    type: truefalse
    stem: >-
      This code prints `Map`.
    code: |
      string s = "map";
      s[0] -= 32;
      cout << s;
    answer: true
    prints: 'Map'
    explanation: >-
      The characters of a `string` can be changed in place. A capital's code is 32 less than the
      small letter's, and only index 0 is changed.
    tags: [strings, ascii]

  - id: t9
    type: truefalse
    stem: >-
      Any value of one unsigned byte can be written with two hexadecimal digits.
    answer: true
    explanation: >-
      One hexadecimal digit stands for 4 bits, so two cover all 8. The largest value, 255, needs
      three digits in decimal but is just FF.
    tags: [number-bases]

  - id: t10
    type: truefalse
    stem: >-
      This code prints `15`.
    code: |
      string a = "7", b = "8";
      cout << a + b;
    answer: false
    prints: '78'
    explanation: >-
      `+` joins strings end to end, even when they hold digits. It prints 78.
    tags: [strings]

  - id: p1
    type: program
    title: Catch in a circle
    stem: |-
      n children stand in a circle, numbered 1 to n clockwise. Child 1 holds a ball. The ball is then thrown m times. A throw of d sends it d places clockwise, or anticlockwise if d is negative. A throw may go round the circle many times, and may even come back to the same child.

      Who makes the most catches? Holding the ball at the start is not a catch. If there is a tie, choose the smallest number.
    inputFormat: >-
      The first line has n and m. The second line has the m throws.
    outputFormat: >-
      One line with the child's number and how many catches that child makes.
    constraints: >-
      2 ≤ n ≤ 100; 1 ≤ m ≤ 1000; −1000 ≤ d ≤ 1000
    samples:
      - input: "5 4\n2 4 -4 -3\n"
        expected: "3 2\n"
      - input: "3 2\n-1 -1\n"
        expected: "2 1\n"
    tests:
      - input: "2 1\n0\n"
        expected: "1 1\n"
      - input: "2 1\n-1\n"
        expected: "2 1\n"
      - input: "100 1\n-1000\n"
        expected: "1 1\n"
      - input: "4 4\n1 1 1 1\n"
        expected: "1 1\n"
      - input: "7 3\n-15 -700 1000\n"
        expected: "7 2\n"
      - input: "100 2\n99 0\n"
        expected: "100 2\n"
      - generate: "10 200\n{ints 200 -30 30}\n"
        expected: "1 25\n"
      - generate: "100 1000\n{ints 1000 -1000 1000}\n"
        expected: "46 18\n"
      - generate: "13 500\n{ints 500 -1000 -1}\n"
        expected: "1 53\n"
    referenceCode: |
      #include <iostream>
      using namespace std;

      int catches[100];

      int main() {
        int n, m, holder = 0;
        cin >> n >> m;
        for (int i = 0; i < m; i++) {
          int d;
          cin >> d;
          // Index 0 is child 1. A negative
          // remainder needs n added.
          holder = (holder + d) % n;
          if (holder < 0) holder += n;
          catches[holder]++;
        }
        int best = 0;
        for (int i = 1; i < n; i++)
          if (catches[i] > catches[best])
            best = i;
        cout << best + 1 << " ";
        cout << catches[best] << endl;
        return 0;
      }
    wrongCode: |
      #include <iostream>
      using namespace std;

      int catches[100];

      int main() {
        int n, m, holder = 0;
        cin >> n >> m;
        for (int i = 0; i < m; i++) {
          int d;
          cin >> d;
          holder = (holder + d) % n;
          if (holder < 0) holder = -holder;
          catches[holder]++;
        }
        int best = 0;
        for (int i = 1; i < n; i++)
          if (catches[i] > catches[best])
            best = i;
        cout << best + 1 << " ";
        cout << catches[best] << endl;
        return 0;
      }
    explanation: >-
      Number the children from 0 so that `% n` goes round the circle. In C++ the remainder can be
      negative, and then n must be added; just dropping the sign goes the wrong way. Count the
      catches in an array and find the first largest count.
    tags: [arrays, simulation]

  - id: p2
    type: program
    title: Mirror bases
    stem: |-
      On the planet Mirra, a number is lucky in base b if its digits in that base read the same forwards and backwards, with no zeros in front. For example, 21 is lucky in base 2, where it is 10101.

      Find every base from 2 to 16 in which n is lucky. Use the capitals A to F for the digits 10 to 15.
    inputFormat: >-
      One whole number n, in decimal.
    outputFormat: >-
      One line for each lucky base, smallest first: the base, a space and n written in that base. If
      there are none, print `none`.
    constraints: >-
      1 ≤ n ≤ 10⁹
    samples:
      - input: "21\n"
        expected: |
          2 10101
          4 111
          6 33
      - input: "170\n"
        expected: |
          4 2222
          8 252
          13 101
          16 AA
    tests:
      - input: "1\n"
        expected: |
          2 1
          3 1
          4 1
          5 1
          6 1
          7 1
          8 1
          9 1
          10 1
          11 1
          12 1
          13 1
          14 1
          15 1
          16 1
      - input: "2\n"
        expected: |
          3 2
          4 2
          5 2
          6 2
          7 2
          8 2
          9 2
          10 2
          11 2
          12 2
          13 2
          14 2
          15 2
          16 2
      - input: "15\n"
        expected: |
          2 1111
          4 33
          14 11
          16 F
      - input: "19\n"
        expected: "none\n"
      - input: "255\n"
        expected: |
          2 11111111
          4 3333
          9 313
          11 212
          16 FF
      - input: "121\n"
        expected: |
          3 11111
          7 232
          8 171
          10 121
      - input: "1000000000\n"
        expected: "none\n"
      - input: "999999999\n"
        expected: "10 999999999\n"
      - input: "268435455\n"
        expected: |
          2 1111111111111111111111111111
          4 33333333333333
          16 FFFFFFF
      - input: "43962\n"
        expected: |
          9 66266
          16 ABBA
    referenceCode: |
      #include <iostream>
      #include <string>
      using namespace std;

      int main() {
        string digits = "0123456789ABCDEF";
        int n;
        cin >> n;
        bool found = false;
        for (int b = 2; b <= 16; b++) {
          // Build the digits in both orders.
          string text, reversed;
          for (int m = n; m > 0; m /= b) {
            text = digits[m % b] + text;
            reversed += digits[m % b];
          }
          if (text == reversed) {
            cout << b << " " << text << endl;
            found = true;
          }
        }
        if (!found) cout << "none" << endl;
        return 0;
      }
    wrongCode: |
      #include <iostream>
      #include <string>
      using namespace std;

      int main() {
        int n;
        cin >> n;
        bool found = false;
        for (int b = 2; b <= 16; b++) {
          string text, reversed;
          for (int m = n; m > 0; m /= b) {
            text = char('0' + m % b) + text;
            reversed += char('0' + m % b);
          }
          if (text == reversed) {
            cout << b << " " << text << endl;
            found = true;
          }
        }
        if (!found) cout << "none" << endl;
        return 0;
      }
    explanation: >-
      For each base, divide again and again; the remainders are the digits from right to left. Build
      the text both ways and compare. Adding `'0'` works only for digits up to 9, so look each digit
      up in a string.
    tags: [number-bases, strings]
