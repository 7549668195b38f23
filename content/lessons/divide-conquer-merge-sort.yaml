unit: divide-conquer
order: 2
title: Merge sort
summary: Sort two halves, then zip them together.
durationMin: 10
level: 5
tags: [divide-and-conquer, sorting]
requiredUnits: [arrays, functions]
animations: [merge-sort]
pages:
  - id: two-tidy-piles
    kind: explain
    title: Two tidy piles
    body: |
      You and a friend each have a sorted pile of cards, smallest on top. How can you make one sorted pile?

      The smallest card of all must be one of the two top cards. Compare them and take the smaller. Then do it again. When one pile runs out, take the rest of the other.

      This is **merging**. Each card is taken once, so it needs only O(n) time.
  - id: merge-two-arrays
    kind: example
    title: Merge two arrays
    body: |
      `i` and `j` point at the two top cards. `a[i++]` uses `a[i]` and then adds 1 to `i`.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int a[3] = {2, 7, 9};
        int b[3] = {3, 5, 6};
        int i = 0, j = 0;
        while (i < 3 && j < 3) {
          if (a[i] <= b[j]) cout << a[i++];
          else cout << b[j++];
          cout << " ";
        }
        while (i < 3) cout << a[i++] << " ";
        while (j < 3) cout << b[j++] << " ";
        return 0;
      }
    output: "2 3 5 6 7 9 "
  - id: practice-1
    kind: exercise
    item:
      type: blank
      stem: |
        You merge 1, 6, 8 with 2, 3, 9. Which value is taken third?
      answer: '3'
      explanation: |
        The order is 1, 2, 3. The piles do not take turns, so the 6 waits until it is the smaller top card.
  - id: where-do-sorted-piles-come-from
    kind: explain
    title: Where do sorted piles come from?
    body: |
      Split the array in half, and sort each half **in the same way**. A pile of one card is already sorted, so that is the [base case](term:base-case).

      ![7, 2, 5, 3 is split into single values and merged back in order](algorithm-merge-sort)

      This is [merge sort](term:merge-sort). There are about log n levels of halving, and each level merges n values. So it takes **O(n log n)** time, however jumbled the input is.
  - id: the-whole-sort
    kind: example
    title: The whole sort
    body: |
      The function sorts indexes `l` to `r`. It merges into a spare array, `t`, so that no unread value is overwritten. Then it copies the result back.
    code: |
      #include <iostream>
      using namespace std;

      int a[6] = {7, 2, 5, 3, 9, 1}, t[6];

      void sortRange(int l, int r) {
        if (l >= r) return;
        int mid = (l + r) / 2;
        sortRange(l, mid);
        sortRange(mid + 1, r);
        int i = l, j = mid + 1, k = l;
        while (i <= mid && j <= r) {
          if (a[i] <= a[j]) t[k++] = a[i++];
          else t[k++] = a[j++];
        }
        while (i <= mid) t[k++] = a[i++];
        while (j <= r) t[k++] = a[j++];
        for (k = l; k <= r; k++) a[k] = t[k];
      }

      int main() {
        sortRange(0, 5);
        for (int i = 0; i < 6; i++)
          cout << a[i] << " ";
        return 0;
      }
    output: "1 2 3 5 7 9 "
  - id: practice-2
    kind: exercise
    item:
      type: choice
      stem: |
        Merge sort is sorting 8, 3, 6, 1. What does the array hold just before the **last** merge?
      options:
        - '1, 3, 6, 8'
        - '3, 1, 8, 6'
        - '3, 8, 1, 6'
        - '8, 3, 1, 6'
      answer: C
      explanation: |
        Each half is sorted by itself: 3, 8 and 1, 6. No value crosses the middle until the last merge.
  - id: write-it
    kind: exercise
    item:
      type: program
      title: Red team, blue team
      stem: |
        Two teams have run a race. Each gives you its times in order, fastest first. Print the team of every runner in the combined results: R for red and B for blue. If a red and a blue runner tie, list red first.
      inputFormat: The first line has n and m. The second has the n red times. The third has the m blue times.
      outputFormat: One line of n + m letters, with no spaces.
      constraints: 1 ≤ n, m ≤ 500, and each time is from 1 to 999.
      samples:
        - input: |
            3 2
            11 14 20
            12 13
          expected: "RBBRR\n"
        - input: |
            2 2
            10 15
            15 16
          expected: "RRBB\n"
      tests:
        - input: |
            1 1
            5
            5
          expected: "RB\n"
        - input: |
            1 1
            9
            2
          expected: "BR\n"
        - input: |
            3 1
            1 2 3
            999
          expected: "RRRB\n"
        - input: |
            1 4
            999
            1 2 3 4
          expected: "BBBBR\n"
        - input: |
            3 3
            7 7 7
            7 7 7
          expected: "RRRBBB\n"
        - input: |
            4 4
            1 3 5 7
            2 4 6 8
          expected: "RBRBRBRB\n"
        - generate: |
            500 500
            {sorted 500 1 999}
            {sorted 500 1 999}
          expected: "BBBRRRBBRRRBBBBRRBBBBBBBBBRRBRRRBBBRRBRRRBBRBRRBRRBBRBRBRBBBBBRBRRBRRRBRBRRRRRBRRRRBBRRRRRBBBRRBRRBRRBRBBRRBRBBBRRBRBRRBRRRBBRRRBBRBBBBRRBBRBRBRRRBRBBRBBBBBBRBRRBRBBRRBBBRRBRBRBBBRBBBRBRRBRRRRBBRRRBBRBBBBRRRRBRBBBRRBRBRBRRRRBRRRRBBBRBBBBRRBBBBRBBRRRRBBRBRBRRRRRRRRRBRBRBBRRRRRRRBRBBBBBRRRRBBRBRBRRRBBBRRBBBBRBRBRBRRBBBBRBBBRRRBBRBBBBRBBRRRBBBBRBBBBRRBBBRRRRRBRRRRBRRRBRBBBBRRBBRRRBBBRBRRBBRRRBRBBBBRRRBRBRRRRRRRRBBRRBBRRRBBRBRBBBRRRRBBRBBBBRRBBBBBBRBRBRRRRRRRBRBBBBBBBBBRRBRRBRRBRBBBRRRBRRBRRBBBRRRRRRRRRRBBRRBRBRBBBBBBRBBRRRBBBRBBBRBBBBRRRBRBBRBRRRRBBBRRRRBRBRRBBRRRBBRRBRRBBRRRRRBRBBRBRRRRBBBRRRRRRRBRRBRBBBBBRBBBBRBRRRRRRRRRRBBBBRBBRBRBRRBRRBRRBRRRBBRBBRBRRRRRBRRRRBBBBRBRBRBRBRRBRRBRRBBBRRBRRBRRBRRRRBBBBBBRRBRBBBRBBBBRBRBBBBBBBBRRRBBRRRBRBRRBBRBBBRRRBRRBRRRRBBRBBRBBBBBBBRRRRRBBBBRRBRRRRBRRRBBBBBRRBRBBRBRRRBRBRBRBRBBRRBRRRBRBBRBRRBRRBRRBRRBRBBBBBBRBRBBRBBRBRBBBRBRBBRRBBRRBBBRRBRBRBRRBBRRBBBBRBRBBRRBBBBBBRRBRRRRBRBBBBBBRRBBRBBBBBBBRRRRBBRBBBRRBRBRRBBBBBBBBRRRBBBBRBRBRRRBRBRRRRBBBBBRRRRRBRBBRR\n"
        - generate: |
            10 60
            {sorted 10 1 20}
            {sorted 60 1 40}
          expected: "BBBBBBBBBBBRRBBBRRBBRRRBBBRBBBBBRRBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBBB\n"
      hints:
        - Keep one index for each team, and compare the two times they point at.
        - Take red when its time is smaller or equal. When one team runs out, print the rest of the other.
      referenceCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n, m, red[500], blue[500];
          cin >> n >> m;
          for (int i = 0; i < n; i++)
            cin >> red[i];
          for (int j = 0; j < m; j++)
            cin >> blue[j];
          int i = 0, j = 0;
          while (i < n && j < m) {
            // Equal times take red first.
            if (red[i] <= blue[j]) {
              cout << 'R';
              i++;
            } else {
              cout << 'B';
              j++;
            }
          }
          for (; i < n; i++) cout << 'R';
          for (; j < m; j++) cout << 'B';
          cout << endl;
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int main() {
          int n, m, red[500], blue[500];
          cin >> n >> m;
          for (int i = 0; i < n; i++)
            cin >> red[i];
          for (int j = 0; j < m; j++)
            cin >> blue[j];
          int i = 0, j = 0;
          while (i < n && j < m) {
            if (red[i] < blue[j]) {
              cout << 'R';
              i++;
            } else {
              cout << 'B';
              j++;
            }
          }
          for (; i < n; i++) cout << 'R';
          for (; j < m; j++) cout << 'B';
          cout << endl;
          return 0;
        }
      explanation: |
        This is one merge. Taking from the first list on a tie is also what makes merge sort a [stable sort](term:stable-sort).
  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - To merge, keep taking the smaller front value.
      - Merge sort sorts both halves and then merges them.
      - It always takes O(n log n) time, and needs a spare array.
      - Taking from the left on a tie keeps it stable.
