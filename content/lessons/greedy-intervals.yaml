unit: greedy
order: 2
title: The busiest day out
summary: Fit in as many shows as you can.
durationMin: 9
level: 5
tags: [greedy]
requiredUnits: [arrays, functions, structs]
animations: [interval-scheduling]
pages:
  - id: too-many-shows
    kind: explain
    title: Too many shows
    body: |
      A festival has five shows, and some overlap. You want to see as many whole shows as possible. You may start one at the very moment another ends.

      A stretch of time with a start and an end is an [interval](term:interval). Which should you pick first?

      - **The earliest start?** That show might last all day.
      - **The shortest?** It might clash with two shows that fit together nicely.

      Both rules have a [counterexample](term:counterexample).
  - id: an-early-start-goes-wrong
    kind: example
    title: An early start goes wrong
    body: |
      These shows are in order of starting time. `freeAt` is when our last show ends. The long film comes first and blocks everything else.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int from[5] = {0, 1, 2, 3, 6};
        int to[5] = {7, 3, 5, 6, 8};
        int freeAt = 0;
        for (int i = 0; i < 5; i++) {
          if (from[i] >= freeAt) {
            cout << from[i] << " to "
                 << to[i] << endl;
            freeAt = to[i];
          }
        }
        return 0;
      }
    output: "0 to 7\n"
  - id: practice-1
    kind: exercise
    item:
      type: truefalse
      stem: |
        Three shows run from 1 to 5, from 4 to 6 and from 5 to 9. Picking the shortest first lets you see as many as possible.
      answer: false
      explanation: |
        The shortest, 4 to 6, clashes with both others. Skipping it lets you see two shows instead of one.
  - id: finish-first
    kind: explain
    title: Finish first
    body: |
      Pick the show that **ends earliest**. It leaves the most of the day free.

      ![Taking the earliest finish each time gives three shows](algorithm-intervals)

      Why is that safe? Take any best plan, and swap its first show for the one that ends earliest. You are free no later than before, so the rest of the plan still fits.

      Then use the same rule on the shows that remain.
  - id: sort-by-the-end
    kind: example
    title: Sort by the end
    body: |
      These are the same five shows and the same loop. Only the order has changed, and now we see three.
    code: |
      #include <algorithm>
      #include <iostream>
      using namespace std;

      struct Show {
        int from, to;
      };

      bool endsFirst(Show x, Show y) {
        return x.to < y.to;
      }

      int main() {
        Show s[5] = {{0, 7}, {1, 3}, {2, 5},
                     {3, 6}, {6, 8}};
        sort(s, s + 5, endsFirst);
        int freeAt = 0;
        for (int i = 0; i < 5; i++) {
          if (s[i].from >= freeAt) {
            cout << s[i].from << " to "
                 << s[i].to << endl;
            freeAt = s[i].to;
          }
        }
        return 0;
      }
    output: |
      1 to 3
      3 to 6
      6 to 8
  - id: practice-2
    kind: exercise
    item:
      type: choice
      stem: |
        Shows run from 1 to 8, from 2 to 5, from 4 to 6 and from 7 to 9. Which does the earliest-finish rule pick first?
      options:
        - '2 to 5'
        - '1 to 8'
        - '4 to 6'
        - '7 to 9'
      answer: A
      explanation: |
        It ends at 5, sooner than any other. The show from 1 to 8 starts first, but would use up most of the day.
  - id: write-it
    kind: exercise
    item:
      type: program
      title: The bouncy castle
      stem: |
        Families ask to book a bouncy castle. Each asks for a start time and an end time. After every booking, the castle needs 1 unit of time for cleaning. So if one ends at 4, the next may start at 5 or later. What is the most bookings you can accept?
      inputFormat: The first line has n. Each of the next n lines has a start and an end.
      outputFormat: The greatest number of bookings.
      constraints: 1 ≤ n ≤ 500, and 0 ≤ start < end ≤ 1000.
      samples:
        - input: |
            3
            1 4
            4 6
            5 8
          expected: "2\n"
        - input: |
            4
            0 9
            1 2
            3 4
            6 7
          expected: "3\n"
      tests:
        - input: |
            1
            0 1
          expected: "1\n"
        - input: |
            2
            0 5
            5 10
          expected: "1\n"
        - input: |
            2
            6 10
            0 5
          expected: "2\n"
        - input: |
            3
            2 7
            2 7
            2 7
          expected: "1\n"
        - input: |
            3
            0 5
            4 7
            6 11
          expected: "2\n"
        - input: |
            4
            0 1000
            1 999
            2 998
            3 997
          expected: "1\n"
        - generate: |
            500
            {intervals 500 0 1000}
          expected: "28\n"
        - generate: |
            60
            {intervals 60 0 30}
          expected: "6\n"
      hints:
        - Sort the bookings by their end times.
        - Accept a booking if it starts at `freeAt` or later. Then set `freeAt` to its end plus 1.
      referenceCode: |
        #include <algorithm>
        #include <iostream>
        using namespace std;

        struct Booking {
          int from, to;
        };

        bool endsFirst(Booking x, Booking y) {
          return x.to < y.to;
        }

        int main() {
          int n, freeAt = 0, accepted = 0;
          Booking b[500];
          cin >> n;
          for (int i = 0; i < n; i++)
            cin >> b[i].from >> b[i].to;
          sort(b, b + n, endsFirst);
          for (int i = 0; i < n; i++) {
            if (b[i].from >= freeAt) {
              accepted++;
              // Cleaning adds 1 time unit.
              freeAt = b[i].to + 1;
            }
          }
          cout << accepted << endl;
          return 0;
        }
      wrongCode: |
        #include <algorithm>
        #include <iostream>
        using namespace std;

        struct Booking {
          int from, to;
        };

        bool endsFirst(Booking x, Booking y) {
          return x.from < y.from;
        }

        int main() {
          int n, freeAt = 0, accepted = 0;
          Booking b[500];
          cin >> n;
          for (int i = 0; i < n; i++)
            cin >> b[i].from >> b[i].to;
          sort(b, b + n, endsFirst);
          for (int i = 0; i < n; i++) {
            if (b[i].from >= freeAt) {
              accepted++;
              freeAt = b[i].to + 1;
            }
          }
          cout << accepted << endl;
          return 0;
        }
      explanation: |
        Cleaning makes every booking one unit longer, so the same one still finishes first. The earliest-finish rule stays safe.
  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - To fit in the most intervals, sort them by end time.
      - Take each one that starts when you are free.
      - Finishing early leaves the most room for the rest.
