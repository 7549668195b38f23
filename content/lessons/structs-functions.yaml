unit: structs
order: 3
title: Structs and functions
summary: Pass a whole record in, and get one back.
durationMin: 9
level: 4
tags: [structs, references]
requiredUnits: []
animations: []
pages:
  - id: pass
    kind: explain
    title: Hand over the whole card
    body: |
      When you visit the vet, you hand over the whole card. You do not read out the facts one by one.

      A struct can be a parameter, just like an `int`. It can be a return value too. That lets a function hand back several facts at once.

      ```cpp
      Time makeTime(int minutes)
      ```

      This takes one number and returns a whole `Time`. Define the struct above any function that uses it.

  - id: time
    kind: example
    title: Two answers in one
    body: |
      `makeTime` returns the hours and minutes together. `show` takes them together.
    code: |
      #include <iostream>
      using namespace std;

      struct Time {
        int h, m;
      };

      Time makeTime(int minutes) {
        Time t = {minutes / 60, minutes % 60};
        return t;
      }

      void show(Time t) {
        cout << t.h << " h " << t.m << " min";
      }

      int main() {
        show(makeTime(135));
        return 0;
      }
    output: "2 h 15 min"

  - id: predict
    kind: exercise
    item:
      type: blank
      stem: What does this print?
      code: |
        struct Point {
          int x, y;
        };

        Point flip(Point p) {
          Point q = {p.y, p.x};
          return q;
        }

        int main() {
          Point a = {3, 8};
          cout << flip(a).x;
        }
      answer: '8'
      check: output
      explanation: 'The returned point has the old `y` as its `x`. The dot picks from that new point, not from `a`.'

  - id: change
    kind: explain
    title: Copy or original?
    body: |
      The rules for parameters are the ones you know.

      | Parameter | The function gets |
      | --- | --- |
      | `Hero h` | a copy |
      | `Hero &h` | the original |
      | `const Hero &h` | the original, to read only |

      Copying a big struct takes time. `const` with `&` skips the copying and still keeps your variable safe.

      A common job is to compare two structs. Check the most important member first. Look at the next one only if there is a tie.

  - id: hero
    kind: example
    title: Level up
    body: |
      `levelUp` needs the original, so it uses `&`. `show` only looks, so it adds `const`.
    code: |
      #include <iostream>
      using namespace std;

      struct Hero {
        int level, health;
      };

      void levelUp(Hero &h) {
        h.level++;
        h.health += 10;
      }

      void show(const Hero &h) {
        cout << h.level << " " << h.health;
      }

      int main() {
        Hero mia = {1, 30};
        levelUp(mia);
        show(mia);
        return 0;
      }
    output: "2 40"

  - id: copy
    kind: exercise
    item:
      type: choice
      stem: What does this print?
      code: |
        struct Car {
          int fuel;
        };

        void drive(Car c) {
          c.fuel -= 5;
        }

        int main() {
          Car taxi = {20};
          drive(taxi);
          drive(taxi);
          cout << taxi.fuel;
        }
      options:
        - '10'
        - '15'
        - '20'
        - '5'
      optionFormat: code
      answer: C
      check: output
      explanation: 'With no `&`, each call drives a copy. The real taxi keeps all its fuel. With `Car &c`, it would have 10 left.'

  - id: write-it
    kind: exercise
    item:
      type: program
      title: First birthday of the year
      stem: Whose birthday comes first in the calendar? Write a function that says whether one date is earlier than another, and use it to find the earliest.
      inputFormat: An integer n, then n lines with a month and a day.
      outputFormat: The month and day of the earliest birthday.
      constraints: '1 ≤ n ≤ 100. Every date is a real one.'
      samples:
        - input: |
            3
            7 4
            2 20
            11 1
          expected: "2 20"
        - input: |
            2
            5 18
            5 9
          expected: "5 9"
      tests:
        - input: |
            1
            12 31
          expected: "12 31"
        - input: |
            2
            1 1
            12 31
          expected: "1 1"
        - input: |
            2
            12 31
            1 1
          expected: "1 1"
        - input: |
            3
            3 3
            3 3
            3 3
          expected: "3 3"
        - input: |
            2
            2 28
            3 1
          expected: "2 28"
        - input: |
            3
            6 1
            4 30
            4 29
          expected: "4 29"
        - generate: |
            100
            {rows 100 1..12 1..28}
          expected: "1 2"
        - generate: |
            40
            {rows 40 8..9 5..30}
          expected: "8 5"
      hints:
        - If the months differ, the smaller month is earlier. Only if they are equal do the days matter.
        - 'Read the first date as the best so far. Replace it whenever `isEarlier(next, best)` is true.'
      referenceCode: |
        #include <iostream>
        using namespace std;

        struct Date {
          int month, day;
        };

        // The day matters only in a tie.
        bool isEarlier(Date a, Date b) {
          if (a.month != b.month) {
            return a.month < b.month;
          }
          return a.day < b.day;
        }

        int main() {
          int n;
          Date best, next;
          cin >> n >> best.month >> best.day;
          for (int i = 1; i < n; i++) {
            cin >> next.month >> next.day;
            if (isEarlier(next, best)) {
              best = next;
            }
          }
          cout << best.month << " " << best.day;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        struct Date {
          int month, day;
        };

        bool isEarlier(Date a, Date b) {
          if (a.month != b.month) {
            return a.month < b.month &&
                   a.day < b.day;
          }
          return a.day < b.day;
        }

        int main() {
          int n;
          Date best, next;
          cin >> n >> best.month >> best.day;
          for (int i = 1; i < n; i++) {
            cin >> next.month >> next.day;
            if (isEarlier(next, best)) {
              best = next;
            }
          }
          cout << best.month << " " << best.day;
          return 0;
        }
      explanation: The month decides, and the day only breaks a tie. Asking for both to be smaller would miss that 20 February is before 4 July.

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - A function can take a struct and return a struct.
      - A struct is copied unless the parameter has `&`.
      - `const` with `&` means "look, but do not change".
      - Compare the most important member first.

quiz:
  - id: q1
    type: choice
    stem: '`feed` must change the caller''s pet. Which first line does that?'
    options:
      - 'void feed(Pet p)'
      - 'void feed(const Pet &p)'
      - 'Pet feed()'
      - 'void feed(Pet &p)'
    optionFormat: code
    answer: D
    explanation: 'It needs the original, so it needs `&`. Adding `const` would forbid the change.'

  - id: q2
    type: truefalse
    stem: Returning a struct lets a function hand back two numbers at once.
    answer: true
    explanation: The function still returns one value, but that value can have as many members as you like.

  - id: q3
    type: blank
    stem: What does this print?
    code: |
      struct Bag {
        int red, blue;
      };

      void paintOne(Bag &b) {
        b.red--;
        b.blue++;
      }

      int main() {
        Bag bag = {5, 1};
        paintOne(bag);
        paintOne(bag);
        cout << bag.blue;
      }
    answer: '3'
    check: output
    explanation: 'The parameter is a reference, so both calls change the real bag. `blue` goes from 1 to 2 to 3.'

  - id: q4
    type: choice
    stem: 'A function has the parameter `const Hero &h` and the statement `h.level++;`. What happens?'
    options:
      - The caller's hero changes
      - It does not compile
      - Only a copy changes
      - The statement is skipped
    answer: B
    explanation: '`const` promises that `h` will not be changed, and the compiler holds you to it. There is no copy, because of the `&`.'

  - id: q5
    type: choice
    stem: What does this print?
    code: |
      struct Team {
        int wins, goals;
      };

      bool beats(Team a, Team b) {
        if (a.wins != b.wins) {
          return a.wins > b.wins;
        }
        return a.goals > b.goals;
      }

      int main() {
        Team p = {3, 4}, q = {2, 9};
        Team r = {3, 6};
        cout << beats(p, q) << beats(p, r);
      }
    options:
      - '10'
      - '00'
      - '11'
      - '01'
    optionFormat: code
    answer: A
    check: output
    explanation: '`p` has more wins than `q`, so their goals do not matter. `p` and `r` tie on wins, and `r` has more goals.'