quiz:
  - id: q1
    type: blank
    stem: |
      Merge sort splits 16 values into halves, and those into halves again. How many levels of splitting reach single values?
    answer: '4'
    explanation: |
      The sizes go 8, 4, 2, 1. There are 15 splits altogether, but they form only four levels.
  - id: q2
    type: choice
    stem: |
      During a merge, the left pile runs out. What should happen to the cards still in the right pile?
    options:
      - 'Copy them across in the same order'
      - 'Sort them again, then copy them'
      - 'Copy them across in reverse order'
      - 'Leave them out of the result'
    answer: A
    explanation: |
      They are already sorted, and none is smaller than a card taken so far. Sorting again would be wasted work.
  - id: q3
    type: truefalse
    stem: |
      Merge sort slows to O(n²) when the array starts in reverse order.
    answer: false
    explanation: |
      It always splits in the middle, whatever the values are. It is bubble sort and insertion sort that struggle with reversed input.
  - id: q4
    type: choice
    stem: |
      What does this print?
    code: |
      void showParts(int l, int r) {
        if (l == r) return;
        int mid = (l + r) / 2;
        showParts(l, mid);
        showParts(mid + 1, r);
        cout << l << "-" << r << " ";
      }
      int main() {
        showParts(0, 3);
      }
    options:
      - '0-3 0-1 2-3'
      - '0-1 0-3 2-3'
      - '0-1 2-3 0-3'
      - '0-1 1-2 2-3'
    optionFormat: code
    answer: C
    check: output
    explanation: |
      This shows the order of the merges. The whole range comes last, because it must wait for both halves.
  - id: q5
    type: truefalse
    stem: |
      Merging is only sure to give a sorted result if both piles are sorted.
    answer: true
    explanation: |
      A merge looks only at the top cards. In a jumbled pile, a smaller card could be hiding underneath.
