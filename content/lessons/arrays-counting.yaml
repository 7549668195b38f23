unit: arrays
order: 3
title: Tally charts
summary: Count how often each value appears.
durationMin: 9
level: 3
tags: [arrays]
requiredUnits: []
animations: []
pages:
  - id: tally
    kind: explain
    title: One box for each answer
    body: |
      You roll a die many times and keep a tally chart. It has a space for each face. When you roll a 3, you add a mark in space 3.

      A [counting array](term:counting-array) is a tally chart in code. The trick is to use the **value as the index**.

      ```cpp
      tally[roll]++;
      ```

      ![The rolls 3, 1, 3, 6, 3, 1 give two ones, three threes and one six](course-tally)

      Now `tally[3]` tells you how many 3s there were.

  - id: dice
    kind: example
    title: Counting rolls
    body: |
      The array has 7 elements, so that index 6 exists. We simply do not use index 0. Every count starts at zero, thanks to `= {}`.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int tally[7] = {};
        for (int i = 0; i < 6; i++) {
          int roll;
          cin >> roll;
          tally[roll]++;
        }
        for (int v = 1; v <= 6; v++) {
          cout << v << ": " << tally[v] << "\n";
        }
        return 0;
      }
    input: "3 1 3 6 3 1\n"
    output: |
      1: 2
      2: 0
      3: 3
      4: 0
      5: 0
      6: 1

  - id: predict
    kind: exercise
    item:
      type: blank
      stem: What does this print?
      code: |
        int a[5] = {2, 0, 2, 2, 1};
        int tally[3] = {};
        for (int i = 0; i < 5; i++) {
          tally[a[i]]++;
        }
        cout << tally[2];
      answer: '3'
      check: output
      explanation: '`tally[2]` counts how often the value 2 appears, which is three times. It is not the same thing as `a[2]`.'

  - id: size
    kind: explain
    title: How big should it be?
    body: |
      The size depends on the **largest value**, not on how many values there are. A million marks from 0 to 100 need only 101 counters.

      Once you have the counts, many questions are easy.

      - Which value is missing? Its count is 0.
      - Which is repeated? Its count is more than 1.
      - Which is most popular? Its count is the biggest.

      If you only care whether a value has appeared, use an array of `bool` flags.

  - id: stickers
    kind: example
    title: Missing stickers
    body: |
      An album has stickers 1 to 6. We tick off each one we buy. Then we list those with no tick.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        bool owned[7] = {};
        for (int i = 0; i < 5; i++) {
          int sticker;
          cin >> sticker;
          owned[sticker] = true;
        }
        for (int v = 1; v <= 6; v++) {
          if (!owned[v]) {
            cout << "Need " << v << endl;
          }
        }
        return 0;
      }
    input: "4 1 6 4 2\n"
    output: |
      Need 3
      Need 5

  - id: size-needed
    kind: exercise
    item:
      type: choice
      stem: 'You count the ages of 500 children with `tally[age]++`. Ages go from 0 to 12. Which is the smallest array that works?'
      options:
        - 'int tally[12] = {};'
        - 'int tally[500] = {};'
        - 'int tally[11] = {};'
        - 'int tally[13] = {};'
      optionFormat: code
      answer: D
      explanation: You need the indexes 0 to 12, which is 13 elements. An array of size 12 stops at index 11.

  - id: write-it
    kind: exercise
    item:
      type: program
      title: Class mascot
      stem: Your class votes for a mascot. The choices are numbered 1 to 9. Print the choice with the most votes. If there is a tie, print the smallest number among the winners.
      inputFormat: An integer n, then n votes.
      outputFormat: The number of the winning mascot.
      constraints: '1 ≤ n ≤ 1000. Each vote is from 1 to 9.'
      samples:
        - input: |
            5
            2 7 2 3 2
          expected: "2\n"
        - input: |
            4
            8 5 5 8
          expected: "5\n"
      tests:
        - input: |
            1
            9
          expected: "9\n"
        - input: |
            1
            1
          expected: "1\n"
        - input: |
            9
            9 8 7 6 5 4 3 2 1
          expected: "1\n"
        - input: |
            3
            9 9 1
          expected: "9\n"
        - input: |
            6
            4 4 4 4 4 4
          expected: "4\n"
        - input: |
            5
            6 3 6 3 1
          expected: "3\n"
        - generate: |
            1000
            {ints 1000 1 9}
          expected: "7\n"
        - generate: |
            200
            {ints 200 5 9}
          expected: "5\n"
      hints:
        - Count the votes in an array of size 10 that starts as all zeros.
        - Go through the mascots from 1 to 9. Keep the one with the biggest count, and change it only for a bigger count.
      referenceCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n, tally[10] = {};
          cin >> n;
          for (int i = 0; i < n; i++) {
            int vote;
            cin >> vote;
            tally[vote]++;
          }
          // In a tie, the earlier index stays.
          int best = 1;
          for (int v = 2; v <= 9; v++) {
            if (tally[v] > tally[best]) {
              best = v;
            }
          }
          cout << best << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n, tally[10] = {};
          cin >> n;
          for (int i = 0; i < n; i++) {
            int vote;
            cin >> vote;
            tally[vote]++;
          }
          int best = 1;
          for (int v = 2; v < 9; v++) {
            if (tally[v] > tally[best]) {
              best = v;
            }
          }
          cout << best << endl;
          return 0;
        }
      explanation: First count, then find the biggest count. The answer is its index, because the index is the mascot's number.

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - `tally[value]++` counts one more of that value.
      - Start every count at 0.
      - The size must be at least the largest value plus 1.
      - An array of `bool` records what has been seen.

quiz:
  - id: q1
    type: choice
    stem: 'In a counting array, `tally[4]` holds 7. What does that mean?'
    options:
      - The value 4 appeared 7 times
      - The value 7 appeared 4 times
      - The fourth value was 7
      - There were 7 values in all
    answer: A
    explanation: The index is the value being counted, and the element is its count. It is easy to read them the wrong way round.

  - id: q2
    type: truefalse
    stem: 'Inside `main`, `int tally[10];` is ready for counting straight away.'
    answer: false
    explanation: 'Its elements could hold anything, and you would be adding to rubbish. Write `= {}` to start them at zero.'

  - id: q3
    type: choice
    stem: What does this print?
    code: |
      int tally[4] = {};
      tally[3]++;
      tally[1]++;
      tally[3]++;
      for (int v = 0; v < 4; v++) {
        cout << tally[v];
      }
    options:
      - '313'
      - '0102'
      - '1020'
      - '133'
    optionFormat: code
    answer: B
    check: output
    explanation: It prints the four counts, starting at index 0. There are no 0s, one 1, no 2s and two 3s.

  - id: q4
    type: blank
    stem: The counts in a whole counting array are 0, 2, 5 and 1. How many values were counted altogether?
    answer: '8'
    explanation: 'Each value added 1 to one counter, so add the counts: 0 + 2 + 5 + 1. Four is only the number of counters.'

  - id: q5
    type: choice
    stem: |-
      `tally` has 26 counters, one for each small letter. The `char` variable `c` holds a small letter. Which statement counts it?
    options:
      - 'tally[c]++;'
      - 'tally[''a'' - c]++;'
      - 'tally[c - ''a'']++;'
      - 'tally[c - ''A'']++;'
    optionFormat: code
    answer: C
    explanation: '`c - ''a''` turns a to z into 0 to 25. Using `c` alone gives an index of at least 97, which is out of bounds.'