quiz:
  - id: q1
    type: blank
    stem: |
      What does this print?
    code: |
      int from[4] = {1, 2, 4, 5};
      int to[4] = {4, 5, 7, 9};
      int freeAt = 0;
      for (int i = 0; i < 4; i++)
        if (from[i] >= freeAt)
          freeAt = to[i];
      cout << freeAt;
    answer: '7'
    check: output
    explanation: |
      We take 1 to 4, then 4 to 7. The last show starts at 5, while we are busy, so `freeAt` never becomes 9.
  - id: q2
    type: choice
    stem: |
      Shows are sorted by end time. The next one clashes with the last one you took. What should you do?
    options:
      - 'Skip it and set `freeAt` to its end'
      - 'Take it instead of the last one'
      - 'Skip it and keep `freeAt` as it is'
      - 'Stop, as no later show can fit'
    answer: C
    explanation: |
      It ends no sooner than the show you have, so swapping cannot help. A skipped show uses none of your time, and later ones may still fit.
  - id: q3
    type: truefalse
    stem: |
      The earliest-finish rule always gives you the most **hours** of watching.
    answer: false
    explanation: |
      It gives the most shows. One eight-hour film has more hours than two one-hour shows that clash with it.
  - id: q4
    type: choice
    stem: |
      There are 9 bookings, and at most 6 can be kept without a clash. What is the fewest you must cancel?
    options:
      - '6'
      - '2'
      - '4'
      - '3'
    answer: D
    explanation: |
      Keeping the most is the same as cancelling the fewest: 9 − 6. The 6 is how many you keep.
  - id: q5
    type: truefalse
    stem: |
      There can be more than one plan with the greatest number of shows.
    answer: true
    explanation: |
      If there are only two shows and they clash, either makes a best plan. Greedy finds one best plan, not all of them.
