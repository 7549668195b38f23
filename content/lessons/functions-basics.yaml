unit: functions
order: 1
title: Your own commands
summary: Name a job once and use it again.
durationMin: 8
level: 4
tags: [functions]
requiredUnits: []
animations: []
pages:
  - id: chorus
    kind: explain
    title: Sing the chorus
    body: |
      A song sheet prints the chorus once. After that it just says "Chorus", and you know what to sing.

      A [function](term:function) is a piece of code with a name. You write it once, above `main`.

      ```cpp
      void cheer() {
        cout << "Hooray!" << endl;
      }
      ```

      `void` means that it does a job but hands back no answer.

      Nothing happens until you write `cheer();`. That is a [function call](term:function-call). The program jumps into the function, runs it and comes back.

      ![main calls cheer, which runs and then goes back to the next line of main](course-call)

  - id: cheer
    kind: example
    title: Two cheers
    body: |
      The program still starts at `main`, even though `cheer` is written first. Each call runs the function again.
    code: |
      #include <iostream>
      using namespace std;

      void cheer() {
        cout << "Hooray!" << endl;
      }

      int main() {
        cheer();
        cout << "Once more:" << endl;
        cheer();
        return 0;
      }
    output: |
      Hooray!
      Once more:
      Hooray!

  - id: predict
    kind: exercise
    item:
      type: choice
      stem: What does this print?
      code: |
        void beep() {
          cout << "B";
        }

        int main() {
          cout << "A";
          beep();
          cout << "C";
        }
      options:
        - BAC
        - BABC
        - AB
        - ABC
      optionFormat: code
      answer: D
      check: output
      explanation: 'The program starts in `main`, and B appears only at the call. Afterwards it comes back and prints C.'

  - id: parameters
    kind: explain
    title: Tell it the details
    body: |
      "Draw a line" is useful. "Draw a line of 5 stars" is better.

      A [parameter](term:parameter) is a variable in the function's round brackets. Each one needs its own type.

      ```cpp
      void drawLine(int n, char c)
      ```

      The values in a call are its [arguments](term:argument). In `drawLine(5, '*')`, the 5 goes into `n` and the star into `c`. They are matched in order.

      C++ must know a function before it is called. To put one below `main`, copy its first line above `main`, with a semicolon instead of the `{`.

  - id: lines
    kind: example
    title: One function, many lines
    body: |
      The same few lines of code draw three different things. Only the arguments change.
    code: |
      #include <iostream>
      using namespace std;

      void drawLine(int n, char c) {
        for (int i = 0; i < n; i++) {
          cout << c;
        }
        cout << endl;
      }

      int main() {
        drawLine(5, '*');
        drawLine(2, '#');
        drawLine(8, '-');
        return 0;
      }
    output: |
      *****
      ##
      --------

  - id: order
    kind: exercise
    item:
      type: blank
      stem: What does this print?
      code: |
        void showGap(int a, int b) {
          cout << a - b;
        }

        int main() {
          int a = 2, b = 9;
          showGap(b, a);
        }
      answer: '7'
      check: output
      explanation: 'Arguments are matched by position, not by name. The first, 9, goes into the parameter `a`, so it prints 9 - 2.'

  - id: write-it
    kind: exercise
    item:
      type: program
      title: Bar chart
      stem: 'Three teams have won some points. Draw a bar for each: its points, a colon, then one `#` for each point. Write one function and call it three times.'
      inputFormat: Three integers, the teams' points.
      outputFormat: Three lines, one bar on each, with no spaces.
      constraints: Each team has 0 to 20 points.
      samples:
        - input: "3 5 2\n"
          expected: |
            3:###
            5:#####
            2:##
        - input: "1 0 4\n"
          expected: |
            1:#
            0:
            4:####
      tests:
        - input: "0 0 0\n"
          expected: |
            0:
            0:
            0:
        - input: "1 1 1\n"
          expected: |
            1:#
            1:#
            1:#
        - input: "20 20 20\n"
          expected: |
            20:####################
            20:####################
            20:####################
        - input: "0 20 0\n"
          expected: |
            0:
            20:####################
            0:
        - input: "10 9 8\n"
          expected: |
            10:##########
            9:#########
            8:########
        - input: "2 4 6\n"
          expected: |
            2:##
            4:####
            6:######
        - input: "19 0 1\n"
          expected: |
            19:###################
            0:
            1:#
        - input: "7 13 5\n"
          expected: |
            7:#######
            13:#############
            5:#####
      hints:
        - 'Inside `drawBar`, print the number and the colon before the loop.'
        - 'Loop `points` times printing `#`. Finish with `endl`, even when there are no points.'
      starterCode: |
        #include <iostream>
        using namespace std;

        void drawBar(int points) {
          // Print one bar.
        }

        int main() {
          int a, b, c;
          cin >> a >> b >> c;
          // Call drawBar for each team.
          return 0;
        }
      referenceCode: |
        #include <iostream>
        using namespace std;

        // Prints one line of the chart.
        void drawBar(int points) {
          cout << points << ":";
          for (int i = 0; i < points; i++) {
            cout << "#";
          }
          cout << endl;
        }

        int main() {
          int a, b, c;
          cin >> a >> b >> c;
          drawBar(a);
          drawBar(b);
          drawBar(c);
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        void drawBar(int points) {
          cout << points << ":";
          for (int i = 0; i <= points; i++) {
            cout << "#";
          }
          cout << endl;
        }

        int main() {
          int a, b, c;
          cin >> a >> b >> c;
          drawBar(a);
          drawBar(b);
          drawBar(c);
          return 0;
        }
      explanation: The loop is written once and used three times. If it has a bug, there is only one place to fix.

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - A function gives a name to a job.
      - It runs only when it is called, then the program comes back.
      - Arguments are copied into parameters, in order.
      - `void` means no answer is handed back.

quiz:
  - id: q1
    type: truefalse
    stem: 'A function written above `main` runs once by itself, before `main` starts.'
    answer: false
    explanation: 'Writing a function only teaches C++ what it means. It runs when it is called, and not before.'

  - id: q2
    type: choice
    stem: 'Which statement calls the function `void jump(int height)`?'
    options:
      - 'void jump(3);'
      - 'jump(3);'
      - 'jump(int 3);'
      - 'jump = 3;'
    optionFormat: code
    answer: B
    explanation: 'A call is the name with its arguments in round brackets. Types such as `void` and `int` belong where the function is written.'

  - id: q3
    type: choice
    stem: What does this print?
    code: |
      void tap() {
        cout << "t";
      }

      void dance() {
        tap();
        cout << "S";
        tap();
      }

      int main() {
        dance();
        tap();
      }
    options:
      - tSt
      - St
      - tStt
      - ttSt
    optionFormat: code
    answer: C
    check: output
    explanation: 'One function can call another. `dance` prints tSt, and then `main` calls `tap` once more.'

  - id: q4
    type: blank
    stem: Which keyword begins a function that hands back no answer?
    answer: void
    explanation: '`void` means "nothing". Starting with `int` would promise a whole number as the answer.'

  - id: q5
    type: choice
    stem: 'Which first line is right for a function with two `int` parameters?'
    options:
      - 'void move(int x, int y)'
      - 'void move(int x, y)'
      - 'void move(x, y)'
      - 'void move(int x; int y)'
    optionFormat: code
    answer: A
    explanation: 'Every parameter needs its own type, with commas between them. `int x, y` works for variables but not for parameters.'
