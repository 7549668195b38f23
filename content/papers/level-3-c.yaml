level: 3
title: Sample paper C
kind: sample
premium: true
items:
  - id: c1
    type: choice
    stem: >-
      Which of these numbers is the largest?
    options:
      - '110111 in base 2'
      - '56 in base 10'
      - '71 in base 8'
      - '3A in base 16'
    answer: D
    explanation: >-
      In decimal, 3A is 58, octal 71 is 57 and binary 110111 is 55. Having more digits does not make
      a number larger when the bases differ.
    tags: [number-bases]

  - id: c2
    type: choice
    stem: >-
      The input is 38. What does this flowchart print, with nothing between the numbers? `n` is an
      `int`.
    images:
      - id: paper-3c-remainders
        description: >-
          Read n. While n is greater than 0, print n % 5 and then divide n by 5.
    options:
      - '710'
      - '321'
      - '123'
      - '32'
    answer: B
    explanation: >-
      `n` goes 38, 7, 1, and the remainders are 3, 2, 1. In base 5 the number is 123, but the chart
      prints the last digit first.
    tags: [flowcharts, number-bases]

  - id: c3
    type: choice
    stem: >-
      What is 00000101 + 11111000 in 8-bit two's complement, as a decimal number?
    options:
      - '-2'
      - '253'
      - '-3'
      - '-115'
    optionFormat: code
    answer: C
    explanation: >-
      The numbers are 5 and −8. Adding the bits gives 11111101, which is −3. It would be 253 only if
      the byte were unsigned.
    tags: [signed-binary]

  - id: c4
    type: choice
    stem: >-
      A number is 10010110 in 8-bit **sign-magnitude**. What is the same number in two's complement?
    options:
      - '11101001'
      - '11101010'
      - '10010111'
      - '01101010'
    optionFormat: code
    answer: B
    explanation: >-
      The number is −22. Keep the sign bit, flip the other seven to get 11101001, and add 1.
      Stopping before the last step gives ones' complement.
    tags: [signed-binary]

  - id: c5
    type: choice
    stem: >-
      `r` and `g` are each from 0 to 255, and `c = (r << 8) | g`. Which expression gets `g` back?
    options:
      - 'c & 0xFF'
      - 'c & 8'
      - 'c | 0xFF'
      - 'c >> 8'
    optionFormat: code
    answer: A
    explanation: >-
      `g` is in the lowest 8 bits, and `& 0xFF` keeps just those. `c >> 8` throws them away and
      gives `r`.
    tags: [bitwise]

  - id: c6
    type: choice
    stem: >-
      The code should change the array as in the picture, and print `44719`. What goes in the gap?
    code: |
      int a[5] = {4, 7, 1, 9, 6};
      for (____)
        a[i] = a[i - 1];
      for (int i = 0; i < 5; i++)
        cout << a[i];
    images:
      - id: paper-3c-shift
        description: >-
          Before, the array is 4, 7, 1, 9, 6. After, it is 4, 4, 7, 1, 9.
    options:
      - 'int i = 3; i > 0; i--'
      - 'int i = 1; i < 5; i++'
      - 'int i = 4; i > 1; i--'
      - 'int i = 4; i > 0; i--'
    optionFormat: code
    answer: D
    check: fill
    prints: '44719'
    explanation: >-
      Work from the right, so that each value is copied before it is overwritten. Working from the
      left copies the first 4 all the way along, giving 44444.
    tags: [arrays]

  - id: c7
    type: choice
    stem: >-
      What does this code print?
    code: |
      string s = "planet";
      s.erase(1, 2);
      s.insert(1, "ia");
      s.replace(4, 2, "o");
      cout << s << " " << s.length();
    options:
      - 'piano 5'
      - 'piano 6'
      - 'piaao 5'
      - 'pianot 6'
    optionFormat: code
    answer: A
    check: output
    explanation: >-
      Erasing 2 characters from index 1 leaves pnet. Inserting gives pianet. `replace(4, 2, "o")`
      swaps both e and t for one o, so no t is left. `length` counts only the 5 letters.
    tags: [strings]

  - id: c8
    type: choice
    stem: >-
      What does this code print?
    code: |
      int a[7] = {6, 3, 9, 6, 5, 3, 9};
      int x = 0;
      for (int i = 0; i < 7; i++)
        x ^= a[i];
      cout << x;
    options:
      - '41'
      - '5'
      - '0'
      - '15'
    optionFormat: code
    answer: B
    check: output
    explanation: >-
      The order of `^` does not matter, and a number cancels itself. The two 6s, 3s and 9s vanish,
      leaving 5. Using `|` instead would give 15.
    tags: [bitwise, arrays]

  - id: c9
    type: choice
    stem: >-
      What is the smallest number of bits that can give each of 100 pupils a different pattern?
    options:
      - '8'
      - '6'
      - '7'
      - '10'
    answer: C
    explanation: >-
      6 bits make only 64 patterns, while 7 bits make 128. A whole byte would work, but it is not
      the smallest.
    tags: [number-bases]

  - id: c10
    type: choice
    stem: |-
      `A` is a list of n numbers, from A[1] to A[n]. When does this pseudocode output YES?

      ```text
      ok ← YES
      FOR i ← 2 TO n
        IF A[i] < A[i − 1] THEN ok ← NO
      OUTPUT ok
      ```
    options:
      - 'Exactly when the list never goes down'
      - 'Exactly when the last number is the largest'
      - 'Exactly when the list goes up at every step'
      - 'Exactly when the list never goes up'
    answer: A
    explanation: >-
      One step down makes the answer NO for good. Equal neighbours do not, so 2, 2, 5 gives YES even
      though it does not go up at every step.
    tags: [pseudocode, arrays]

  - id: c11
    type: choice
    stem: >-
      `a` and `b` are `char` arrays that hold text. Which condition is true exactly when the two
      texts are the same?
    options:
      - 'strlen(a) == strlen(b)'
      - 'strcmp(a, b) == 1'
      - 'a == b'
      - 'strcmp(a, b) == 0'
    optionFormat: code
    answer: D
    explanation: >-
      `strcmp` gives 0 when there is no difference. `a == b` works for `string` values, but for
      arrays it compares where they are in memory, not their letters.
    tags: [strings]

  - id: c12
    type: choice
    stem: >-
      What does this code print?
    code: |
      int w[3] = {2, 3, 5}, count = 0;
      for (int m = 0; m < 8; m++) {
        int sum = 0;
        for (int i = 0; i < 3; i++)
          if (m >> i & 1) sum += w[i];
        if (sum >= 5) count++;
      }
      cout << count;
    options:
      - '3'
      - '8'
      - '5'
      - '4'
    optionFormat: code
    answer: C
    check: output
    explanation: >-
      The bits of `m` choose which weights to add, so the sums are 0, 2, 3, 5, 5, 7, 8 and 10. Five
      are at least 5. The sum 5 is made in two ways, and both count.
    tags: [enumeration, bitwise]

  - id: c13
    type: choice
    stem: >-
      What does this code print?
    code: |
      string moves = "RRLLLRLRR";
      int x = 0, bumps = 0;
      for (int i = 0; i < 9; i++) {
        if (moves[i] == 'R') x++;
        else if (x > 0) x--;
        else bumps++;
      }
      cout << x << " " << bumps;
    options:
      - '2 1'
      - '1 1'
      - '2 2'
      - '1 0'
    optionFormat: code
    answer: A
    check: output
    explanation: >-
      `x` goes 1, 2, 1, 0, 0, 1, 0, 1, 2. The third L finds `x` at 0 and counts a bump instead of
      moving. Simply taking the Ls from the Rs gives 1, which misses that.
    tags: [simulation, strings]

  - id: c14
    type: choice
    stem: >-
      An `int` takes 4 bytes. After `int marks[12];` what is `sizeof(marks) / sizeof(marks[0])`?
    options:
      - '48'
      - '12'
      - '11'
      - '3'
    answer: B
    explanation: >-
      The whole array takes 48 bytes and one element takes 4, so dividing gives the number of
      elements. 48 is the size in bytes, before dividing.
    tags: [arrays]

  - id: c15
    type: choice
    stem: >-
      A shed holds 12 bicycles and tricycles in all, with 29 wheels. The code should print the
      number of each: `7 5`. What goes in the gap?
    code: |
      for (int b = 0; b <= 12; b++) {
        int t = 12 - b;
        if (____)
          cout << b << " " << t << endl;
      }
    options:
      - '2 * b + 3 * t <= 29'
      - 'b + t == 12'
      - '3 * b + 2 * t == 29'
      - '2 * b + 3 * t == 29'
    optionFormat: code
    answer: D
    check: fill
    prints: '7 5'
    explanation: >-
      A bicycle has 2 wheels and a tricycle has 3, and the total must be exactly 29. `b + t == 12`
      is true on every pass, because `t` was chosen to make it so.
    tags: [enumeration]

  - id: t1
    type: truefalse
    stem: >-
      This code prints `20`.
    code: |
      int n = 23;
      cout << (n >> 2 << 2);
    answer: true
    prints: '20'
    explanation: >-
      23 is 10111. Shifting right drops the last two bits, and shifting back fills them with zeros:
      10100. The shifts do not undo each other.
    tags: [bitwise]

  - id: t2
    type: truefalse
    stem: >-
      When `s.find("x")` does not find anything, it gives 0.
    answer: false
    explanation: >-
      0 means that the text was found at the very start. When it is not found, the result is the
      special value `string::npos`.
    tags: [strings]

  - id: t3
    type: truefalse
    stem: >-
      An `int` array declared outside every function starts with all its elements equal to 0.
    answer: true
    explanation: >-
      Global arrays are filled with zeros before `main` starts. An ordinary array inside `main` is
      not, unless you give it a list such as `= {}`.
    tags: [arrays]

  - id: t4
    type: truefalse
    stem: >-
      For every positive `int` `n`, `n | 1` is equal to `n + 1`.
    answer: false
    explanation: >-
      `| 1` sets the last bit. That adds 1 to an even number, but an odd number already has that
      bit, so `5 | 1` is still 5.
    tags: [bitwise]

  - id: t5
    type: truefalse
    stem: >-
      The same algorithm can be described in ordinary language, as a flowchart or in pseudocode.
    answer: true
    explanation: >-
      An algorithm is the list of steps itself. These are three ways to write the steps down, and
      none of them changes what the steps do.
    tags: [pseudocode, flowcharts]

  - id: t6
    type: truefalse
    stem: >-
      In two's complement, every bit of −1 is 1.
    answer: true
    explanation: >-
      Adding 1 to a row of ones carries all the way along and leaves zero, so that row is −1. The
      pattern 10000001 is −1 only in sign-magnitude.
    tags: [signed-binary]

  - id: t7
    type: truefalse
    stem: >-
      This code prints `3`.
    code: |
      string s = "a b\n";
      cout << s.size();
    answer: false
    prints: '4'
    explanation: >-
      The string holds a, a space, b and one newline character. Invisible characters count too, so
      it prints 4.
    tags: [strings]

  - id: t8
    type: truefalse
    stem: >-
      The decimal number 0.1 can be written exactly in binary with a few digits after the point.
    answer: false
    explanation: >-
      In binary it is 0.000110011… and repeats for ever. Being short in decimal does not help,
      because a tenth cannot be made from a fixed number of halves, quarters and so on.
    tags: [number-bases]

  - id: t9
    type: truefalse
    stem: >-
      This line prints `1f 37`.
    code: |
      printf("%x %o", 31, 31);
    answer: true
    prints: '1f 37'
    explanation: >-
      `%x` prints in base 16, where 31 is 16 + 15. `%o` prints in base 8, where it is 3 × 8 + 7.
      Neither adds `0x` or `0` in front.
    tags: [number-bases, formatted-io]

  - id: t10
    type: truefalse
    stem: >-
      If a program uses an index outside an array, C++ always stops it with an error message.
    answer: false
    explanation: >-
      C++ does not check array indexes. The program might crash, or it might carry on with wrong
      values, so you must keep the index in range yourself.
    tags: [arrays]

  - id: p1
    type: program
    title: Letter tiles
    stem: |-
      Zara has a bag of letter tiles. She wants to spell the same word as many times as she can. Each tile can be used only once. Capital and small letters count as the same letter.

      How many complete copies of the word can she make?
    inputFormat: >-
      The first line has the tiles. The second line has the word. Both have only English letters.
    outputFormat: >-
      One whole number: how many copies she can make.
    constraints: >-
      There are 1 to 2000 tiles. The word has 1 to 20 letters.
    samples:
      - input: "BananaBandana\nnab\n"
        expected: "2\n"
      - input: "tOoTtoo\nToot\n"
        expected: "1\n"
    tests:
      - input: "a\nA\n"
        expected: "1\n"
      - input: "a\nb\n"
        expected: "0\n"
      - input: "abc\nabcd\n"
        expected: "0\n"
      - input: "zzzzZZZ\nzz\n"
        expected: "3\n"
      - input: "LEVELlevelLEVE\nlevel\n"
        expected: "2\n"
      - input: "mississippi\nMiss\n"
        expected: "1\n"
      - generate: "{word 2000 abcdeABCDE}\nDecade\n"
        expected: "197\n"
      - generate: "{word 2000 zZ}\nzzzzzzzzzzZZZZZZZZZZ\n"
        expected: "100\n"
      - generate: "{word 500 noplgiNOPLGI}\nLoopling\n"
        expected: "40\n"
    referenceCode: |
      #include <cctype>
      #include <iostream>
      #include <string>
      using namespace std;

      int have[26], need[26];

      int main() {
        string tiles, word;
        cin >> tiles >> word;
        for (char c : tiles)
          have[tolower(c) - 'a']++;
        for (char c : word)
          need[tolower(c) - 'a']++;
        // The scarcest letter sets the limit.
        int best = tiles.size();
        for (int i = 0; i < 26; i++) {
          if (need[i] == 0) continue;
          int copies = have[i] / need[i];
          if (copies < best) best = copies;
        }
        cout << best << endl;
        return 0;
      }
    wrongCode: |
      #include <cctype>
      #include <iostream>
      #include <string>
      using namespace std;

      int have[26], need[26];

      int main() {
        string tiles, word;
        cin >> tiles >> word;
        for (char c : tiles)
          have[tolower(c) - 'a']++;
        for (char c : word)
          need[tolower(c) - 'a']++;
        int best = tiles.size();
        for (int i = 0; i < 26; i++) {
          if (need[i] == 0) continue;
          int copies = have[i];
          if (copies < best) best = copies;
        }
        cout << best << endl;
        return 0;
      }
    explanation: >-
      Count each letter in the bag and in the word, after changing capitals to small letters. Each
      letter of the word allows have ÷ need copies, and the smallest of these is the answer. The
      division matters when the word repeats a letter.
    tags: [strings, arrays]

  - id: p2
    type: program
    title: A box of books
    stem: |-
      A shelf holds n books in a row, and you know how thick each one is. Theo wants to lift out one block of neighbouring books, with at least one book in it. The block must fill his box exactly, so its thicknesses must add up to w.

      How many different blocks could he choose, and how many books are in the longest of them?
    inputFormat: >-
      The first line has n and w. The second line has the n thicknesses, from left to right.
    outputFormat: >-
      One line with the number of blocks and the most books in one of them. If no block fits
      exactly, print `0 0`.
    constraints: >-
      1 ≤ n ≤ 300; 1 ≤ w ≤ 30000; each thickness is from 1 to 100
    samples:
      - input: "6 5\n2 3 1 1 5 4\n"
        expected: "3 3"
      - input: "3 4\n3 2 3\n"
        expected: "0 0"
    tests:
      - input: "1 7\n7\n"
        expected: "1 1"
      - input: "1 7\n8\n"
        expected: "0 0"
      - input: "5 15\n1 2 3 4 5\n"
        expected: "1 5"
      - input: "6 3\n1 1 1 1 1 1\n"
        expected: "4 3"
      - input: "4 9\n9 9 9 9\n"
        expected: "4 1"
      - input: "5 6\n6 5 1 2 3\n"
        expected: "3 3"
      - generate: "300 40\n{ints 300 1 5}\n"
        expected: "106 17"
      - generate: "300 5000\n{ints 300 1 100}\n"
        expected: "5 107"
      - generate: "300 30000\n{ints 300 100 100}\n"
        expected: "1 300"
    referenceCode: |
      #include <iostream>
      using namespace std;

      int a[300];

      int main() {
        int n, w, count = 0, longest = 0;
        cin >> n >> w;
        for (int i = 0; i < n; i++)
          cin >> a[i];
        for (int i = 0; i < n; i++) {
          // sum covers books i to j.
          int sum = 0;
          for (int j = i; j < n; j++) {
            sum += a[j];
            if (sum != w) continue;
            count++;
            if (j - i + 1 > longest)
              longest = j - i + 1;
          }
        }
        cout << count << " " << longest;
        return 0;
      }
    wrongCode: |
      #include <iostream>
      using namespace std;

      int a[300];

      int main() {
        int n, w, count = 0, longest = 0;
        cin >> n >> w;
        for (int i = 0; i < n; i++)
          cin >> a[i];
        for (int i = 0; i < n; i++) {
          int sum = a[i];
          for (int j = i + 1; j < n; j++) {
            sum += a[j];
            if (sum != w) continue;
            count++;
            if (j - i + 1 > longest)
              longest = j - i + 1;
          }
        }
        cout << count << " " << longest;
        return 0;
      }
    explanation: >-
      Try every first book, then move the last book to the right while keeping a running total.
      Count each total that equals w and remember the greatest length. Test the first book by itself
      too, since one book is a block.
    tags: [arrays, enumeration]
