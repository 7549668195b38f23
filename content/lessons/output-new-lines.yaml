unit: output
order: 2
title: Starting a new line
summary: Print poems, lists and pictures.
durationMin: 6
level: 1
tags: [ output ]
requiredUnits: []
animations: []
pages:
  - id: endl
    kind: explain
    title: The Enter key for programs
    body: |
      When you type a shopping list, you press Enter after each thing. A program needs a way to do that too.

      Putting two statements on different lines of your code is not enough. You must send `endl` to `cout`. It is short for "end line", so its last letter is a small L.

      ![Without endl the output is Teapot. With endl, Tea and pot are on separate lines](course-new-line)

      One statement can send several things. Put `<<` before each one.

  - id: list
    kind: example
    title: A picnic list
    body: |
      Each `endl` moves the output down to the start of the next line. Notice that `endl` has no quotes.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        cout << "Apples" << endl;
        cout << "Bread" << endl;
        cout << "Cheese" << endl;
        return 0;
      }
    output: |
      Apples
      Bread
      Cheese

  - id: predict
    kind: exercise
    item:
      type: choice
      stem: What does this print?
      code: |
        cout << "tick";
        cout << "tock" << endl;
        cout << "ding";
      options:
        - |-
          tick
          tock
          ding
        - |-
          tick
          tockding
        - ticktockding
        - |-
          ticktock
          ding
      optionFormat: code
      answer: D
      check: output
      explanation: 'There is one `endl`, and it comes after `tock`. Three lines of code do not have to make three lines of output.'

  - id: escapes
    kind: explain
    title: A shorter way
    body: |
      You can also start a new line from inside the quotes. Write `\n`. It stands for one invisible character, the [newline](term:newline).

      The backslash `\` means "the next character is special". The pair is called an [escape sequence](term:escape-sequence).

      | You write | You get |
      | --- | --- |
      | `\n` | a new line |
      | `\"` | a double quote |
      | `\\` | one backslash |

      Check which way it leans. `/n` is just a slash and a letter.

  - id: tree
    kind: example
    title: A talking tree
    body: |
      Spaces inside quotes are printed too, so you can draw with them. The last line uses `\"` to print real quotes.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        cout << "  *\n";
        cout << " ***\n";
        cout << "*****\n";
        cout << "\"I am a tree!\"\n";
        return 0;
      }
    output: |2
        *
       ***
      *****
      "I am a tree!"

  - id: count-lines
    kind: exercise
    item:
      type: blank
      stem: How many lines of text does this print? Type a number.
      code: |
        cout << "red\ngreen" << endl;
        cout << "blue";
      answer: '3'
      prints: |-
        red
        green
        blue
      explanation: '`\n` ends the line after `red`, and `endl` ends the line after `green`. Then `blue` makes the third line. Two statements can print more than two lines.'

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - Output stays on one line until you end that line.
      - `endl` ends a line. It goes outside the quotes.
      - `\n` ends a line too. It goes inside the quotes.
      - `\"` prints a quote, and `\\` prints a backslash.

quiz:
  - id: q1
    type: choice
    stem: What does this print?
    code: |
      cout << "The" << "endl" << "End";
    options:
      - |-
        The
        End
      - The endl End
      - TheendlEnd
      - TheEnd
    optionFormat: code
    answer: C
    check: output
    explanation: 'Inside quotes, `endl` is just four ordinary letters. It only starts a new line when it has no quotes.'

  - id: q2
    type: choice
    stem: 'Which fills the gap to print `up` and `down` on separate lines?'
    code: |
      cout << "up____down";
    options:
      - '/n'
      - '\n'
      - endl
      - '\\n'
    optionFormat: code
    answer: B
    check: fill
    prints: |-
      up
      down
    explanation: 'Inside quotes, a new line is `\n`. The slash in `/n` leans the wrong way, so it is printed as ordinary text.'

  - id: q3
    type: truefalse
    stem: 'This leaves an empty line between `Dear Sam` and `Thanks`.'
    code: |
      cout << "Dear Sam" << endl << endl;
      cout << "Thanks";
    answer: true
    prints: |-
      Dear Sam

      Thanks
    explanation: 'The first `endl` ends the greeting. The second ends a line with nothing on it. Every `endl` counts, even two in a row.'

  - id: q4
    type: choice
    stem: What does this print?
    code: |
      cout << "Say \"cheese\"";
    options:
      - 'Say "cheese"'
      - 'Say \"cheese\"'
      - Say cheese
      - 'Say \cheese\'
    optionFormat: code
    answer: A
    check: output
    explanation: 'Each `\"` prints one double quote. The backslash is only a signal, so it is not printed.'

  - id: q5
    type: blank
    stem: 'Type the word that puts `Go` on a new line.'
    code: |
      cout << "Steady" << ____ << "Go";
    answer: endl
    check: fill
    prints: |-
      Steady
      Go
    explanation: '`endl` means "end line". It finishes with the letter L, not the number 1.'
