unit: output
order: 1
title: Your first program
summary: Make the computer say hello.
durationMin: 5
level: 1
tags: [ output ]
requiredUnits: []
animations: []
pages:
  - id: idea
    kind: explain
    title: Tell the computer what to do
    body: |
      Imagine a robot that does exactly what you write down. It never guesses and it never gets bored.

      A computer is like that. A list of instructions for it is called a [program](term:program). You will write yours in a language called **C++**. Say it "see plus plus".

      This instruction shows a word on the screen:

      ![The parts of a cout statement: cout, two arrows, the text and a semicolon](course-cout)

      Say `cout` as "see out". The arrows `<<` send it the text between the double quotes. Showing text is called **printing**, and what gets printed is the [output](term:output).

  - id: hello
    kind: example
    title: Say hello
    body: |
      Here is a whole program. Find the line with `cout`. We will look at the other lines soon.

      Run it. The quotes only mark where the text starts and ends, so they are not printed.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        cout << "Hello";
        return 0;
      }
    output: Hello

  - id: predict
    kind: exercise
    item:
      type: choice
      stem: What does this print?
      code: |
        cout << "Good morning";
      options:
        - '"Good morning"'
        - Good morning
        - cout Good morning
        - Goodmorning
      optionFormat: code
      answer: B
      check: output
      explanation: Everything between the quotes is printed, even the space. The quotes only mark the two ends, so they do not appear.

  - id: frame
    kind: explain
    title: The frame around your code
    body: |
      Every program in this course sits in the same frame.

      - `#include <iostream>` fetches the tools for printing. A file of tools is called a [header](term:header).
      - `using namespace std;` lets us use their short names, such as `cout`.
      - `int main()` starts the [main function](term:main-function). The computer begins here.
      - The curly braces `{` and `}` hold your instructions.
      - `return 0;` means "finished, and all went well".

      You do not need to learn this by heart yet. To save space, most questions leave the frame out.

      Each instruction inside is a [statement](term:statement). It ends with a semicolon `;`, just as a sentence ends with a full stop.

  - id: in-order
    kind: example
    title: One after another
    body: |
      Statements run in order, from top to bottom. Each `cout` carries on exactly where the last one stopped.

      Spot the space after `can`, inside the quotes. Without it, two words would stick together.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        cout << "I can ";
        cout << "code!";
        return 0;
      }
    output: I can code!

  - id: complete
    kind: exercise
    item:
      type: blank
      stem: 'Type the missing word so that this prints `Woof`.'
      code: |
        ____ << "Woof";
      answer: cout
      check: fill
      prints: Woof
      explanation: '`cout` sends text to the screen. Write it in small letters: C++ does not know `Cout` or `COUT`.'

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - A program is a list of statements. They run from top to bottom.
      - The computer starts at `main`.
      - `cout << "text";` prints the text between the quotes.
      - A statement ends with a semicolon.

      You have run your first C++ program. Well done!

quiz:
  - id: q1
    type: choice
    stem: 'Which statement prints `Hi`?'
    options:
      - 'cout >> "Hi";'
      - 'cout << Hi;'
      - 'cout << "Hi";'
      - 'Cout << "Hi";'
    optionFormat: code
    answer: C
    explanation: 'It needs `cout` in small letters, arrows pointing towards `cout`, and quotes round the text. Without quotes, C++ thinks `Hi` is a name it should know.'

  - id: q2
    type: choice
    stem: What does this print?
    code: |
      cout << "rain";
      cout << "bow";
    options:
      - rainbow
      - rain bow
      - |-
        rain
        bow
      - bow
    optionFormat: code
    answer: A
    check: output
    explanation: 'The second `cout` carries on where the first stopped. C++ never adds a space or a new line by itself.'

  - id: q3
    type: truefalse
    stem: 'A C++ program starts running at `main`.'
    answer: true
    explanation: 'The lines above `main` only get the tools ready. The first statement to run is the first one inside the braces of `main`.'

  - id: q4
    type: blank
    stem: One symbol is missing from the end of this statement. Type it.
    code: |
      cout << "Ready"____
    answer: ';'
    check: fill
    prints: Ready
    explanation: 'A statement ends with a semicolon. A full stop ends an English sentence, but not a C++ statement.'

  - id: q5
    type: truefalse
    stem: 'The computer fixes the spelling here, and prints `Hello`.'
    code: |
      cout << "Helo";
    answer: false
    prints: Helo
    explanation: 'It prints `Helo`. The computer copies what is between the quotes exactly. It never guesses what you meant.'
