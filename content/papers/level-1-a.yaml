level: 1
title: Sample paper A
kind: sample
premium: false
items:
  - id: c1
    type: choice
    stem: >-
      The diagram shows four parts of a computer. The marked part carries out instructions and does
      the sums. What is it?
    images:
      - id: paper-1a-parts
        description: >-
          Input leads to a box with a question mark, which leads to output. The box takes instructions
          from memory and sends results back.
    options:
      - 'The power supply'
      - 'The hard disk'
      - 'The monitor'
      - 'The CPU'
    answer: D
    explanation: >-
      The CPU (central processing unit) fetches instructions from memory and carries them out. A
      hard disk keeps programs and files, but it cannot run them.
    tags: [computer-basics]

  - id: c2
    type: choice
    stem: >-
      Mina needs a variable for the score of the second team. Which name does C++ allow?
    options:
      - '2nd_team'
      - 'team 2'
      - 'team_2'
      - 'team-two'
    optionFormat: code
    answer: C
    explanation: >-
      A name is made of letters, digits and underscores, and it cannot start with a digit. That
      rules out `2nd_team`. In `team-two` the dash is a minus sign, and a space would split a name
      in two.
    tags: [identifiers]

  - id: c3
    type: choice
    stem: >-
      What is the value of the expression that this line prints?
    code: |
      cout << 29 - 17 / 5 * 3 % 4;
    options:
      - '27'
      - '20'
      - '2'
      - '28'
    optionFormat: code
    answer: D
    check: output
    explanation: >-
      `/`, `*` and `%` come before `-` and go from left to right: 17 / 5 is 3, 3 × 3 is 9 and 9 % 4
      is 1. So the value is 29 − 1 = 28. You get 20 if you work out 3 % 4 first.
    tags: [operators]

  - id: c4
    type: choice
    stem: >-
      A program must store the exact number of grains of sand in a sandpit: 6,000,000,001. Which
      type should it use?
    options:
      - 'unsigned char'
      - 'float'
      - 'int'
      - 'long long'
    optionFormat: code
    answer: D
    explanation: >-
      An `int` stops a little above 2,000,000,000, while a `long long` holds whole numbers of up to
      18 digits. A `float` can be that large, but it keeps only about 7 digits, so the final 1 would
      be lost.
    tags: [data-types]

  - id: c5
    type: choice
    stem: |-
      What does this code print?
    code: |
      int jar = 9, bag = 4;
      int spare = jar - bag;
      jar = bag;
      bag = jar + spare * 2;
      cout << jar << " " << bag;
    options:
      - "4 14"
      - "4 19"
      - "4 4"
      - "9 14"
    optionFormat: code
    answer: A
    check: output
    explanation: |-
      `spare` stores 5 and keeps it. Then `jar` becomes 4, so `bag` becomes 4 + 10. Using the old value of `jar` gives 19.
    tags: [variables]

  - id: c6
    type: choice
    stem: >-
      What does this code print?
    code: |
      int h = 7, m = 5;
      printf("%d:%02d", h, m);
    options:
      - '07:05'
      - '7:05'
      - '7:5'
      - '7:5.00'
    optionFormat: code
    answer: B
    check: output
    explanation: >-
      `%02d` prints a whole number at least 2 characters wide, with zeros in front. Plain `%d` adds
      nothing, so the 7 does not become 07.
    tags: [formatted-io]

  - id: c7
    type: choice
    stem: >-
      A ride takes children who are from 110 to 150 cm tall, including both ends. Which condition is
      true for exactly those heights `h`?
    options:
      - '!(h <= 110 || h >= 150)'
      - '110 <= h <= 150'
      - 'h >= 110 && h <= 150'
      - 'h >= 110 || h <= 150'
    optionFormat: code
    answer: C
    explanation: >-
      Both limits must hold, so join them with `&&`. In C++, `110 <= h <= 150` first turns `110 <=
      h` into 0 or 1 and then compares that with 150, so it is always true.
    tags: [logic]

  - id: c8
    type: choice
    stem: >-
      What does this code print?
    code: |
      int coins = 14;
      if (coins > 5)
        cout << "bun ";
      else if (coins > 10)
        cout << "pie ";
      if (coins % 7 == 0)
        cout << "tea";
      else
        cout << "milk";
    options:
      - 'bun milk'
      - 'bun tea'
      - 'pie tea'
      - 'bun pie tea'
    optionFormat: code
    answer: B
    check: output
    explanation: >-
      `coins > 5` is true, so the `else if` is skipped even though 14 is also more than 10. The
      second `if` is a new question, and 14 % 7 is 0, so it prints tea.
    tags: [branches]

  - id: c9
    type: choice
    stem: >-
      What does this code print?
    code: |
      int sum = 0;
      for (int i = 2; i < 14; i += 3)
        sum += i;
      cout << sum;
    options:
      - '11'
      - '26'
      - '40'
      - '24'
    optionFormat: code
    answer: B
    check: output
    explanation: >-
      `i` takes the values 2, 5, 8 and 11, which add up to 26. Adding 14 too would give 40, but `14
      < 14` is false.
    tags: [loops]

  - id: c10
    type: choice
    stem: >-
      What does this code print?
    code: |
      int level = 2, stars = 0;
      switch (level) {
        case 1: stars += 1;
        case 2: stars += 2;
        case 3: stars += 3; break;
        default: stars += 4;
      }
      cout << stars;
    options:
      - '2'
      - '5'
      - '9'
      - '6'
    optionFormat: code
    answer: B
    check: output
    explanation: >-
      The program jumps to `case 2` and carries on until it meets a `break`, so it adds 2 and 3. It
      would stop at 2 only if `case 2` had its own `break`.
    tags: [branches]

  - id: c11
    type: choice
    stem: >-
      `n` is a positive `int` with at least three digits. Which expression gives its tens digit? For
      5274 that is 7.
    options:
      - 'n % 10 / 10'
      - 'n % 100'
      - 'n / 10 % 10'
      - 'n / 100 % 10'
    optionFormat: code
    answer: C
    explanation: >-
      `n / 10` drops the last digit, leaving 527, and `% 10` keeps the new last digit, 7. In the
      other order, `n % 10` is 4 and 4 / 10 is 0.
    tags: [operators]

  - id: c12
    type: choice
    stem: >-
      What does this code print?
    code: |
      int total = 0;
      for (int i = 1; i <= 10; i++) {
        if (i % 3 == 0) continue;
        if (i > 7) break;
        total += i;
      }
      cout << total;
    options:
      - '19'
      - '28'
      - '27'
      - '3'
    optionFormat: code
    answer: A
    check: output
    explanation: >-
      `continue` skips 3 and 6, and `break` ends the loop at 8 before it is added. That leaves 1 + 2
      + 4 + 5 + 7 = 19. The total would be 3 if `continue` ended the whole loop.
    tags: [loops]

  - id: c13
    type: choice
    stem: >-
      This code should multiply the digits of `n` together and print 28. What goes in the gap?
    code: |
      int n = 741, product = 1;
      while (n > 0) {
        product *= n % 10;
        ____;
      }
      cout << product;
    options:
      - 'n /= 10'
      - 'n--'
      - 'n /= 100'
      - 'n -= 10'
    optionFormat: code
    answer: A
    check: fill
    prints: '28'
    explanation: >-
      `n /= 10` removes the digit that was just used, so the loop sees 1, 4 and 7. `n -= 10` only
      makes the number smaller by ten, and its last digit stays 1.
    tags: [loops, operators]

  - id: c14
    type: choice
    stem: |-
      What does this code print for the input shown?
    code: |
      int laps;
      double km;
      scanf("%lf %d", &km, &laps);
      printf("%d %.1f", laps, laps * km);
    input: "1.5 4\n"
    options:
      - "1 4.0"
      - "4 4.0"
      - "4 6"
      - "4 6.0"
    optionFormat: code
    answer: D
    check: output
    explanation: |-
      `%lf` reads 1.5 into `km`, and then `%d` reads 4 into `laps`. Their product is 6, and `%.1f` always shows one decimal place, even when it is 0.
    tags: [formatted-io, input]

  - id: c15
    type: choice
    stem: >-
      A boat holds 6 people. The code should print how many boats are needed for 18 people and then
      for 19, which is `3 4`. What goes in the gap?
    code: |
      for (int n = 18; n <= 19; n++) {
        int boats = ____;
        cout << boats << " ";
      }
    options:
      - '(n + 5) / 6'
      - '(n + 6) / 6'
      - 'n / 6'
      - 'n / 6 + 1'
    optionFormat: code
    answer: A
    check: fill
    prints: '3 4'
    explanation: >-
      Adding 5 before dividing rounds up: 23 / 6 is 3 and 24 / 6 is 4. `n / 6 + 1` sends an extra,
      empty boat when the people fit exactly.
    tags: [branches, operators]

  - id: t1
    type: truefalse
    stem: >-
      This code does not compile.
    code: |
      const int DAYS = 7;
      DAYS = DAYS + 1;
      cout << DAYS;
    answer: true
    check: compileError
    explanation: >-
      `const` makes a constant, whose value cannot change. The compiler refuses the second line, so
      the program never gets to print 8.
    tags: [identifiers]

  - id: t2
    type: truefalse
    stem: >-
      This code prints `6`.
    code: |
      int i;
      for (i = 0; i < 5; i += 2) {
      }
      cout << i;
    answer: true
    prints: '6'
    explanation: >-
      `i` goes 0, 2, 4, 6. The loop ends only once `i < 5` is false, so `i` is 6 afterwards. The
      last value inside the loop was 4.
    tags: [loops]

  - id: t3
    type: truefalse
    stem: >-
      In C++, `total` and `Total` are two ways to write the name of the same variable.
    answer: false
    explanation: >-
      C++ treats capital and small letters as different, so these are two separate names.
    tags: [identifiers]

  - id: t4
    type: truefalse
    stem: >-
      This code prints `123`.
    code: |
      cout << 1; // cout << 2;
      cout << 3;
    answer: false
    prints: '13'
    explanation: >-
      Everything from `//` to the end of its line is a comment, even if it looks like code. The
      output is 13.
    tags: [comments-errors, output]

  - id: t5
    type: truefalse
    stem: >-
      This loop prints exactly four stars.
    code: |
      int n = 20;
      while (n > 1) {
        cout << "*";
        n /= 2;
      }
    answer: true
    prints: '****'
    explanation: >-
      A star is printed when `n` is 20, 10, 5 and 2. Then `n` is 1, and `1 > 1` is false, so there
      is no fifth star.
    tags: [loops]

  - id: t6
    type: truefalse
    stem: >-
      Windows, Linux and Android are all operating systems.
    answer: true
    explanation: >-
      An operating system runs the hardware and starts other programs. All three do that job.
      Android is one too, even though it usually runs on a phone.
    tags: [computer-history]

  - id: t7
    type: truefalse
    stem: >-
      `'7'` and `7` are the same value in C++.
    answer: false
    explanation: >-
      With single quotes it is a character, stored as the code 55. Without quotes it is the number
      seven.
    tags: [data-types]

  - id: t8
    type: truefalse
    stem: >-
      The two expressions in this line have different values.
    code: |
      cout << 9 / 2 << " " << 9 / 2.0;
    answer: true
    prints: '4 4.5'
    explanation: >-
      Dividing two whole numbers drops the fraction, giving 4. When one side has a decimal point the
      fraction is kept, giving 4.5.
    tags: [operators, data-types]

  - id: t9
    type: truefalse
    stem: >-
      The body of a `while` loop always runs at least once.
    answer: false
    explanation: >-
      A `while` loop tests its condition first, so its body may never run. It is the `do … while`
      loop that always runs once.
    tags: [loops]

  - id: t10
    type: truefalse
    stem: >-
      This code prints `small`.
    code: |
      int size = 3;
      if (size = 8)
        cout << "big";
      else
        cout << "small";
    answer: false
    prints: 'big'
    explanation: >-
      One `=` stores 8 in `size`, and any value other than 0 counts as true, so it prints big.
      Comparing needs `==`.
    tags: [branches, operators]

  - id: p1
    type: program
    title: Muffin morning
    stem: |-
      Ola needs at least n muffins for a party. One muffin costs a coins, and a box of 6 costs b coins. She may buy any mix of single muffins and boxes, and she does not mind having some left over.

      What is the least she can pay?
    inputFormat: >-
      One line with three whole numbers: n, a and b.
    outputFormat: >-
      One whole number: the least that Ola can pay.
    constraints: >-
      1 ≤ n ≤ 10000; 1 ≤ a ≤ 100; 1 ≤ b ≤ 1000
    samples:
      - input: "14 3 15\n"
        expected: "36\n"
      - input: "5 4 17\n"
        expected: "17\n"
    tests:
      - input: "1 1 1\n"
        expected: "1\n"
      - input: "6 5 20\n"
        expected: "20\n"
      - input: "11 4 10\n"
        expected: "20\n"
      - input: "13 2 50\n"
        expected: "26\n"
      - input: "10000 100 1000\n"
        expected: "1000000\n"
      - input: "9999 100 1\n"
        expected: "1667\n"
      - input: "7 10 60\n"
        expected: "70\n"
      - input: "1 100 99\n"
        expected: "99\n"
      - input: "604 7 29\n"
        expected: "2928\n"
      - input: "605 7 29\n"
        expected: "2929\n"
    referenceCode: |
      #include <iostream>
      using namespace std;

      int main() {
        int n, a, b;
        cin >> n >> a >> b;
        // Plan 1: single muffins only.
        int best = n * a;
        // Plan 2: full boxes, then singles.
        int mixed = n / 6 * b + n % 6 * a;
        if (mixed < best) best = mixed;
        // Plan 3: boxes only, rounded up.
        int boxes = (n + 5) / 6 * b;
        if (boxes < best) best = boxes;
        cout << best << endl;
        return 0;
      }
    wrongCode: |
      #include <iostream>
      using namespace std;

      int main() {
        int n, a, b;
        cin >> n >> a >> b;
        int best = n * a;
        int mixed = n / 6 * b + n % 6 * a;
        if (mixed < best) best = mixed;
        cout << best << endl;
        return 0;
      }
    explanation: >-
      Only three plans can be best: all singles, full boxes with singles for the rest, or only
      boxes. Work out each price and keep the smallest. The last plan is easy to miss: one more box
      can cost less than a few singles.
    tags: [operators, branches]

  - id: p2
    type: program
    title: The rain barrel
    stem: |-
      Grandad's barrel holds c litres and starts empty. Each day some rain falls into it, and whatever does not fit is spilt. Each evening he takes out 2 litres for his tomatoes, or all the water if there is less than that.

      After n days, how much water is in the barrel, and how much has been spilt?
    inputFormat: >-
      The first line has two whole numbers, n and c. The second line has n whole numbers: the litres
      of rain on each day.
    outputFormat: >-
      One line with two whole numbers: the litres in the barrel after the last evening, and the
      total litres spilt.
    constraints: >-
      1 ≤ n ≤ 1000; 1 ≤ c ≤ 1000; each day has 0 to 100 litres of rain
    samples:
      - input: "4 10\n6 9 0 7\n"
        expected: "8 6\n"
      - input: "3 5\n1 0 4\n"
        expected: "2 0\n"
    tests:
      - input: "1 1\n0\n"
        expected: "0 0\n"
      - input: "1 1\n100\n"
        expected: "0 99\n"
      - input: "3 10\n0 0 9\n"
        expected: "7 0\n"
      - input: "4 8\n8 2 2 2\n"
        expected: "6 0\n"
      - input: "5 3\n2 2 2 2 2\n"
        expected: "0 0\n"
      - input: "6 20\n30 0 0 1 50 0\n"
        expected: "16 53\n"
      - generate: "200 12\n{ints 200 0 5}\n"
        expected: "10 111\n"
      - generate: "1000 1000\n{ints 1000 0 100}\n"
        expected: "998 47295\n"
      - generate: "1000 6\n{ints 1000 0 4}\n"
        expected: "3 214\n"
    referenceCode: |
      #include <iostream>
      using namespace std;

      int main() {
        int n, c, water = 0, spilt = 0;
        cin >> n >> c;
        for (int day = 1; day <= n; day++) {
          int rain;
          cin >> rain;
          water += rain;
          // Water above the capacity spills.
          if (water > c) {
            spilt += water - c;
            water = c;
          }
          // The level never goes below 0.
          water -= 2;
          if (water < 0) water = 0;
        }
        cout << water << " " << spilt << endl;
        return 0;
      }
    wrongCode: |
      #include <iostream>
      using namespace std;

      int main() {
        int n, c, water = 0, spilt = 0;
        cin >> n >> c;
        for (int day = 1; day <= n; day++) {
          int rain;
          cin >> rain;
          water += rain;
          if (water > c) {
            spilt += water - c;
            water = c;
          }
          water -= 2;
        }
        cout << water << " " << spilt << endl;
        return 0;
      }
    explanation: >-
      Follow the days in order with one variable for the water and one for the spills. Add the rain,
      spill anything above c, then take away 2. Remember that a barrel cannot hold less than
      nothing.
    tags: [loops, branches]
