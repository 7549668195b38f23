unit: arrays
order: 4
title: Inside a string
summary: Look at text one character at a time.
durationMin: 9
level: 3
tags: [strings]
requiredUnits: []
animations: []
pages:
  - id: letters
    kind: explain
    title: A row of characters
    body: |
      In a crossword, each letter has its own square. A string is the same: it works like an array of `char`.

      ![The string PLANET has indexes 0 to 5 and size 6](course-string)

      - `s[0]` is the first character.
      - `s.size()` is the number of characters. `s.length()` means the same.
      - `s[s.size() - 1]` is the last character.

      Spaces and punctuation count as characters too.

  - id: spell
    kind: example
    title: Changing a word
    body: |
      We read single characters, and then change one. A character takes single quotes.
    code: |
      #include <iostream>
      #include <string>
      using namespace std;

      int main() {
        string s = "cart";
        int n = s.size();
        cout << n << " " << s[n - 1] << endl;
        s[0] = 'd';
        cout << s << endl;
        return 0;
      }
    output: |
      4 t
      dart

  - id: predict
    kind: exercise
    item:
      type: blank
      stem: What does this print?
      code: |
        string s = "tiger";
        cout << s[3];
      answer: 'e'
      check: output
      explanation: 'Count from 0: t, i, g, e. The third letter, g, is at index 2.'

  - id: walk
    kind: explain
    title: Walk along the word
    body: |
      A loop from index 0 to the size visits each character. You can then test it, using the order of the ASCII codes.

      | Kind | Test |
      | --- | --- |
      | small | `c >= 'a' && c <= 'z'` |
      | capital | `c >= 'A' && c <= 'Z'` |
      | digit | `c >= '0' && c <= '9'` |

      If you do not need the index, there is a shorter loop. `for (char c : s)` means "for each character `c` in `s`". Here `c` is a copy, so changing it does not change `s`.

  - id: capitals
    kind: example
    title: Turn up the volume
    body: |
      Each small letter moves back 32 codes to its capital. The `if` leaves the digit and the `!` alone.
    code: |
      #include <iostream>
      #include <string>
      using namespace std;

      int main() {
        string s;
        cin >> s;
        int n = s.size();
        for (int i = 0; i < n; i++) {
          if (s[i] >= 'a' && s[i] <= 'z') {
            s[i] -= 32;
          }
        }
        cout << s << endl;
        return 0;
      }
    input: "Level2go!\n"
    output: "LEVEL2GO!\n"

  - id: each
    kind: exercise
    item:
      type: choice
      stem: What does this print?
      code: |
        string s = "banana";
        int count = 0;
        for (char c : s) {
          if (c != 'a') {
            count++;
          }
        }
        cout << count;
      options:
        - '3'
        - '6'
        - '2'
        - '1'
      optionFormat: code
      answer: A
      check: output
      explanation: 'It counts the characters that are not a: the b and both of the n''s. A repeated letter is counted each time.'

  - id: write-it
    kind: exercise
    item:
      type: program
      title: Secret shift
      stem: Write a word in code. Change every letter to the next one in the alphabet. The letter z wraps round to a.
      inputFormat: One word of small English letters.
      outputFormat: The word in code.
      constraints: The word has 1 to 100 letters.
      samples:
        - input: "cat\n"
          expected: "dbu\n"
        - input: "zoo\n"
          expected: "app\n"
      tests:
        - input: "a\n"
          expected: "b\n"
        - input: "z\n"
          expected: "a\n"
        - input: "y\n"
          expected: "z\n"
        - input: "zzz\n"
          expected: "aaa\n"
        - input: "abcdefghijklmnopqrstuvwxyz\n"
          expected: "bcdefghijklmnopqrstuvwxyza\n"
        - input: "puzzle\n"
          expected: "qvaamf\n"
        - input: "secret\n"
          expected: "tfdsfu\n"
        - generate: |
            {word 100 abmxyz}
          expected: "bybanyzbcczbnabayzcbabnczccyzyycybnazyynyzcybcbzzzzyynzzyybaazcccznccynyaaccazaazababncbcybybzbzbcyz\n"
      hints:
        - Visit each index. Adding 1 to a character gives the next one.
        - 'Treat `''z''` separately: set it to `''a''`. Use `else` for all the other letters.'
      referenceCode: |
        #include <iostream>
        #include <string>
        using namespace std;

        int main() {
          string s;
          cin >> s;
          int n = s.size();
          for (int i = 0; i < n; i++) {
            // The code after 'z' is not a letter.
            if (s[i] == 'z') {
              s[i] = 'a';
            } else {
              s[i]++;
            }
          }
          cout << s << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        #include <string>
        using namespace std;

        int main() {
          string s;
          cin >> s;
          int n = s.size();
          for (int i = 0; i < n; i++) {
            if (s[i] == 'z') {
              s[i]++;
            } else {
              s[i]++;
            }
          }
          cout << s << endl;
          return 0;
        }
      explanation: Letters have codes in order, so adding 1 works for a to y. The code after z is a curly brace, so z needs its own rule.

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - `s[i]` is one character, counting from 0.
      - `s.size()` counts the characters.
      - You can change a character with `s[i] = 'x';`.
      - `for (char c : s)` visits a copy of each character.

quiz:
  - id: q1
    type: blank
    stem: What does this print?
    code: |
      string s = "Hi, Bo!";
      cout << s.size();
    answer: '7'
    check: output
    explanation: There are four letters, a comma, a space and an exclamation mark. They all count, but the quotes do not.

  - id: q2
    type: choice
    stem: 'The string `s` has `n` characters. Which is its last character?'
    options:
      - 's[n]'
      - 's[-1]'
      - 's[n - 1]'
      - 's[n + 1]'
    optionFormat: code
    answer: C
    explanation: 'The indexes run from 0 to `n - 1`. `s[n]` is one step past the last character.'

  - id: q3
    type: choice
    stem: What does this print?
    code: |
      string s = "garden";
      for (int i = 0; i < 6; i += 2) {
        cout << s[i];
      }
    options:
      - adn
      - gre
      - gar
      - gd
    optionFormat: code
    answer: B
    check: output
    explanation: 'The indexes are 0, 2 and 4. You would get `adn` by starting from index 1.'

  - id: q4
    type: truefalse
    stem: 'This prints `xxx`.'
    code: |
      string s = "abc";
      for (char c : s) {
        c = 'x';
      }
      cout << s;
    answer: false
    prints: abc
    explanation: '`c` is only a copy of each character, so `s` is still `abc`. To change the string, assign to `s[i]`.'

  - id: q5
    type: choice
    stem: What does this print?
    code: |
      string s = "47";
      cout << (s[0] - '0') + (s[1] - '0');
    options:
      - '47'
      - '107'
      - '28'
      - '11'
    optionFormat: code
    answer: D
    check: output
    explanation: 'Taking away `''0''` turns a digit character into its number, so this is 4 + 7. Adding the codes themselves would give 107.'
