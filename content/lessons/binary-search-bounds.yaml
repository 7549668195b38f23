unit: binary-search
order: 2
title: Finding the first one
summary: Search for a boundary, even when values repeat.
durationMin: 9
level: 5
tags: [binary-search]
requiredUnits: [loops, arrays, functions]
animations: [binary-search]
pages:
  - id: the-first-that-is-big-enough
    kind: explain
    title: The first that is big enough
    body: |
      Boots stand on a shelf in size order: 1, 3, 5, 5, 5, 8, 9. You want the first pair of size 5 **or more**.

      Its index is called the [lower bound](term:lower-bound) of 5. An ordinary [binary search](term:binary-search) might land on any of the fives. So change the plan:

      - If the middle is big enough, **note it down** and keep looking left.
      - If it is too small, look right.

      The last index you note is the first that works.
  - id: note-it-and-look-left
    kind: example
    title: Note it and look left
    body: |
      `answer` starts at 7, just past the end. It stays there if no boot is big enough.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int a[7] = {1, 3, 5, 5, 5, 8, 9};
        int x, low = 0, high = 6, answer = 7;
        cin >> x;
        while (low <= high) {
          int mid = (low + high) / 2;
          if (a[mid] >= x) {
            answer = mid;
            high = mid - 1;
          } else {
            low = mid + 1;
          }
        }
        cout << answer << endl;
        return 0;
      }
    input: |
      5
    output: "2\n"
  - id: practice-1
    kind: exercise
    item:
      type: blank
      stem: |
        An array holds 2, 4, 7, 7, 10. Counting from 0, what index is the lower bound of 6?
      answer: '2'
      explanation: |
        The first value that is at least 6 is the 7 at index 2. The 6 itself does not have to be there.
  - id: both-ends
    kind: explain
    title: Both ends
    body: |
      Change `>=` to `>` and you find the first value **greater than** x. That index is the [upper bound](term:upper-bound).

      ![The lower bound of 5 is index 2, and the upper bound is index 5](algorithm-bounds)

      All the copies of x lie between the two bounds. Subtract one from the other to count them, without visiting each copy.
  - id: ready-made-bounds
    kind: example
    title: Ready-made bounds
    body: |
      The header `<algorithm>` has both searches. Give them a range, as you do for `sort`, and then the target.

      They return a position in the array. Subtract `a`, the start, to turn it into an index.
    code: |
      #include <algorithm>
      #include <iostream>
      using namespace std;

      int main() {
        int a[7] = {1, 3, 5, 5, 5, 8, 9};
        int l = lower_bound(a, a + 7, 5) - a;
        int u = upper_bound(a, a + 7, 5) - a;
        cout << l << " " << u << endl;
        cout << u - l << " copies" << endl;
        return 0;
      }
    output: |
      2 5
      3 copies
  - id: practice-2
    kind: exercise
    item:
      type: choice
      stem: |-
        There is no 5 in this array. What does this print?
      code: |
        int a[5] = {1, 4, 4, 7, 9};
        int k = upper_bound(a, a + 5, 5) - a;
        cout << k << " " << a[k];
      options:
        - "2 4"
        - "3 7"
        - "1 4"
        - "4 9"
      optionFormat: code
      answer: B
      check: output
      explanation: |-
        The first value greater than 5 is the 7, at index 3. The search does not pick the nearest value, which would be a 4.
  - id: write-it
    kind: exercise
    item:
      type: program
      title: Tall enough to ride
      stem: |
        A class of n children visits a theme park. There are q rides, and each has a minimum height. A child who is exactly that tall may ride. How many of the children can go on each ride?
      inputFormat: The first line has n and q. The second has n heights, in no special order. The third has q minimum heights.
      outputFormat: q counts on one line, separated by spaces.
      constraints: 1 ≤ n ≤ 1000, 1 ≤ q ≤ 200, and all heights are from 90 to 200.
      samples:
        - input: |
            5 2
            140 120 135 150 120
            130 120
          expected: "3 5 "
        - input: |
            2 1
            100 110
            160
          expected: "0 "
      tests:
        - input: |
            1 1
            130
            130
          expected: "1 "
        - input: |
            1 2
            130
            129 131
          expected: "1 0 "
        - input: |
            4 3
            125 125 125 125
            124 125 126
          expected: "4 4 0 "
        - input: |
            3 2
            200 90 145
            90 200
          expected: "3 1 "
        - input: |
            5 1
            180 170 160 150 140
            155
          expected: "3 "
        - input: |
            6 3
            100 100 110 110 120 120
            100 110 120
          expected: "6 4 2 "
        - generate: |
            1000 200
            {ints 1000 90 200}
            {ints 200 90 200}
          expected: "730 934 138 815 711 460 958 74 704 661 832 432 529 844 964 446 989 423 107 740 719 380 281 460 809 153 492 480 153 232 360 371 617 930 509 74 529 575 858 74 669 637 606 371 360 533 964 315 439 281 371 432 711 537 562 360 390 594 767 380 68 891 542 179 268 801 371 166 315 452 964 50 260 68 197 518 28 624 39 809 606 223 562 505 10 669 339 170 964 213 777 974 753 399 252 549 59 460 281 529 213 10 232 439 869 740 950 891 339 223 606 1000 74 460 661 518 950 649 704 10 10 584 649 380 339 480 203 913 324 446 399 989 107 19 288 891 740 934 19 197 537 153 68 349 858 10 39 423 719 654 460 432 107 96 783 371 59 584 360 789 809 606 10 492 452 693 844 324 252 537 537 629 537 281 399 107 974 934 170 869 913 223 740 158 138 624 542 339 268 533 549 298 637 232 115 783 753 10 913 711 "
        - generate: |
            30 10
            {ints 30 120 125}
            {ints 10 118 127}
          expected: "3 30 4 4 23 23 13 23 30 10 "
      hints:
        - Sort the heights once, before you answer any question.
        - The lower bound's index is the number of children who are too short.
      referenceCode: |
        #include <algorithm>
        #include <iostream>
        using namespace std;

        int main() {
          int n, q, a[1000];
          cin >> n >> q;
          for (int i = 0; i < n; i++)
            cin >> a[i];
          sort(a, a + n);
          for (int i = 0; i < q; i++) {
            int x;
            cin >> x;
            // k heights are less than x.
            int k = lower_bound(a, a + n, x) - a;
            cout << n - k << " ";
          }
          return 0;
        }
      wrongCode: |
        #include <algorithm>
        #include <iostream>
        using namespace std;

        int main() {
          int n, q, a[1000];
          cin >> n >> q;
          for (int i = 0; i < n; i++)
            cin >> a[i];
          sort(a, a + n);
          for (int i = 0; i < q; i++) {
            int x;
            cin >> x;
            int k = upper_bound(a, a + n, x) - a;
            cout << n - k << " ";
          }
          return 0;
        }
      explanation: |
        Everyone from the lower bound onwards is tall enough. The upper bound would turn away children who are exactly the right height.
  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - The lower bound is the first index whose value is ≥ x.
      - The upper bound is the first index whose value is > x.
      - If there is no such value, the result is n.
      - Upper minus lower counts the copies of x.
