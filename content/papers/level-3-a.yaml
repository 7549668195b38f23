level: 3
title: Sample paper A
kind: sample
premium: false
items:
  - id: c1
    type: choice
    stem: >-
      What is the binary number 101101 in decimal?
    options:
      - '53'
      - '45'
      - '90'
      - '43'
    answer: B
    explanation: >-
      From the right, the places are worth 1, 2, 4, 8, 16 and 32. The ones are at 32, 8, 4 and 1,
      which make 45. Starting the places at 2 instead of 1 gives 90.
    tags: [number-bases]

  - id: c2
    type: choice
    stem: >-
      The picture shows a signed 8-bit number in two's complement. What is its value?
    images:
      - id: paper-3a-byte
        description: >-
          Eight bits, 1 1 1 0 1 1 0 0. The leftmost bit is marked as the sign.
    options:
      - '−19'
      - '236'
      - '−108'
      - '−20'
    answer: D
    explanation: >-
      The sign bit is 1, so it is negative. Flip every bit to get 00010011 and add 1 to get
      00010100, which is 20. Reading the other seven bits directly gives −108, but that is
      sign-magnitude.
    tags: [signed-binary]

  - id: c3
    type: choice
    stem: >-
      What is the decimal number 174 in hexadecimal?
    options:
      - '1014'
      - 'EA'
      - 'AE'
      - 'BF'
    optionFormat: code
    answer: C
    explanation: >-
      174 is 10 × 16 + 14. The digit for 10 is A and the digit for 14 is E. Each must be a single
      digit, so 1014 is wrong, and the remainder goes on the right.
    tags: [number-bases]

  - id: c4
    type: choice
    stem: >-
      What are the values of these three expressions?
    code: |
      cout << (12 & 10) << " ";
      cout << (12 | 10) << " ";
      cout << (12 ^ 10);
    options:
      - '1 1 0'
      - '8 22 2'
      - '8 14 6'
      - '14 8 6'
    optionFormat: code
    answer: C
    check: output
    explanation: >-
      12 is 1100 and 10 is 1010. `&` keeps bits that are in both (1000), `|` bits in either (1110)
      and `^` bits in just one (0110). Only `&&` and `||` give plain true or false.
    tags: [bitwise]

  - id: c5
    type: choice
    stem: >-
      Bits are numbered from 0 on the right. Which statement always turns bit 3 of `x` into 0 and
      leaves the other bits alone?
    options:
      - 'x ^= (1 << 3);'
      - 'x &= ~(1 << 3);'
      - 'x |= ~(1 << 3);'
      - 'x &= (1 << 3);'
    optionFormat: code
    answer: B
    explanation: >-
      `~(1 << 3)` has ones everywhere except bit 3, so `&` clears just that bit. `^` flips the bit,
      which would turn it on if it was already 0.
    tags: [bitwise]

  - id: c6
    type: choice
    stem: >-
      The array `a` is shown in the picture. What does the code print?
    code: |
      int a[7] = {3, 5, 0, 6, 2, 4, 1};
      int p = 0;
      for (int i = 0; i < 4; i++)
        p = a[p];
      cout << p;
    images:
      - id: paper-3a-jumps
        description: >-
          Array a holds 3, 5, 0, 6, 2, 4, 1 at indexes 0 to 6.
    options:
      - '5'
      - '1'
      - '4'
      - '6'
    optionFormat: code
    answer: A
    check: output
    explanation: >-
      Each value is used as the next index, so `p` goes 0 → 3 → 6 → 1 → 5. The loop does not walk
      along the array; that would end at `a[3]`, which is 6.
    tags: [arrays]

  - id: c7
    type: choice
    stem: >-
      What does this code print?
    code: |
      string s = "rainbow";
      cout << s.substr(2, 3) << " ";
      cout << s.find("bo");
    options:
      - 'i 4'
      - 'ain 5'
      - 'inb 1'
      - 'inb 4'
    optionFormat: code
    answer: D
    check: output
    explanation: >-
      `substr(2, 3)` starts at index 2 and takes 3 characters. The 3 is a length, not an end
      position. `find` gives the index where "bo" starts, counting from 0.
    tags: [strings]

  - id: c8
    type: choice
    stem: >-
      `char word[] = "otter";` makes an array. How many elements does it have?
    options:
      - '6'
      - '5'
      - '7'
      - '4'
    answer: A
    explanation: >-
      After the five letters comes the character `'\0'`, which marks the end of the text. `strlen`
      would say 5, because it does not count that marker. The quotes are not stored.
    tags: [strings]

  - id: c9
    type: choice
    stem: |-
      In this pseudocode, ← means "becomes". What does it work out, for whole numbers a ≥ 0 and b > 0?

      ```text
      c ← 0
      WHILE a ≥ b
        a ← a − b
        c ← c + 1
      OUTPUT c
      ```
    options:
      - 'The difference between a and b'
      - 'a divided by b, rounded up'
      - 'The remainder of a divided by b'
      - 'a divided by b, rounded down'
    answer: D
    explanation: >-
      `c` counts how many whole times b can be taken out of a. The remainder is what is left in `a`,
      but that is not what is output.
    tags: [pseudocode]

  - id: c10
    type: choice
    stem: >-
      A bike lock has three wheels, each with the digits 0 to 9. Sam remembers that the first digit
      is odd and that the last two digits are different from each other. An enumeration lists every code that fits both clues. How many does it list?
    options:
      - '360'
      - '450'
      - '405'
      - '500'
    answer: B
    explanation: >-
      There are 5 choices for the first wheel, 10 for the second and 9 for the third: 450. The
      answer 500 forgets that the last two digits differ.
    tags: [enumeration]

  - id: c11
    type: choice
    stem: >-
      The code should reverse the array and print `654321`. What goes in the gap?
    code: |
      int a[6] = {1, 2, 3, 4, 5, 6};
      for (int i = 0; ____; i++)
        swap(a[i], a[5 - i]);
      for (int i = 0; i < 6; i++)
        cout << a[i];
    options:
      - 'i <= 3'
      - 'i < 3'
      - 'i < 2'
      - 'i < 6'
    optionFormat: code
    answer: B
    check: fill
    prints: '654321'
    explanation: >-
      Each swap fixes two elements, so three swaps are enough. Going all the way to 6 swaps every
      pair twice and puts the array back as it was.
    tags: [arrays]

  - id: c12
    type: choice
    stem: >-
      A whole number that starts with `0` is octal, and one that starts with `0x` is hexadecimal.
      What is the value of this expression?
    code: |
      cout << 017 + 0x17 + 17;
    options:
      - '51'
      - '49'
      - '57'
      - '55'
    optionFormat: code
    answer: D
    check: output
    explanation: >-
      `017` is 8 + 7 = 15 and `0x17` is 16 + 7 = 23. With 17 that makes 55. Ignoring the zero in
      front of the first number gives 57.
    tags: [number-bases]

  - id: c13
    type: choice
    stem: >-
      What does this code print?
    code: |
      bool on[9] = {};
      for (int k = 2; k <= 4; k++)
        for (int i = k; i <= 8; i += k)
          on[i] = !on[i];
      for (int i = 1; i <= 8; i++)
        if (on[i]) cout << i;
    options:
      - '157'
      - '23468'
      - '23'
      - '468'
    optionFormat: code
    answer: C
    check: output
    explanation: >-
      The multiples of 2, then 3, then 4 are flipped. Elements 4, 6 and 8 are flipped twice and end
      up off again, so only 2 and 3 are on.
    tags: [simulation, arrays]

  - id: c14
    type: choice
    stem: >-
      Which values can a signed 8-bit number hold in two's complement?
    options:
      - '−255 to 255'
      - '−127 to 127'
      - '−128 to 127'
      - '−127 to 128'
    answer: C
    explanation: >-
      The 256 patterns are split into 128 negative numbers and the 128 numbers from 0 to 127. The
      range −127 to 127 belongs to sign-magnitude, which has two zeros.
    tags: [signed-binary]

  - id: c15
    type: choice
    stem: >-
      The code should count the words in a line that starts with a space and may have extra spaces.
      Here it should print `3`. What goes in the gap?
    code: |
      string s = " we  like   cake";
      int words = 0;
      for (int i = 1; i < s.size(); i++)
        if (s[i] != ' ' && ____)
          words++;
      cout << words;
    options:
      - 's[i - 1] == '' '''
      - 's[i] >= ''a'''
      - 's[i - 1] != '' '''
      - 's[i + 1] == '' '''
    optionFormat: code
    answer: A
    check: fill
    prints: '3'
    explanation: >-
      A word starts where a letter comes just after a space. Looking for a space after the letter
      misses the last word, which has none.
    tags: [strings]

  - id: t1
    type: truefalse
    stem: >-
      This line prints `15`.
    code: |
      cout << (5 << 3);
    answer: false
    prints: '40'
    explanation: >-
      Each shift to the left doubles a number, so three shifts multiply by 8, not by 3. It prints
      40.
    tags: [bitwise]

  - id: t2
    type: truefalse
    stem: >-
      A positive number has the same bits in sign-magnitude, ones' complement and two's complement.
    answer: true
    explanation: >-
      The three systems differ only in how they write negative numbers. Flipping the bits and adding
      1 is never done to a positive number.
    tags: [signed-binary]

  - id: t3
    type: truefalse
    stem: >-
      After `int a[10];` the last element of the array is `a[10]`.
    answer: false
    explanation: >-
      The ten indexes run from 0 to 9, so the last element is `a[9]`. `a[10]` is outside the array
      and must not be used.
    tags: [arrays]

  - id: t4
    type: truefalse
    stem: >-
      The decimal number 0.625 is exactly 0.101 in binary.
    answer: true
    explanation: >-
      The places after the point are worth ½, ¼ and ⅛, and ½ + ⅛ is 0.625. You do not convert 625 as
      if it were a whole number.
    tags: [number-bases]

  - id: t5
    type: truefalse
    stem: >-
      Pseudocode must follow C++ grammar so that a compiler can check it.
    answer: false
    explanation: >-
      Pseudocode is written for people. It needs clear steps, but no compiler reads it and it
      follows no one language's rules.
    tags: [pseudocode]

  - id: t6
    type: truefalse
    stem: >-
      This code prints `1`.
    code: |
      string a = "100", b = "25";
      cout << (a < b);
    answer: true
    prints: '1'
    explanation: >-
      Strings are compared character by character, like words in a dictionary. `'1'` comes before
      `'2'`, so the numbers' sizes do not matter.
    tags: [strings]

  - id: t7
    type: truefalse
    stem: >-
      Enumeration can be used only when a problem has exactly one answer.
    answer: false
    explanation: >-
      Enumeration tests every candidate, so it can find all the answers, count them or show that
      there are none.
    tags: [enumeration]

  - id: t8
    type: truefalse
    stem: >-
      5082 is a valid number in base 8.
    answer: false
    explanation: >-
      Base 8 uses only the digits 0 to 7. The value eight is written 10, so the digit 8 never
      appears.
    tags: [number-bases]

  - id: t9
    type: truefalse
    stem: >-
      For any `int` values `x` and `k`, `(x ^ k) ^ k` equals `x`.
    answer: true
    explanation: >-
      `^ k` flips the bits where `k` has ones. Doing it twice flips them back, so nothing is lost.
    tags: [bitwise]

  - id: t10
    type: truefalse
    stem: >-
      This code prints `0`.
    code: |
      int a[5] = {7, 7};
      cout << a[2] + a[4];
    answer: true
    prints: '0'
    explanation: >-
      When the list in braces is too short, the remaining elements become 0. The 7 is not repeated.
    tags: [arrays]

  - id: p1
    type: program
    title: The broken backspace
    stem: |-
      Pip's keyboard has a broken backspace key. Instead of deleting, it types `<`. Each `<` was meant to remove the last letter still on the screen. If the screen was empty, it was meant to do nothing.

      Work out what Pip meant to type.
    inputFormat: >-
      One line of small letters and `<` characters, with no spaces.
    outputFormat: >-
      The text that Pip meant to type, or `EMPTY` if no letters are left.
    constraints: >-
      The line has 1 to 1000 characters.
    samples:
      - input: "helq<lo\n"
        expected: "hello\n"
      - input: "ab<<<\n"
        expected: "EMPTY\n"
    tests:
      - input: "a\n"
        expected: "a\n"
      - input: "<\n"
        expected: "EMPTY\n"
      - input: "<<<cat\n"
        expected: "cat\n"
      - input: "dog<<<fox\n"
        expected: "fox\n"
      - input: "abc<<d<<e\n"
        expected: "e\n"
      - input: "a<b<c<\n"
        expected: "EMPTY\n"
      - input: "empty\n"
        expected: "empty\n"
      - generate: "{word 1000 abcdefg<}\n"
        expected: "gdacggdebecfbbdafecaggcefafecadfegfefadbcafbgccccegfddeebfcdccgeggcdcbaffeffcdaeffcdecdedefdfedbbebbaagfadabefaaccbecafegefgbbaffbffdcbefefcgfbdeddeceaafdgcgaeaacfgddcegfgdddcecbcgedagbgfeaeaggefaagcbbfaffgcfacegfbddgdcebafddbcdbbaeadababdfefffbfcgdcdfabecfcbegdgedfabaaaffffebgdecdbgeefebbcdcgdebddgggccecaffffgebfgefagdcdbbecbegecfbfegfbdfdfagbfacbecbdagcddddcedecaccbeeaegffdbegdebgaaafaacbggegfgafgeecegacfecfgbbegcbgdffffdbedcegeeecffbdddfgcefcfadgecbcffccadceggbfdfdedcafafgegecdfegdedaeaafceecegcacafedegefabdbffgcfaebebefggdagddggbagcdccdfdggadfaccccfbcdgdfbacbeadgdacafbcfeafgefecbbcbfdbeebfbbadgccecddffddfgfedbbadgfgcgecdagfaabdccddgafgfbbaegggfcggdfggdafbffadafeecfagfgbfbaebfadfgbffffgbfagebdcbbegabbcfecdeggcefegdfcgecdeagcggagdfeagadccbfcggbfa\n"
      - generate: "{word 1000 xy<<}\n"
        expected: "xyyxyyyxxxyyyxyxxxxyxyyxxyxxxxyxxxyyyyy\n"
      - generate: "{word 300 mnop<<<}\n"
        expected: "ommnmpmmmmopmnpppommmppmmnpoonmmoooponpmnonpmmmppmnpppmnpmo\n"
    referenceCode: |
      #include <iostream>
      #include <string>
      using namespace std;

      int main() {
        string keys, text;
        cin >> keys;
        int n = keys.size();
        for (int i = 0; i < n; i++) {
          if (keys[i] != '<') {
            text += keys[i];
          } else if (!text.empty()) {
            // Remove the last letter kept.
            text.erase(text.size() - 1);
          }
        }
        if (text.empty()) text = "EMPTY";
        cout << text << endl;
        return 0;
      }
    wrongCode: |
      #include <iostream>
      #include <string>
      using namespace std;

      int main() {
        string keys, text;
        cin >> keys;
        int n = keys.size();
        keys += ' ';
        for (int i = 0; i < n; i++)
          if (keys[i] != '<')
            if (keys[i + 1] != '<')
              text += keys[i];
        if (text.empty()) text = "EMPTY";
        cout << text << endl;
        return 0;
      }
    explanation: >-
      Build the screen in a second string. A letter is added to the end, and `<` removes the last
      letter if there is one. Just dropping the letter before each `<` fails when several `<` come
      in a row.
    tags: [strings, simulation]

  - id: p2
    type: program
    title: Clicking lamps
    stem: |-
      A scoreboard shows a number in binary with a row of lamps: on for 1 and off for 0. It starts at 0, with every lamp off. It then shows n numbers, one after another.

      Each time a lamp goes on or off, it clicks once. How many clicks are there altogether?
    inputFormat: >-
      The first line has n. The second line has the n numbers in decimal, in the order shown.
    outputFormat: >-
      One whole number: the total number of clicks.
    constraints: >-
      1 ≤ n ≤ 1000; each number is from 0 to 10⁹
    samples:
      - input: "3\n5 6 6\n"
        expected: "4\n"
      - input: "2\n7 8\n"
        expected: "7\n"
    tests:
      - input: "1\n0\n"
        expected: "0\n"
      - input: "1\n1000000000\n"
        expected: "13\n"
      - input: "4\n1 2 4 8\n"
        expected: "7\n"
      - input: "3\n536870911 536870912 0\n"
        expected: "60\n"
      - input: "5\n9 9 9 9 9\n"
        expected: "2\n"
      - input: "4\n255 0 255 0\n"
        expected: "32\n"
      - generate: "200\n{ints 200 0 15}\n"
        expected: "387\n"
      - generate: "1000\n{ints 1000 0 1000000000}\n"
        expected: "15075\n"
      - generate: "500\n{sorted 500 0 70000}\n"
        expected: "2421\n"
    referenceCode: |
      #include <iostream>
      using namespace std;

      int main() {
        int n, shown = 0, clicks = 0;
        cin >> n;
        for (int i = 0; i < n; i++) {
          int value;
          cin >> value;
          // XOR has a 1 for each changed bit.
          int changed = shown ^ value;
          while (changed > 0) {
            clicks += changed & 1;
            changed >>= 1;
          }
          shown = value;
        }
        cout << clicks << endl;
        return 0;
      }
    wrongCode: |
      #include <iostream>
      using namespace std;

      int main() {
        int n, shown = 0, clicks = 0;
        cin >> n;
        for (int i = 0; i < n; i++) {
          int value;
          cin >> value;
          int changed = value & ~shown;
          while (changed > 0) {
            clicks += changed & 1;
            changed >>= 1;
          }
          shown = value;
        }
        cout << clicks << endl;
        return 0;
      }
    explanation: >-
      A lamp clicks when its bit differs between the old number and the new one. `^` marks exactly
      those bits, so count the ones in the result. Lamps that go off click too, not just lamps that
      come on.
    tags: [bitwise, number-bases]
