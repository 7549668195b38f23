unit: divide-conquer
order: 3
title: Quicksort
summary: Pick one value and split the rest around it.
durationMin: 10
level: 5
tags: [divide-and-conquer, sorting]
requiredUnits: [arrays, functions]
animations: [quick-sort]
pages:
  - id: shorter-to-the-left
    kind: explain
    title: Shorter to the left
    body: |
      A coach picks one player and calls, "Shorter players to her left, everyone else to her right!"

      The chosen player is the [pivot](term:pivot). To split a group like this is to [partition](term:partition) it.

      ![The values are partitioned around the pivot 5](algorithm-partition)

      Neither side is sorted yet. But the pivot has exactly the right number of players before her. She is in her final position.
  - id: partition-once
    kind: example
    title: Partition once
    body: |
      The last value is the pivot. `p` marks where the next smaller value should go. At the end, we swap the pivot into that position.
    code: |
      #include <algorithm>
      #include <iostream>
      using namespace std;

      int main() {
        int a[6] = {7, 2, 8, 1, 4, 5}, p = 0;
        for (int j = 0; j < 5; j++) {
          if (a[j] < a[5]) {
            swap(a[j], a[p]);
            p++;
          }
        }
        swap(a[p], a[5]);
        for (int j = 0; j < 6; j++)
          cout << a[j] << " ";
        return 0;
      }
    output: "2 1 4 5 8 7 "
  - id: practice-1
    kind: exercise
    item:
      type: blank
      stem: |
        You partition 9, 3, 8, 1, 6 around the pivot 6. At which index does the 6 end up, counting from 0?
      answer: '2'
      explanation: |
        Two values, 3 and 1, are smaller. They take indexes 0 and 1, so the pivot goes to index 2, which is the third position.
  - id: now-do-both-sides
    kind: explain
    title: Now do both sides
    body: |
      Partition the left side, then the right side, and keep going. Groups of one or none are already sorted. This is [quicksort](term:quicksort). Nothing needs merging afterwards.

      When pivots split their groups about evenly, it takes O(n log n) time.

      But suppose the pivot is always the biggest value. Then each round removes just one value, and the time becomes O(n²). Picking pivots at random makes that very unlikely.
  - id: the-whole-quicksort
    kind: example
    title: The whole quicksort
    body: |
      The two calls leave out index `p`, because the pivot is already home. Its long swaps mean that quicksort is not a [stable sort](term:stable-sort).
    code: |
      #include <algorithm>
      #include <iostream>
      using namespace std;

      int a[6] = {7, 2, 8, 1, 4, 5};

      void sortRange(int l, int r) {
        if (l >= r) return;
        int p = l;
        for (int j = l; j < r; j++) {
          if (a[j] < a[r]) {
            swap(a[j], a[p]);
            p++;
          }
        }
        swap(a[p], a[r]);
        sortRange(l, p - 1);
        sortRange(p + 1, r);
      }

      int main() {
        sortRange(0, 5);
        for (int i = 0; i < 6; i++)
          cout << a[i] << " ";
        return 0;
      }
    output: "1 2 4 5 7 8 "
  - id: practice-2
    kind: exercise
    item:
      type: choice
      stem: |
        Which pivot splits 10, 20, 30, 40, 90 most evenly?
      options:
        - '40'
        - '30'
        - '10'
        - '90'
      answer: B
      explanation: |
        30 leaves two values on each side. 40 is nearer the average, but it leaves three on one side and one on the other.
  - id: write-it
    kind: exercise
    item:
      type: program
      title: The middle marrow
      stem: |
        The village show gives a funny prize to the marrow in the middle when all are lined up by weight. There is an odd number of marrows. Sort them with your own quicksort, and print the winning weight.
      inputFormat: The first line has n. The second has n weights.
      outputFormat: The middle weight in sorted order.
      constraints: 1 ≤ n ≤ 499, n is odd, and each weight is from 1 to 9999.
      samples:
        - input: |
            5
            12 40 7 31 9
          expected: "12\n"
        - input: |
            3
            6 6 2
          expected: "6\n"
      tests:
        - input: |
            1
            8
          expected: "8\n"
        - input: |
            3
            1 2 3
          expected: "2\n"
        - input: |
            3
            3 1 2
          expected: "2\n"
        - input: |
            7
            70 60 50 40 30 20 10
          expected: "40\n"
        - input: |
            5
            4 4 4 4 4
          expected: "4\n"
        - input: |
            5
            1 1 9999 1 9999
          expected: "1\n"
        - generate: |
            499
            {ints 499 1 9999}
          expected: "4806\n"
        - generate: |
            101
            {permutation 101}
          expected: "51\n"
      hints:
        - Partition around the last value, then sort the parts on each side of the pivot.
        - After sorting, the middle value is at index `n / 2`.
      referenceCode: |
        #include <algorithm>
        #include <iostream>
        using namespace std;

        int a[499];

        void sortRange(int l, int r) {
          if (l >= r) return;
          // Indexes l to p - 1 hold values
          // less than the pivot, a[r].
          int p = l;
          for (int j = l; j < r; j++) {
            if (a[j] < a[r]) {
              swap(a[j], a[p]);
              p++;
            }
          }
          swap(a[p], a[r]);
          sortRange(l, p - 1);
          sortRange(p + 1, r);
        }

        int main() {
          int n;
          cin >> n;
          for (int i = 0; i < n; i++)
            cin >> a[i];
          sortRange(0, n - 1);
          cout << a[n / 2] << endl;
          return 0;
        }
      wrongCode: |
        #include <algorithm>
        #include <iostream>
        using namespace std;

        int a[499];

        void sortRange(int l, int r) {
          if (l >= r) return;
          int p = l;
          for (int j = l; j < r; j++) {
            if (a[j] < a[r]) {
              swap(a[j], a[p]);
              p++;
            }
          }
          sortRange(l, p - 1);
          sortRange(p + 1, r);
        }

        int main() {
          int n;
          cin >> n;
          for (int i = 0; i < n; i++)
            cin >> a[i];
          sortRange(0, n - 1);
          cout << a[n / 2] << endl;
          return 0;
        }
      explanation: |
        Each partition puts one pivot in its final position. Do not forget the last swap, or the pivot stays at the end.
  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - Partitioning puts smaller values left of the pivot and the rest on its right.
      - The pivot is then in its final position.
      - Quicksort repeats this on both sides.
      - It is usually O(n log n), but O(n²) at worst.
