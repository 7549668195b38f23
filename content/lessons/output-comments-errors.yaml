unit: output
order: 4
title: Comments and mistakes
summary: Leave notes, and fix code that will not run.
durationMin: 7
level: 1
tags: [ comments-errors ]
requiredUnits: []
animations: []
pages:
  - id: comments
    kind: explain
    title: Notes for people
    body: |
      A cook might scribble "Gran's favourite" beside a recipe. The note helps the reader, but it does not change the cake.

      A note in a program is a [comment](term:comment). The computer skips it.

      - `//` starts a comment that lasts to the end of the line.
      - `/*` starts a comment that lasts until `*/`. It can cover many lines.

      Inside quotes, these marks are just ordinary text.

  - id: notes
    kind: example
    title: Explain your numbers
    body: |
      What do 7 and 24 mean? The comments tell you. None of their words appear in the output.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        /* How many hours are there
           in one week? */
        cout << 7 * 24; // days times hours
        return 0;
      }
    output: "168"

  - id: predict
    kind: exercise
    item:
      type: choice
      stem: What does this print?
      code: |
        cout << "A";
        // cout << "B";
        cout << "C"; // cout << "D";
      options:
        - ABCD
        - A
        - ACD
        - AC
      optionFormat: code
      answer: D
      check: output
      explanation: 'Each `//` hides the rest of its own line, so B and D are skipped. C is printed because it comes before the `//`.'

  - id: errors
    kind: explain
    title: Everybody makes mistakes
    body: |
      Before your program runs, a [compiler](term:compiler) translates it for the computer. If your code breaks a rule of C++, you get a [compile error](term:compile-error) and nothing runs.

      ![The compiler either lets your code run or gives an error message](course-compiler)

      Do not worry. Read the **first** message and go to the line it names. Check that line and the one above:

      - Is a `;` missing?
      - Does every quote and brace have a partner?
      - Is a word misspelt? Capitals matter.
      - Are the symbols English ones? C++ needs `;`, not the Chinese `；`.

  - id: bug
    kind: example
    title: It runs, but it is wrong
    body: |
      Four tables have five chairs each. That makes 20 chairs, but the first line says 9.

      The compiler checks the rules of C++. It cannot know that we meant to multiply. A mistake like this is a [bug](term:bug). You find bugs by checking the output yourself.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        // Bug: this adds.
        cout << 4 + 5 << endl;
        // Fixed: this multiplies.
        cout << 4 * 5 << endl;
        return 0;
      }
    output: |
      9
      20

  - id: find-error
    kind: exercise
    item:
      type: choice
      stem: Why will this code not compile?
      code: |
        cout << "Knock knock" << endl
        cout << "Who is there?";
      options:
        - '`endl` needs quotes'
        - Text cannot hold a question mark
        - 'The last line needs an `endl`'
        - A semicolon is missing
      answer: D
      check: compileError
      explanation: 'The first statement needs `;` after `endl`. Starting a new line of code does not end a statement. The last line is fine without `endl`.'

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - `//` and `/* */` make comments, which never run.
      - A compile error stops the whole program from starting.
      - Fix the first error first. Check the line above it too.
      - A program that runs can still have a bug, so check its output.

quiz:
  - id: q1
    type: blank
    stem: What does this print?
    code: |
      cout << 8 /* + 5 */ + 1;
    answer: '9'
    check: output
    explanation: 'The `+ 5` is inside a comment, which leaves 8 + 1. The comment stops at `*/`, so the `+ 1` still counts.'

  - id: q2
    type: truefalse
    stem: 'This prints `One`, and then stops at the mistake.'
    code: |
      cout << "One";
      Cout << "Two";
    answer: false
    check: compileError
    explanation: '`Cout` with a capital is a compile error. The compiler checks the whole program first, so not even `One` is printed.'

  - id: q3
    type: choice
    stem: What does this print?
    code: |
      cout << "left//right";
    options:
      - left
      - 'left//right'
      - leftright
      - |-
        left
        right
    optionFormat: code
    answer: B
    check: output
    explanation: These slashes are inside quotes, so they are ordinary text. They would only start a comment outside the quotes.

  - id: q4
    type: choice
    stem: What is the compiler's job?
    options:
      - To translate code for the computer
      - To check that your answers are right
      - To fix your spelling
      - To print your comments
    answer: A
    explanation: The compiler translates your code, and reports any broken rules. It cannot tell whether the answer is the one you wanted.

  - id: q5
    type: truefalse
    stem: A program with no compile errors can still print a wrong answer.
    answer: true
    explanation: 'Writing `+` when you meant `*` breaks no rule, so it compiles. Only checking the output shows the bug.'