quiz:
  - id: q1
    type: choice
    stem: |
      What does this print?
    code: |
      int a[4] = {3, 5, 8, 9};
      cout << lower_bound(a, a + 4, 20) - a;
    options:
      - '3'
      - '-1'
      - '0'
      - '4'
    optionFormat: code
    answer: D
    check: output
    explanation: |
      Nothing is big enough, so the result is just past the end. This function never uses −1 to mean missing.
  - id: q2
    type: blank
    stem: |
      In a sorted array, the lower bound of 7 is index 3 and the upper bound is index 8. How many sevens are there?
    answer: '5'
    explanation: |
      They fill indexes 3 to 7, and 8 − 3 = 5. Do not add 1, because index 8 does not hold a seven.
  - id: q3
    type: truefalse
    stem: |
      If the lower and upper bounds of x are equal, x is not in the array.
    answer: true
    explanation: |
      There are no copies between the bounds. If x appeared even once, they would differ by 1.
  - id: q4
    type: choice
    stem: |
      You are searching for the lower bound of x, and `a[mid]` equals x. What now?
    options:
      - 'Stop, because `mid` is the answer'
      - 'Note `mid` and search to its left'
      - 'Note `mid` and search to its right'
      - 'Start again from index 0'
    answer: B
    explanation: |
      There may be an earlier copy on the left. Stopping finds a copy, but perhaps not the first.
  - id: q5
    type: truefalse
    stem: |
      `lower_bound` sorts the array for you before it searches.
    answer: false
    explanation: |
      It only searches, and trusts that the array is in order. You must sort first.
