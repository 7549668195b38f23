unit: sorting
order: 1
title: Bubble sort
summary: Put a line in order by swapping neighbours.
durationMin: 8
level: 4
tags: [sorting]
requiredUnits: [variables, loops, arrays]
animations: [bubble-sort, swap]
pages:
  - id: line-up-for-the-photo
    kind: explain
    title: Line up for the photo
    body: |
      A class must line up from shortest to tallest. The teacher walks along the line and looks at two neighbours at a time. If the taller one is first, they swap.

      ![One pass over 4, 2, 5, 1 carries the 5 to the end](algorithm-bubble-pass)

      One walk along the line is a **pass**. The tallest child wins every comparison, and is carried all the way to the end.
  - id: one-pass
    kind: example
    title: One pass
    body: |
      `swap(x, y)` exchanges two variables for us. It comes with the header `<algorithm>`.

      After one pass, the 5 is in the right position. The rest are not sorted yet.
    code: |
      #include <algorithm>
      #include <iostream>
      using namespace std;

      int main() {
        int a[4] = {4, 2, 5, 1};
        for (int j = 0; j < 3; j++)
          if (a[j] > a[j + 1])
            swap(a[j], a[j + 1]);
        for (int j = 0; j < 4; j++)
          cout << a[j] << " ";
        return 0;
      }
    output: "2 4 1 5 "
  - id: practice-1
    kind: exercise
    item:
      type: choice
      stem: |
        What does 6, 3, 8, 2 look like after **one** left-to-right pass of bubble sort?
      options:
        - '3, 6, 2, 8'
        - '2, 3, 6, 8'
        - '3, 6, 8, 2'
        - '2, 6, 3, 8'
      answer: A
      explanation: |
        6 swaps with 3, stays before 8, and then 8 swaps with 2. The 2 moves only one step left, so one pass does not finish the job.
  - id: pass-after-pass
    kind: explain
    title: Pass after pass
    body: |
      The second pass carries the second biggest value home. The third pass carries the third. This is [bubble sort](term:bubble-sort): big values rise like bubbles in lemonade.

      After n − 1 passes, only the smallest is left, and it must be at the front.

      Each pass can stop one step sooner, because the end is already sorted. Even so, two nested loops make the [time complexity](term:time-complexity) O(n²).
  - id: watch-it-sort
    kind: example
    title: Watch it sort
    body: |
      We print the array after every pass. Watch the sorted part grow from the right, while the 1 creeps left.
    code: |
      #include <algorithm>
      #include <iostream>
      using namespace std;

      int main() {
        int a[5] = {5, 3, 4, 2, 1}, n = 5;
        for (int p = 1; p < n; p++) {
          for (int j = 0; j < n - p; j++)
            if (a[j] > a[j + 1])
              swap(a[j], a[j + 1]);
          for (int j = 0; j < n; j++)
            cout << a[j] << " ";
          cout << endl;
        }
        return 0;
      }
    output: "3 4 2 1 5 \n3 2 1 4 5 \n2 1 3 4 5 \n1 2 3 4 5 \n"
  - id: practice-2
    kind: exercise
    item:
      type: choice
      stem: |
        Fill the gap to sort from **biggest to smallest**.
      code: |
        int a[3] = {2, 9, 5};
        for (int p = 1; p < 3; p++)
          for (int j = 0; j < 3 - p; j++)
            if (a[j] ____ a[j + 1])
              swap(a[j], a[j + 1]);
        cout << a[0] << a[1] << a[2];
      options:
        - '>'
        - '=='
        - '<'
        - '!='
      optionFormat: code
      answer: C
      check: fill
      prints: '952'
      explanation: |
        The test describes a pair that is in the **wrong** order. Here that is a small value before a big one. Using `>` sorts from small to big.
  - id: write-it
    kind: exercise
    item:
      type: program
      title: Heavy flowerpots
      stem: |
        A row of flowerpots must go from shortest to tallest. They are so heavy that you can only swap two neighbours at a time. Use bubble sort, and count how many swaps it makes. Pots of equal height never need swapping.
      inputFormat: The first line has n. The second has n heights.
      outputFormat: The number of swaps.
      constraints: 1 ≤ n ≤ 200, and each height is from 1 to 99.
      samples:
        - input: |
            4
            4 2 5 1
          expected: "4\n"
        - input: |
            3
            1 2 3
          expected: "0\n"
      tests:
        - input: |
            1
            7
          expected: "0\n"
        - input: |
            2
            9 1
          expected: "1\n"
        - input: |
            4
            5 5 5 5
          expected: "0\n"
        - input: |
            5
            5 4 3 2 1
          expected: "10\n"
        - input: |
            5
            2 3 4 5 1
          expected: "4\n"
        - input: |
            6
            3 1 3 1 2 2
          expected: "7\n"
        - generate: |
            200
            {ints 200 1 99}
          expected: "9582\n"
        - generate: |
            99
            {permutation 99}
          expected: "2282\n"
      hints:
        - Write the two loops of bubble sort, and start a counter at 0.
        - Add 1 to the counter inside the `if`, next to the swap. Compare with `>`, not `>=`.
      referenceCode: |
        #include <algorithm>
        #include <iostream>
        using namespace std;

        int main() {
          int n, a[200], swaps = 0;
          cin >> n;
          for (int i = 0; i < n; i++)
            cin >> a[i];
          // Pass p finishes index n - p.
          for (int p = 1; p < n; p++)
            for (int j = 0; j < n - p; j++)
              if (a[j] > a[j + 1]) {
                swap(a[j], a[j + 1]);
                swaps++;
              }
          cout << swaps << endl;
          return 0;
        }
      wrongCode: |
        #include <algorithm>
        #include <iostream>
        using namespace std;

        int main() {
          int n, a[200], swaps = 0;
          cin >> n;
          for (int i = 0; i < n; i++)
            cin >> a[i];
          for (int p = 1; p < n; p++)
            for (int j = 0; j < n - p; j++)
              if (a[j] >= a[j + 1]) {
                swap(a[j], a[j + 1]);
                swaps++;
              }
          cout << swaps << endl;
          return 0;
        }
      explanation: |
        Each swap fixes exactly one pair of pots that were the wrong way round. So no plan that swaps neighbours can use fewer.
  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - Bubble sort swaps neighbours that are in the wrong order.
      - Each pass carries the biggest remaining value to the end.
      - n − 1 passes are always enough.
      - It takes O(n²) time.
