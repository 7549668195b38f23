level: 1
title: Sample paper B
kind: sample
premium: true
items:
  - id: c1
    type: choice
    stem: >-
      A library computer has these four devices. Which one is an output device?
    options:
      - 'A mouse'
      - 'A barcode scanner'
      - 'A receipt printer'
      - 'A microphone'
    answer: C
    explanation: >-
      An output device brings information out of the computer, as a printer does. A scanner shines a
      light, but its job is to send the barcode in, so it is an input device.
    tags: [computer-basics]

  - id: c2
    type: choice
    stem: >-
      ENIAC, finished in the 1940s, filled a large room. Which electronic parts did it use to
      calculate?
    options:
      - 'Microprocessors'
      - 'Vacuum tubes'
      - 'Transistors'
      - 'Integrated circuits'
    answer: B
    explanation: >-
      The first electronic computers used thousands of vacuum tubes. Transistors replaced them in
      the 1950s, and integrated circuits and microprocessors came later still.
    tags: [computer-history]

  - id: c3
    type: choice
    stem: >-
      Which of these **cannot** be the name of a variable?
    options:
      - 'switch2'
      - 'switch'
      - 'Switch'
      - 'my_switch'
    optionFormat: code
    answer: B
    explanation: >-
      `switch` is a keyword, so C++ keeps it for itself. `Switch` is allowed because the capital
      letter makes it a different word.
    tags: [identifiers]

  - id: c4
    type: choice
    stem: |-
      What does this code print?
    code: |
      int x = 23;
      x %= 9 - 4;
      x += x * 2;
      cout << x;
    options:
      - "9"
      - "3"
      - "12"
      - "6"
    optionFormat: code
    answer: A
    check: output
    explanation: |-
      The whole right side is worked out first. So `x` becomes 23 % 5, which is 3, and then 3 + 6. Reading the second line as `x % 9 - 4` ends with 3.
    tags: [operators]

  - id: c5
    type: choice
    stem: >-
      What does this code print?
    code: |
      int a = 6, b = 2;
      cout << "a+b" << "=" << a << b;
    options:
      - '6+2=8'
      - '8=62'
      - 'a+b=62'
      - 'a+b=8'
    optionFormat: code
    answer: C
    check: output
    explanation: >-
      Text in double quotes is printed exactly as written. Then 6 and 2 are printed side by side.
      Nothing adds them, so 8 never appears.
    tags: [output]

  - id: c6
    type: choice
    stem: >-
      A spinner gives a whole number `n` from 0 to 10. The picture marks the winning numbers. Which
      condition is true for exactly those numbers?
    images:
      - id: paper-1b-number-line
        description: >-
          A number line from 0 to 10 with dots on 0, 1, 2, 8, 9 and 10.
    options:
      - '!(n >= 2 && n <= 8)'
      - 'n <= 3 || n >= 7'
      - 'n < 3 && n > 7'
      - 'n < 3 || n > 7'
    optionFormat: code
    answer: D
    explanation: >-
      A number wins if it is below 3 **or** above 7. With `&&` it would have to be both at once,
      which no number is. Using `<=` and `>=` would let 3 and 7 win too.
    tags: [logic]

  - id: c7
    type: choice
    stem: >-
      What does this code print for the input shown?
    code: |
      int count;
      char unit;
      cin >> count >> unit;
      cout << unit << count + 1;
    input: "25kg\n"
    options:
      - 'kg26'
      - 'k251'
      - '53'
      - 'k26'
    optionFormat: code
    answer: D
    check: output
    explanation: >-
      Reading an `int` takes the digits 25 and stops at the letter. A `char` holds one character
      only, so `unit` is k, not kg. Then 25 + 1 is printed.
    tags: [input, data-types]

  - id: c8
    type: choice
    stem: |-
      What does this code print?
    code: |
      int whole = 2.5 * 3;
      double exact = 2.5 * 3;
      cout << whole << " " << exact;
    options:
      - "6 7.5"
      - "7 7.5"
      - "8 7.5"
      - "7 7"
    optionFormat: code
    answer: B
    check: output
    explanation: |-
      Both products are the `double` 7.5. Storing it in an `int` chops off the fraction and does not round up to 8. The 2.5 is not chopped before the multiplying.
    tags: [data-types]

  - id: c9
    type: choice
    stem: >-
      What does this code print?
    code: |
      int n = 10, steps = 0;
      do {
        n += 3;
        steps++;
      } while (n < 10);
      cout << n << " " << steps;
    options:
      - '10 0'
      - '16 2'
      - '13 1'
      - '13 0'
    optionFormat: code
    answer: C
    check: output
    explanation: >-
      A `do … while` loop runs its body before it tests anything. After one pass `13 < 10` is false.
      A plain `while` loop would have left 10 and 0.
    tags: [loops]

  - id: c10
    type: choice
    stem: >-
      What does this code print?
    code: |
      int count = 0;
      for (int i = 1; i <= 30; i++)
        if (i % 4 == 0 || i % 6 == 0)
          count++;
      cout << count;
    options:
      - '12'
      - '8'
      - '2'
      - '10'
    optionFormat: code
    answer: D
    check: output
    explanation: >-
      There are 7 multiples of 4 and 5 multiples of 6, but 12 and 24 are in both lists. Each `i` is
      counted only once, so the answer is 10, not 12.
    tags: [branches, loops]

  - id: c11
    type: choice
    stem: >-
      Days are numbered from 1 (Monday) to 7 (Sunday). Today is day `d`. Which expression always
      gives tomorrow's number?
    options:
      - 'd % 7 + 1'
      - 'd + 1 % 7'
      - '(d + 1) % 7'
      - '(d - 1) % 7 + 1'
    optionFormat: code
    answer: A
    explanation: >-
      `d % 7` turns Sunday into 0 and leaves the other days alone, and then 1 is added. `(d + 1) %
      7` goes wrong on Saturday: it gives 0 instead of 7.
    tags: [operators]

  - id: c12
    type: choice
    stem: >-
      The code should print the countdown `12 9 6 3 0`. What goes in the gap?
    code: |
      for (____)
        cout << i << " ";
    options:
      - 'int i = 12; i >= 0; i -= 3'
      - 'int i = 12; i <= 0; i -= 3'
      - 'int i = 0; i <= 12; i += 3'
      - 'int i = 12; i > 0; i -= 3'
    optionFormat: code
    answer: A
    check: fill
    prints: '12 9 6 3 0'
    explanation: >-
      Start at 12, go down by 3, and keep going while `i` is at least 0. With `i > 0` the loop stops
      before it prints the final 0.
    tags: [loops]

  - id: c13
    type: choice
    stem: >-
      What does this code print?
    code: |
      int a = 4;
      int b = a++;
      int c = ++a;
      cout << a << b << c;
    options:
      - '646'
      - '656'
      - '645'
      - '545'
    optionFormat: code
    answer: A
    check: output
    explanation: >-
      `a++` hands over the old value 4 and then makes `a` 5. `++a` makes `a` 6 first and hands over
      6. You get 656 if you treat both as adding first.
    tags: [operators]

  - id: c14
    type: choice
    stem: >-
      The code should print the highest of four winter temperatures. For this input that is `-2`.
      What goes in the gap?
    code: |
      int best, t;
      cin >> t;
      best = ____;
      for (int i = 2; i <= 4; i++) {
        cin >> t;
        if (t > best) best = t;
      }
      cout << best;
    input: "-2 -9 -4 -7\n"
    options:
      - '0'
      - 't'
      - '100'
      - '-100'
    optionFormat: code
    answer: B
    check: fill
    prints: '-2'
    explanation: >-
      The first temperature is the highest so far. Starting at 0 fails because no temperature beats
      it. Starting at -100 forgets the first temperature, which the loop never looks at.
    tags: [loops, branches]

  - id: c15
    type: choice
    stem: >-
      What does this code print?
    code: |
      int a = 1, b = 20;
      while (a < b) {
        a *= 2;
        b -= 3;
      }
      cout << a << " " << b;
    options:
      - '32 5'
      - '16 11'
      - '16 8'
      - '8 11'
    optionFormat: code
    answer: C
    check: output
    explanation: >-
      The pair goes (2, 17), (4, 14), (8, 11), (16, 8). At (8, 11) the condition is still true, so
      the whole body runs once more.
    tags: [loops]

  - id: t1
    type: truefalse
    stem: >-
      This line prints `2.68`.
    code: |
      printf("%.2f", 2.678);
    answer: true
    prints: '2.68'
    explanation: >-
      `%.2f` rounds to two decimal places. It does not just chop off the last digit, so the result
      is not 2.67.
    tags: [formatted-io]

  - id: t2
    type: truefalse
    stem: >-
      This code prints nothing.
    code: |
      int lives = 3;
      if (lives == 0)
        cout << "Game ";
      cout << "over";
    answer: false
    prints: 'over'
    explanation: >-
      Without braces, an `if` controls only the one statement after it. The last line always runs
      and prints over.
    tags: [branches]

  - id: t3
    type: truefalse
    stem: >-
      A C++ source file has to be compiled before the computer can run it as a program.
    answer: true
    explanation: >-
      The CPU understands only machine instructions. A compiler translates the source into them.
      Saving the file is not enough.
    tags: [computer-basics]

  - id: t4
    type: truefalse
    stem: >-
      This line prints `1.5`, the remainder when 7.5 is divided by 2.
    code: |
      cout << 7.5 % 2;
    answer: false
    check: compileError
    explanation: >-
      `%` works only on whole-number types. With a `double` on one side, the line does not even
      compile.
    tags: [operators]

  - id: t5
    type: truefalse
    stem: >-
      This code prints `10`.
    code: |
      int sum = 0;
      for (int i = 1; i <= 4; i++) {
        sum = 0;
        sum += i;
      }
      cout << sum;
    answer: false
    prints: '4'
    explanation: >-
      `sum` is set back to 0 on every pass, so only the last number, 4, is left. To get 10, remove
      `sum = 0;` from inside the loop.
    tags: [loops]

  - id: t6
    type: truefalse
    stem: >-
      For any `int` values `a` and `b`, the conditions `!(a > b)` and `a <= b` give the same result.
    answer: true
    explanation: >-
      If `a` is not greater than `b`, it is either smaller or equal. The opposite of `>` is `<=`,
      not `<`.
    tags: [logic]

  - id: t7
    type: truefalse
    stem: >-
      A loop that starts with `while (true)` can still come to an end if its body uses `break`.
    answer: true
    explanation: >-
      The condition never becomes false, but `break` leaves the loop at once without testing it.
    tags: [loops]

  - id: t8
    type: truefalse
    stem: >-
      This code prints `1`.
    code: |
      bool ready = -4;
      cout << ready;
    answer: true
    prints: '1'
    explanation: >-
      Only 0 turns into `false`. Every other number, even a negative one, turns into `true`, which
      is printed as 1.
    tags: [data-types, logic]

  - id: t9
    type: truefalse
    stem: >-
      Adding lots of comments to a C++ program makes it run more slowly.
    answer: false
    explanation: >-
      The compiler throws comments away. They make the source file longer, but the finished program
      is just the same.
    tags: [comments-errors]

  - id: t10
    type: truefalse
    stem: >-
      Every `switch` statement must have a `default` part.
    answer: false
    explanation: >-
      `default` is optional. If there is none and no `case` matches, the `switch` simply does
      nothing.
    tags: [branches]

  - id: p1
    type: program
    title: The night train
    stem: |-
      A night train leaves at h hours and m minutes on the 24-hour clock. The journey takes t minutes and may last for several days.

      What time does the station clock show when the train arrives? The clock runs from 00:00 to 23:59.
    inputFormat: >-
      One line with three whole numbers: h, m and t.
    outputFormat: >-
      The arrival time as two digits for the hour, a colon and two digits for the minutes.
    constraints: >-
      0 ≤ h ≤ 23; 0 ≤ m ≤ 59; 1 ≤ t ≤ 100000
    samples:
      - input: "19 40 95\n"
        expected: "21:15\n"
      - input: "22 30 455\n"
        expected: "06:05\n"
    tests:
      - input: "0 0 1\n"
        expected: "00:01\n"
      - input: "23 59 1\n"
        expected: "00:00\n"
      - input: "12 0 1440\n"
        expected: "12:00\n"
      - input: "9 5 55\n"
        expected: "10:00\n"
      - input: "23 59 100000\n"
        expected: "10:39\n"
      - input: "0 0 1439\n"
        expected: "23:59\n"
      - input: "6 45 3000\n"
        expected: "08:45\n"
      - input: "10 10 10\n"
        expected: "10:20\n"
      - input: "18 0 360\n"
        expected: "00:00\n"
    referenceCode: |
      #include <cstdio>

      int main() {
        int h, m, t;
        scanf("%d %d %d", &h, &m, &t);
        // Minutes after the last midnight.
        // A day has 1440 minutes.
        int total = (h * 60 + m + t) % 1440;
        int hour = total / 60;
        int minute = total % 60;
        printf("%02d:%02d\n", hour, minute);
        return 0;
      }
    wrongCode: |
      #include <cstdio>

      int main() {
        int h, m, t;
        scanf("%d %d %d", &h, &m, &t);
        int total = h * 60 + m + t;
        int hour = total / 60;
        if (hour >= 24) hour -= 24;
        int minute = total % 60;
        printf("%02d:%02d\n", hour, minute);
        return 0;
      }
    explanation: >-
      Turn the time into minutes, add the journey and take the remainder by 1440 to drop whole days.
      Then `/ 60` gives the hour and `% 60` the minutes. Taking away 24 hours just once fails on
      long journeys.
    tags: [operators, formatted-io]

  - id: p2
    type: program
    title: Skipping records
    stem: |-
      Bo writes down how many times he skips with his rope on each of n days. A day is a **record day** if he skips more times than on every earlier day. The first day is always a record day.

      How many record days are there, and which day is the last of them? Days are numbered from 1.
    inputFormat: >-
      The first line has n. The second line has n whole numbers: the skips on each day.
    outputFormat: >-
      One line with two whole numbers: how many record days there are, and the number of the last
      record day.
    constraints: >-
      1 ≤ n ≤ 1000; each day has 0 to 10000 skips
    samples:
      - input: "6\n20 35 30 35 41 12\n"
        expected: "3 5"
      - input: "3\n9 8 7\n"
        expected: "1 1"
    tests:
      - input: "1\n0\n"
        expected: "1 1"
      - input: "4\n5 5 5 5\n"
        expected: "1 1"
      - input: "5\n0 1 2 3 4\n"
        expected: "5 5"
      - input: "5\n10000 1 2 3 10000\n"
        expected: "1 1"
      - input: "7\n3 1 2 4 4 2 5\n"
        expected: "3 7"
      - input: "3\n0 0 0\n"
        expected: "1 1"
      - generate: "1000\n{ints 1000 0 10000}\n"
        expected: "5 104"
      - generate: "500\n{sorted 500 0 300}\n"
        expected: "244 499"
      - generate: "60\n{ints 60 0 20}\n"
        expected: "2 42"
    referenceCode: |
      #include <iostream>
      using namespace std;

      int main() {
        int n, records = 0, lastDay = 0;
        cin >> n;
        // -1 makes day 1 a record, even at 0.
        int best = -1;
        for (int day = 1; day <= n; day++) {
          int skips;
          cin >> skips;
          if (skips > best) {
            best = skips;
            records++;
            lastDay = day;
          }
        }
        cout << records << " " << lastDay;
        return 0;
      }
    wrongCode: |
      #include <iostream>
      using namespace std;

      int main() {
        int n, records = 0, lastDay = 0;
        cin >> n;
        int best = 0;
        for (int day = 1; day <= n; day++) {
          int skips;
          cin >> skips;
          if (skips > best) {
            best = skips;
            records++;
            lastDay = day;
          }
        }
        cout << records << " " << lastDay;
        return 0;
      }
    explanation: >-
      Keep the best number so far. A day is a record only when it is strictly greater, so a tie does
      not count. Start the best at −1, or a first day with 0 skips would be missed.
    tags: [loops, branches]
