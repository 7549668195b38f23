unit: sorting
order: 2
title: Selection and insertion sort
summary: Learn two ways to sort a hand of cards.
durationMin: 10
level: 4
tags: [sorting]
requiredUnits: [loops, arrays]
animations: [selection-sort, insertion-sort]
pages:
  - id: pick-the-smallest
    kind: explain
    title: Pick the smallest
    body: |
      Some cards lie in a row. Find the smallest and swap it to the front. Then find the smallest of the rest and swap it into second position. Keep going.

      This is [selection sort](term:selection-sort). Each round selects the card that belongs next, so that card never has to move again.

      While you search, remember the **index** of the smallest card. You need it for the swap.
  - id: select-and-swap
    kind: example
    title: Select and swap
    body: |
      `best` is the index of the smallest value seen in this round. The swap happens once, after the inner loop.
    code: |
      #include <algorithm>
      #include <iostream>
      using namespace std;

      int main() {
        int a[4] = {7, 5, 9, 2}, n = 4;
        for (int i = 0; i < n - 1; i++) {
          int best = i;
          for (int j = i + 1; j < n; j++)
            if (a[j] < a[best]) best = j;
          swap(a[i], a[best]);
        }
        for (int i = 0; i < n; i++)
          cout << a[i] << " ";
        return 0;
      }
    output: "2 5 7 9 "
  - id: practice-1
    kind: exercise
    item:
      type: choice
      stem: |
        What does 6, 4, 1, 3 look like after the first round of selection sort?
      options:
        - '1, 6, 4, 3'
        - '4, 1, 3, 6'
        - '1, 3, 4, 6'
        - '1, 4, 6, 3'
      answer: D
      explanation: |
        The smallest value, 1, swaps with the first value, 6. Nothing slides along, so the 4 stays where it was.
  - id: slide-it-in
    kind: explain
    title: Slide it in
    body: |
      Now pick the cards up one at a time, and keep your hand sorted. To add a card, slide the bigger ones right and drop it into the gap.

      ![The 4 is inserted between 2 and 5](algorithm-insertion)

      This is [insertion sort](term:insertion-sort). Like selection sort, it can take O(n²) time. But if the cards are already in order, nothing slides, and it takes only O(n).
  - id: make-a-gap
    kind: example
    title: Make a gap
    body: |
      We copy the new value into `card` first, because sliding overwrites its old position. `j` is the index of the gap.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int a[5] = {2, 5, 8, 4, 7}, n = 5;
        for (int i = 1; i < n; i++) {
          int card = a[i], j = i;
          while (j > 0 && a[j - 1] > card) {
            a[j] = a[j - 1];
            j--;
          }
          a[j] = card;
        }
        for (int i = 0; i < n; i++)
          cout << a[i] << " ";
        return 0;
      }
    output: "2 4 5 7 8 "
  - id: what-about-ties
    kind: explain
    title: What about ties?
    body: |
      A [stable sort](term:stable-sort) keeps equal items in their original order.

      Sort the cards **red 5, blue 5, green 2**. Selection sort swaps the 2 with the red 5. That gives **green 2, blue 5, red 5**. The fives have changed order, so selection sort is not stable.

      Insertion sort and bubble sort only move a card past one with a different value. Equal cards never cross, so both are stable.
  - id: practice-2
    kind: exercise
    item:
      type: blank
      stem: |
        During insertion sort, your hand holds 1, 4, 6, 9. You insert a 5. How many cards slide right?
      answer: '2'
      explanation: |
        Only 9 and 6 are bigger than 5. The 4 is compared as well, but it stays put and ends the sliding.
  - id: write-it
    kind: exercise
    item:
      type: program
      title: Joining the line
      stem: |
        Children arrive one at a time and join a line that is kept in height order, shortest first. A newcomer stands behind everyone who is shorter or the same height. Print the position each child takes on arrival. The front is position 1.
      inputFormat: The first line has n. The second has n heights, in order of arrival.
      outputFormat: n positions on one line, separated by spaces.
      constraints: 1 ≤ n ≤ 200, and each height is from 100 to 180.
      samples:
        - input: |
            4
            140 130 150 135
          expected: "1 1 3 2 "
        - input: |
            3
            120 120 110
          expected: "1 2 1 "
      tests:
        - input: |
            1
            100
          expected: "1 "
        - input: |
            4
            101 102 103 104
          expected: "1 2 3 4 "
        - input: |
            4
            180 170 160 150
          expected: "1 1 1 1 "
        - input: |
            5
            133 133 133 133 133
          expected: "1 2 3 4 5 "
        - input: |
            2
            180 100
          expected: "1 1 "
        - input: |
            6
            120 150 120 150 100 180
          expected: "1 2 2 4 1 6 "
        - generate: |
            200
            {ints 200 100 180}
          expected: "1 2 3 3 5 3 6 5 5 2 7 4 13 13 4 10 12 6 4 4 12 13 14 13 9 21 14 15 10 10 25 16 32 28 8 14 5 26 1 10 39 5 17 30 41 31 11 13 14 19 30 37 40 41 21 29 40 48 9 17 21 11 50 59 61 29 59 21 19 50 59 26 4 17 24 7 47 51 2 13 57 12 43 14 79 38 64 87 44 37 9 32 12 46 6 64 81 35 89 95 49 30 25 31 83 103 60 41 21 16 63 49 77 114 101 86 38 51 30 43 66 57 88 44 109 66 68 49 19 7 41 109 96 22 131 85 87 84 87 47 141 104 48 74 104 133 83 66 64 138 113 134 97 104 65 107 6 100 139 88 141 52 13 164 54 79 106 61 74 36 156 153 76 120 47 60 30 141 149 24 85 141 153 65 82 140 23 24 34 94 161 40 174 170 101 111 116 198 70 186 "
        - generate: |
            60
            {ints 60 130 133}
          expected: "1 1 3 4 2 6 7 1 2 10 5 6 3 4 13 5 6 18 19 16 11 7 23 13 8 15 16 17 24 25 31 26 18 28 19 36 20 9 22 23 10 11 36 26 38 12 28 29 42 50 13 44 31 46 47 32 57 49 59 50 "
      hints:
        - This is insertion sort. Insert each height as soon as you have read it.
        - When the sliding stops, the gap is at index `j`. Print `j + 1`.
      referenceCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n, a[200];
          cin >> n;
          for (int i = 0; i < n; i++) {
            int h, j = i;
            cin >> h;
            // Shift only heights above h.
            while (j > 0 && a[j - 1] > h) {
              a[j] = a[j - 1];
              j--;
            }
            a[j] = h;
            cout << j + 1 << " ";
          }
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n, a[200];
          cin >> n;
          for (int i = 0; i < n; i++) {
            int h, j = i;
            cin >> h;
            while (j > 0 && a[j - 1] >= h) {
              a[j] = a[j - 1];
              j--;
            }
            a[j] = h;
            cout << j + 1 << " ";
          }
          return 0;
        }
      explanation: |
        Only taller children step back. Using `>` keeps equal heights in arrival order, which is exactly what stable means.
  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - Selection sort swaps the smallest remaining value into position.
      - Insertion sort slides each new value into a sorted part.
      - Both can take O(n²) time.
      - Insertion and bubble sort are stable. Selection sort is not.
