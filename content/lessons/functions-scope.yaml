unit: functions
order: 3
title: Where a name lives
summary: Learn who can see each variable.
durationMin: 9
level: 4
tags: [scope]
requiredUnits: []
animations: []
pages:
  - id: local
    kind: explain
    title: What is in your room
    body: |
      The things in your bedroom are yours. Your neighbour may have a toy with the same name, but it is a different toy.

      A variable made inside curly braces is a [local variable](term:local-variable). It can be used from its declaration to the closing brace. That area is its [scope](term:scope).

      Parameters are local too. So two functions can each have an `n`, and never get them mixed up.

      A local variable is made afresh on every call. It remembers nothing from last time.

  - id: rooms
    kind: example
    title: Two boxes, one name
    body: |
      `play` has its own `toys`. It starts at 0 on both calls, and it never touches the `toys` in `main`.
    code: |
      #include <iostream>
      using namespace std;

      void play() {
        int toys = 0;
        toys++;
        cout << "play: " << toys << endl;
      }

      int main() {
        int toys = 50;
        play();
        play();
        cout << "main: " << toys << endl;
        return 0;
      }
    output: |
      play: 1
      play: 1
      main: 50

  - id: outside
    kind: exercise
    item:
      type: choice
      stem: Why will this code not compile?
      code: |
        for (int i = 1; i <= 3; i++) {
          int last = i;
        }
        cout << last;
      options:
        - '`last` exists only inside the loop'
        - '`last` is given a value three times'
        - '`i` cannot be copied'
        - '`last` is a keyword'
      answer: A
      check: compileError
      explanation: 'The scope of `last` ends at the loop''s closing brace. Declare it before the loop if you need it afterwards.'

  - id: global
    kind: explain
    title: The shared playground
    body: |
      A [global variable](term:global-variable) is made outside every function. All the functions below it can use it.

      ![A global variable surrounds two functions, which each have a local variable](course-scope)

      Globals last for the whole program and start at **zero** by themselves. Very big arrays belong here, as there is more room.

      If a local has the same name as a global, the local one hides it. The nearest declaration wins.

      Any function can change a global, which makes bugs harder to find. So prefer locals when you can.

  - id: visitors
    kind: example
    title: A shared counter
    body: |
      There is only one `visitors`. It starts at 0 and keeps its value between calls.
    code: |
      #include <iostream>
      using namespace std;

      int visitors;

      void openDoor() {
        visitors++;
      }

      int main() {
        openDoor();
        openDoor();
        openDoor();
        cout << visitors << endl;
        return 0;
      }
    output: "3\n"

  - id: hidden
    kind: exercise
    item:
      type: choice
      stem: What does this print?
      code: |
        int x = 1;

        void show() {
          cout << x;
        }

        int main() {
          int x = 5;
          cout << x;
          show();
        }
      options:
        - '55'
        - '11'
        - '15'
        - '51'
      optionFormat: code
      answer: D
      check: output
      explanation: 'In `main`, the local `x` hides the global. But `show` cannot see the locals of `main`, so it prints the global 1.'

  - id: static-local
    kind: example
    title: A local that remembers
    body: |
      Put `static` before a local variable, and it is made only **once**. It keeps its value between calls, like a global. But only its own function can see it.
    code: |
      #include <iostream>
      using namespace std;

      void addLap() {
        static int laps = 0;
        laps++;
        cout << "Lap " << laps << endl;
      }

      int main() {
        addLap();
        addLap();
        return 0;
      }
    output: |
      Lap 1
      Lap 2
  - id: write-it
    kind: exercise
    item:
      type: program
      title: High score table
      stem: An arcade machine starts with a record of 0. After each game, it prints the record so far. Keep the record in a global variable, and update it in a function.
      inputFormat: An integer n, then n scores.
      outputFormat: The record after each game, separated by spaces.
      constraints: '1 ≤ n ≤ 100. Scores are from 0 to 9999.'
      samples:
        - input: |
            4
            30 10 45 40
          expected: "30 30 45 45 "
        - input: |
            2
            0 7
          expected: "0 7 "
      tests:
        - input: |
            1
            0
          expected: "0 "
        - input: |
            1
            9999
          expected: "9999 "
        - input: |
            3
            1 2 3
          expected: "1 2 3 "
        - input: |
            3
            3 2 1
          expected: "3 3 3 "
        - input: |
            4
            5 5 5 5
          expected: "5 5 5 5 "
        - input: |
            5
            0 0 8 0 9
          expected: "0 0 8 8 9 "
        - generate: |
            100
            {ints 100 0 9999}
          expected: "2001 9915 9915 9915 9915 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 9981 "
        - generate: |
            50
            {sorted 50 0 500}
          expected: "6 14 19 25 46 50 59 62 63 74 82 82 82 86 91 93 94 103 105 108 128 154 157 160 164 181 195 235 239 269 273 277 291 292 306 313 323 344 371 375 386 399 423 437 441 447 457 459 463 467 "
      hints:
        - 'Declare `int record;` above your function. Change it when a score beats it.'
        - 'Inside the function, write `record = score;` with no `int` in front. An `int` would make a new local variable.'
      referenceCode: |
        #include <iostream>
        using namespace std;

        // A global variable starts at 0.
        int record;

        void addScore(int score) {
          if (score > record) {
            record = score;
          }
        }

        int main() {
          int n;
          cin >> n;
          for (int i = 0; i < n; i++) {
            int score;
            cin >> score;
            addScore(score);
            cout << record << " ";
          }
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int record;

        void addScore(int score) {
          if (score > record) {
            int record = score;
          }
        }

        int main() {
          int n;
          cin >> n;
          for (int i = 0; i < n; i++) {
            int score;
            cin >> score;
            addScore(score);
            cout << record << " ";
          }
          return 0;
        }
      explanation: 'The global keeps its value between calls. Writing `int record` again would hide it, and the real record would stay 0.'

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - A local variable lives only inside its braces.
      - A global variable is shared, and starts at zero.
      - A local hides an outer variable of the same name.
      - A `static` local keeps its value between calls.

quiz:
  - id: q1
    type: blank
    stem: What does this print?
    code: |
      int n = 2;
      if (n > 0) {
        int n = 8;
        n++;
      }
      cout << n;
    answer: '2'
    check: output
    explanation: 'The `int` inside the block makes a second `n`. That one becomes 9 and then disappears. The outer `n` never changes.'

  - id: q2
    type: truefalse
    stem: 'Every element of a global `int` array starts at 0.'
    answer: true
    explanation: 'Globals are filled with zeros for you. It is local arrays that need `= {}`.'

  - id: q3
    type: choice
    stem: What does this print?
    code: |
      int total;

      void add(int x) {
        int bonus = 0;
        bonus++;
        total += x + bonus;
      }

      int main() {
        add(10);
        add(10);
        cout << total;
      }
    options:
      - '23'
      - '11'
      - '22'
      - '20'
    optionFormat: code
    answer: C
    check: output
    explanation: '`bonus` is made afresh for each call, so it is 1 both times. The global `total` keeps both lots of 11.'

  - id: q4
    type: choice
    stem: Where can a function's parameter be used?
    options:
      - Only inside that function
      - 'In that function and in `main`'
      - In every function below it
      - Anywhere in the program
    answer: A
    explanation: 'A parameter is a local variable of its function. Even `main`, which may supply the argument, cannot see it.'

  - id: q5
    type: truefalse
    stem: 'Two different functions may each declare a variable named `count`.'
    answer: true
    explanation: Each has its own scope, so they are separate variables. It is only an error to declare a name twice in the same scope.
