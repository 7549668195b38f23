unit: input
order: 3
title: Reading words
summary: Greet anyone by name.
durationMin: 7
level: 1
tags: [input]
requiredUnits: []
animations: []
pages:
  - id: string
    kind: explain
    title: A box for text
    body: |
      A game asks for your name. An `int` box cannot hold it, because a name is not a number.

      A piece of text is called a [string](term:string). Think of letters threaded on a string, like beads.

      ```cpp
      string name;
      cin >> name;
      ```

      Reading works just as before. Only the kind of box has changed.

      Add `#include <string>` at the top of any program that uses one.

  - id: greet
    kind: example
    title: A personal welcome
    body: |
      The text in quotes is the same every time. The part that comes from `name` depends on the input.
    code: |
      #include <iostream>
      #include <string>
      using namespace std;

      int main() {
        string name;
        cin >> name;
        cout << "Welcome, " << name << "!";
        return 0;
      }
    input: "Mei\n"
    output: "Welcome, Mei!"

  - id: predict
    kind: exercise
    item:
      type: choice
      stem: What does this print?
      code: |
        string sound;
        cin >> sound;
        cout << sound << "-" << sound;
      input: "moo\n"
      options:
        - sound-sound
        - moo - moo
        - 'moo-'
        - moo-moo
      optionFormat: code
      answer: D
      check: output
      explanation: 'The box holds `moo`, and printing does not empty it. So it can be printed twice. No spaces were asked for.'

  - id: one-word
    kind: explain
    title: One word at a time
    body: |
      `cin >>` stops reading when it meets a space or a newline. So it reads **one word**, not a whole line.

      ![Reading ice cream into one string stores ice and leaves cream waiting](course-one-word)

      The next word is not lost. It waits for the next `>>`.

      You can read words and numbers in the same statement. Just name the boxes in the same order as the input.

  - id: pet
    kind: example
    title: A word and a number
    body: |
      `pet` takes the word and `years` takes the number. A number in an `int` box can be used in sums.
    code: |
      #include <iostream>
      #include <string>
      using namespace std;

      int main() {
        string pet;
        int years;
        cin >> pet >> years;
        cout << pet << " is " << years * 12;
        cout << " months old." << endl;
        return 0;
      }
    input: "Biscuit 3\n"
    output: "Biscuit is 36 months old.\n"

  - id: first-word
    kind: exercise
    item:
      type: blank
      stem: What does this print?
      code: |
        string animal;
        cin >> animal;
        cout << animal;
      input: "polar bear\n"
      answer: polar
      check: output
      explanation: 'Reading stops at the space, so the box holds only `polar`. You would need a second box for `bear`.'

  - id: write-it
    kind: exercise
    item:
      type: program
      title: Name badges
      stem: The coding club prints badges with the family name first, then a comma and a space, then the given name. Make a badge.
      inputFormat: 'Two words: the given name, then the family name.'
      outputFormat: The family name, a comma, a space and the given name.
      constraints: Each word has 1 to 20 English letters.
      samples:
        - input: "Lily Chen\n"
          expected: "Chen, Lily"
        - input: "Omar Khan\n"
          expected: "Khan, Omar"
      tests:
        - input: "A B\n"
          expected: "B, A"
        - input: "Bo Li\n"
          expected: "Li, Bo"
        - input: "Lee Lee\n"
          expected: "Lee, Lee"
        - input: "ana silva\n"
          expected: "silva, ana"
        - input: "Christopher Wu\n"
          expected: "Wu, Christopher"
        - input: "Jo McDonald\n"
          expected: "McDonald, Jo"
        - input: "Abcdefghijklmnopqrst Z\n"
          expected: "Z, Abcdefghijklmnopqrst"
        - input: |
            Yu
            Zhang
          expected: "Zhang, Yu"
      hints:
        - Read the given name first, because it comes first in the input. You can print in any order.
        - 'Print `family`, then `", "`, then `given`. There is a space after the comma.'
      starterCode: |
        #include <iostream>
        #include <string>
        using namespace std;

        int main() {
          string given, family;
          // Read the two words.

          // Print the badge.
          return 0;
        }
      referenceCode: |
        #include <iostream>
        #include <string>
        using namespace std;

        int main() {
          string given, family;
          cin >> given >> family;
          // The badge has the family name first.
          cout << family << ", " << given;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        #include <string>
        using namespace std;

        int main() {
          string given, family;
          cin >> given >> family;
          cout << family << "," << given;
          return 0;
        }
      explanation: Two words need two boxes. The comma and the space both go inside quotes, between the names.

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - `string word;` makes a box for text.
      - `cin >> word;` reads one word and stops at whitespace.
      - Words and numbers can be read together, in input order.
      - Print any spaces and punctuation yourself, in quotes.

quiz:
  - id: q1
    type: choice
    stem: 'Which makes a box that can hold the word `dragon`?'
    options:
      - 'string beast;'
      - 'int beast;'
      - 'text beast;'
      - 'word beast;'
    optionFormat: code
    answer: A
    explanation: 'C++ calls text a `string`. An `int` holds only whole numbers, and C++ has no box called `text` or `word`.'

  - id: q2
    type: choice
    stem: What does this print?
    code: |
      string a, b;
      cin >> a >> b;
      cout << b << a;
    input: "cake cup\n"
    options:
      - cup cake
      - cakecup
      - cupcake
      - cake cup
    optionFormat: code
    answer: C
    check: output
    explanation: '`b` holds `cup` and is printed first. The space in the input only separates the words, so neither box holds it.'

  - id: q3
    type: truefalse
    stem: 'With the input `I like frogs`, the statement `cin >> s;` puts all three words in the string `s`.'
    answer: false
    explanation: 'It stops at the first space, so `s` holds only `I`. The other two words are still waiting.'

  - id: q4
    type: blank
    stem: What does this print?
    code: |
      string a, b;
      cin >> a >> b;
      cout << b;
    input: |
      big red
      kite
    answer: red
    check: output
    explanation: '`a` takes `big` and `b` takes the very next word. Each `>>` reads a word, not a line, so `kite` is not reached.'

  - id: q5
    type: choice
    stem: A string can hold digits too. What does this print?
    code: |
      string agent;
      cin >> agent;
      cout << agent;
    input: "007\n"
    options:
      - '7'
      - '007'
      - agent
      - '"007"'
    optionFormat: code
    answer: B
    check: output
    explanation: 'A string keeps every character exactly as it was typed. An `int` box would store the number 7 and lose the zeros.'