quiz:
  - id: q1
    type: choice
    stem: |
      Which array could be the result of partitioning around the pivot 5?
    options:
      - '1, 7, 5, 3, 9'
      - '5, 1, 3, 7, 9'
      - '1, 3, 7, 5, 9'
      - '3, 1, 5, 9, 7'
    answer: D
    explanation: |
      Everything left of the 5 must be smaller, and nothing on its right may be. Standing in the middle is not enough.
  - id: q2
    type: truefalse
    stem: |
      After one partition, the values left of the pivot are always in order.
    answer: false
    explanation: |
      They are all smaller than the pivot, but may still be jumbled. The recursive call sorts them.
  - id: q3
    type: truefalse
    stem: |
      A quicksort that uses the last value as its pivot is slow on an array that is already sorted.
    answer: true
    explanation: |
      The last value is then the biggest, so one side is empty every time. Sorted input sounds easy, but here it is the worst case.
  - id: q4
    type: blank
    stem: |
      What does this print?
    code: |
      int a[4] = {6, 1, 9, 4}, p = 0;
      for (int j = 0; j < 3; j++)
        if (a[j] < a[3]) swap(a[j], a[p++]);
      swap(a[p], a[3]);
      for (int j = 0; j < 4; j++)
        cout << a[j];
    answer: '1496'
    check: output
    explanation: |
      The 1 swaps with the 6. Then the pivot, 4, swaps with the 6. One partition does not sort the right side, so it is not 1469.
  - id: q5
    type: choice
    stem: |
      How does quicksort differ from merge sort?
    options:
      - 'It always splits into equal halves'
      - 'It moves values before its two calls'
      - 'It always keeps equal values in order'
      - 'It copies values to a spare array'
    answer: B
    explanation: |
      Quicksort partitions first, while merge sort merges last. Equal halves, stability and a spare array all belong to merge sort.
