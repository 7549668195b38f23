unit: arrays
order: 2
title: Searching an array
summary: Find a value, or the biggest one.
durationMin: 9
level: 3
tags: [arrays]
requiredUnits: []
animations: [linear-search]
pages:
  - id: champion
    kind: explain
    title: The best so far
    body: |
      How do you find the tallest person in a queue? Remember the first. Then walk along, and whenever you meet someone taller, remember them instead.

      ![Walking along 4, 7, 5, 9, 6, the best so far is 4, 7, 7, 9, 9](course-best-so-far)

      In code, a variable holds the **best so far**.

      Start it at `a[0]`, a real element. Starting at 0 goes wrong when every number is negative.

  - id: warmest
    kind: example
    title: The warmest winter day
    body: |
      `best` starts at -6, then becomes -2. Nothing later beats that. To find the coldest day, you would change `>` to `<`.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int t[5] = {-6, -2, -9, -4, -3};
        int best = t[0];
        for (int i = 1; i < 5; i++) {
          if (t[i] > best) {
            best = t[i];
          }
        }
        cout << best << endl;
        return 0;
      }
    output: "-2\n"

  - id: bad-start
    kind: exercise
    item:
      type: choice
      stem: This tries to find the smallest element. What does it print?
      code: |
        int a[3] = {5, 2, 8};
        int low = 0;
        for (int i = 0; i < 3; i++) {
          if (a[i] < low) {
            low = a[i];
          }
        }
        cout << low;
      options:
        - '2'
        - '5'
        - '0'
        - '8'
      optionFormat: code
      answer: C
      check: output
      explanation: 'No element is less than 0, so `low` never changes. Starting it at `a[0]` would give the right answer, 2.'

  - id: where
    kind: explain
    title: Where is it?
    body: |
      Sometimes you want to know **where** a value is. Check the elements one by one, and remember the index when you find it.

      What if it is not there? Start your answer at `-1`. No element has that index, so it can only mean "not found".

      The same idea works for the biggest value. Remember its index, `best`, and compare each element with `a[best]`. Then you know both where it is and what it is.

  - id: find
    kind: example
    title: Find the card
    body: |
      There are two 8s. The `break` stops at the first, at index 1. Without it, the later one would overwrite the answer.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int cards[5] = {3, 8, 5, 8, 1};
        int target, where = -1;
        cin >> target;
        for (int i = 0; i < 5; i++) {
          if (cards[i] == target) {
            where = i;
            break;
          }
        }
        cout << where << endl;
        return 0;
      }
    input: "8\n"
    output: "1\n"

  - id: tie
    kind: exercise
    item:
      type: blank
      stem: What does this print?
      code: |
        int a[4] = {6, 9, 2, 9};
        int best = 0;
        for (int i = 1; i < 4; i++) {
          if (a[i] > a[best]) {
            best = i;
          }
        }
        cout << best;
      answer: '1'
      check: output
      explanation: '`best` is an index. The second 9 is not greater than the first, so it stays at 1. With `>=`, it would move to 3.'

  - id: write-it
    kind: exercise
    item:
      type: program
      title: The pumpkin show
      stem: The judges weigh every pumpkin. Print the heaviest weight, and that pumpkin's number. Pumpkins are numbered from 1. If there is a tie, the earliest one wins.
      inputFormat: An integer n, then n weights.
      outputFormat: The heaviest weight and the winner's number, separated by a space.
      constraints: '1 ≤ n ≤ 100. Weights are from 1 to 500.'
      samples:
        - input: |
            4
            12 30 25 9
          expected: "30 2"
        - input: |
            3
            7 7 5
          expected: "7 1"
      tests:
        - input: |
            1
            1
          expected: "1 1"
        - input: |
            3
            500 2 3
          expected: "500 1"
        - input: |
            3
            1 2 500
          expected: "500 3"
        - input: |
            4
            6 6 6 6
          expected: "6 1"
        - input: |
            5
            2 9 4 9 1
          expected: "9 2"
        - input: |
            2
            8 9
          expected: "9 2"
        - generate: |
            100
            {ints 100 1 500}
          expected: "498 89"
        - generate: |
            100
            {ints 100 1 10}
          expected: "10 21"
      hints:
        - Remember the index of the heaviest so far. Start with index 0.
        - Change it only for a pumpkin that is really heavier. Add 1 to the index when you print it.
      referenceCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n, w[100];
          cin >> n;
          for (int i = 0; i < n; i++) {
            cin >> w[i];
          }
          // The index of the heaviest so far.
          int best = 0;
          for (int i = 1; i < n; i++) {
            if (w[i] > w[best]) {
              best = i;
            }
          }
          cout << w[best] << " " << best + 1;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n, w[100];
          cin >> n;
          for (int i = 0; i < n; i++) {
            cin >> w[i];
          }
          int best = 0;
          for (int i = 1; i < n; i++) {
            if (w[i] >= w[best]) {
              best = i;
            }
          }
          cout << w[best] << " " << best + 1;
          return 0;
        }
      explanation: 'Keeping the index gives both answers. `>` keeps the earliest winner in a tie, while `>=` would pick the last.'

  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - To find the biggest, keep the best so far.
      - Start from a real element, not from 0.
      - To search, check each element and remember its index.
      - `-1` is a handy way to say "not found".

quiz:
  - id: q1
    type: choice
    stem: 'Why is -1 a good way to say "not found"?'
    options:
      - It is never a real index
      - It is the index of the last element
      - Arrays cannot hold negative values
      - It makes a loop stop
    answer: A
    explanation: Indexes start at 0, so -1 cannot be mistaken for a position. 0 would not do, because it means the first element.

  - id: q2
    type: blank
    stem: What does this print?
    code: |
      int a[5] = {4, 1, 4, 4, 2};
      int where = -1;
      for (int i = 0; i < 5; i++) {
        if (a[i] == 4) {
          where = i;
        }
      }
      cout << where;
    answer: '3'
    check: output
    explanation: 'There is no `break`, so every match overwrites `where`. It ends at the last 4, not the first.'

  - id: q3
    type: truefalse
    stem: To be sure a value is missing from a jumbled array, you must check every element.
    answer: true
    explanation: Any element you skip could be the one. You may stop early only when you have found it.

  - id: q4
    type: choice
    stem: What does this print?
    code: |
      int a[5] = {3, 5, 4, 6, 8};
      int rises = 0;
      for (int i = 1; i < 5; i++) {
        if (a[i] > a[i - 1]) {
          rises++;
        }
      }
      cout << rises;
    options:
      - '4'
      - '2'
      - '5'
      - '3'
    optionFormat: code
    answer: D
    check: output
    explanation: Each element is compared with the one before. There are four pairs, but 5 to 4 is a fall, which leaves three rises.

  - id: q5
    type: choice
    stem: 'You want the largest element of `a`, whose values may be negative. Which start is always safe?'
    options:
      - 'int best = 0;'
      - 'int best = a[0];'
      - 'int best = -1;'
      - 'int best;'
    optionFormat: code
    answer: B
    explanation: '`a[0]` really is in the array. A start of 0 or -1 could be bigger than every element, and would never be replaced.'