quiz:
  - id: q1
    type: choice
    stem: |
      Bo scored 8, Li scored 5 and Max scored 8, listed in that order. What does a stable sort from low to high give?
    options:
      - 'Li, Bo, Max'
      - 'Li, Max, Bo'
      - 'Bo, Max, Li'
      - 'Max, Bo, Li'
    answer: A
    explanation: |
      Li has the lowest score. Bo was ahead of Max and they tie, so a stable sort must not put Max first.
  - id: q2
    type: blank
    stem: |
      What does this print?
    code: |
      int a[5] = {8, 3, 6, 2, 7}, best = 0;
      for (int j = 1; j < 5; j++)
        if (a[j] < a[best]) best = j;
      cout << best;
    answer: '3'
    check: output
    explanation: |
      `best` holds an index. The smallest value is 2, and it is at index 3.
  - id: q3
    type: truefalse
    stem: |
      Selection sort makes fewer comparisons when the array is already sorted.
    answer: false
    explanation: |
      It still checks all the remaining values to be sure of the smallest. It is insertion sort that speeds up on sorted input.
  - id: q4
    type: choice
    stem: |
      Insertion sort is working on 5, 2, 9, 1. What is the array just after the 2 has been inserted?
    options:
      - '1, 2, 9, 5'
      - '2, 5, 9, 1'
      - '1, 2, 5, 9'
      - '2, 5, 1, 9'
    answer: B
    explanation: |
      Only the first two values are sorted so far. Insertion sort has not looked at the 1 yet. Fetching it first is selection sort's idea.
  - id: q5
    type: truefalse
    stem: |
      In insertion sort, a value in the sorted part may still move later.
    answer: true
    explanation: |
      A smaller value may arrive and push it right. The part is in order, but its positions are not final.