quiz:
  - id: q1
    type: choice
    stem: |
      You are bubble sorting from small to big. What is certain after two left-to-right passes?
    options:
      - 'The two smallest values are in position'
      - 'The first half of the array is sorted'
      - 'Exactly two swaps have been made'
      - 'The two biggest values are in position'
    answer: D
    explanation: |
      Each pass carries one big value all the way right. A small value moves left by at most one step in a pass.
  - id: q2
    type: blank
    stem: |
      What does this print?
    code: |
      int a[4] = {7, 1, 9, 3}, swaps = 0;
      for (int j = 0; j < 3; j++)
        if (a[j] > a[j + 1]) {
          swap(a[j], a[j + 1]);
          swaps++;
        }
      cout << swaps;
    answer: '2'
    check: output
    explanation: |
      7 swaps with 1, and 9 swaps with 3. There are three comparisons, but 7 and 9 are already in order.
  - id: q3
    type: truefalse
    stem: |
      If a whole pass of bubble sort makes no swaps, the array is sorted.
    answer: true
    explanation: |
      Every value is in order with its neighbour, so the whole line is in order. More passes would change nothing, and you can stop early.
  - id: q4
    type: truefalse
    stem: |
      A bubble sort pass over n values should compare `a[j]` with `a[j + 1]` for every `j` from 0 to n − 1.
    answer: false
    explanation: |
      When `j` is n − 1, `a[j + 1]` is outside the array. The last comparison has `j` equal to n − 2.
  - id: q5
    type: choice
    stem: |
      Which array makes bubble sort swap most often when it sorts from small to big?
    options:
      - '1, 2, 3, 4'
      - '4, 3, 2, 1'
      - '4, 1, 2, 3'
      - '2, 4, 1, 3'
    answer: B
    explanation: |
      In a reversed array all six pairs are the wrong way round. 2, 4, 1, 3 looks messier, but needs only three swaps.
