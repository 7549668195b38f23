unit: binary-search
order: 1
title: Halve the search
summary: Find one value among a million in twenty looks.
durationMin: 9
level: 5
tags: [binary-search]
requiredUnits: [loops, arrays, functions]
animations: [binary-search, linear-search]
pages:
  - id: higher-or-lower
    kind: explain
    title: Higher or lower?
    body: |
      A friend thinks of a number from 1 to 100. You could guess 1, then 2, then 3. That is a [linear search](term:linear-search), and it may take 100 guesses.

      Guess 50 instead. If she says "higher", half the numbers vanish at once. Guess the middle of what is left, and half vanish again.

      This is [binary search](term:binary-search). It never needs more than 7 guesses here.
  - id: the-computer-guesses
    kind: example
    title: The computer guesses
    body: |
      `low` and `high` are the ends of the range that is still possible. A wrong guess is ruled out too, so we move one past it.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int secret, low = 1, high = 100;
        cin >> secret;
        while (low <= high) {
          int mid = (low + high) / 2;
          cout << mid << " ";
          if (mid == secret) break;
          if (mid < secret) low = mid + 1;
          else high = mid - 1;
        }
        return 0;
      }
    input: |
      68
    output: "50 75 62 68 "
  - id: practice-1
    kind: exercise
    item:
      type: blank
      stem: |
        The range is 1 to 15. You guess 8 and hear "higher". What does binary search guess next?
      answer: '12'
      explanation: |
        The range is now 9 to 15, and its middle is (9 + 15) ÷ 2. Guessing 9 would rule out only one number.
  - id: searching-an-array
    kind: explain
    title: Searching an array
    body: |
      The same trick finds a value in an array, if the array is **sorted**. When the middle value is too small, everything left of it is too small as well.

      ![Searching for 17 looks at 12, then 23, then 17](algorithm-binary-search)

      A thousand values need 10 looks at most. A million need only 20. The number of halvings is called log n, so binary search takes **O(log n)** time.
  - id: find-the-index
    kind: example
    title: Find the index
    body: |
      Now `low`, `high` and `mid` are indexes. If `low` passes `high`, the range is empty and `found` stays at −1. Try searching for 6 to see that.
    code: |
      #include <iostream>
      using namespace std;

      int main() {
        int a[7] = {2, 5, 8, 12, 17, 23, 30};
        int x, low = 0, high = 6, found = -1;
        cin >> x;
        while (low <= high) {
          int mid = (low + high) / 2;
          if (a[mid] == x) {
            found = mid;
            break;
          }
          if (a[mid] < x) low = mid + 1;
          else high = mid - 1;
        }
        cout << found << endl;
        return 0;
      }
    input: |
      17
    output: "4\n"
  - id: practice-2
    kind: exercise
    item:
      type: choice
      stem: |
        An array is sorted from small to big, and `a[mid]` is **bigger** than the target. What should happen next?
      options:
        - '`low = mid + 1;`'
        - '`low = mid - 1;`'
        - '`high = mid - 1;`'
        - '`high = mid + 1;`'
      answer: C
      explanation: |
        The target can only be to the left, so bring `high` down. Raising `low` would keep only values that are even bigger.
  - id: write-it
    kind: exercise
    item:
      type: program
      title: The library shelf
      stem: |
        The books on a shelf have different numbers, in increasing order. Readers ask for q books. For each one, print its position on the shelf, counting from 1. Print 0 if it is not there.
      inputFormat: The first line has n and q. The second has n book numbers. The third has the q numbers asked for.
      outputFormat: q positions on one line, separated by spaces.
      constraints: 1 ≤ n ≤ 1000, 1 ≤ q ≤ 200, and all book numbers are from 1 to 9999.
      samples:
        - input: |
            5 3
            3 8 15 21 40
            21 3 9
          expected: "4 1 0 "
        - input: |
            2 2
            10 20
            20 30
          expected: "2 0 "
      tests:
        - input: |
            1 1
            5
            5
          expected: "1 "
        - input: |
            1 2
            5
            4 6
          expected: "0 0 "
        - input: |
            2 2
            1 9999
            1 9999
          expected: "1 2 "
        - input: |
            4 4
            2 4 6 8
            1 3 5 9
          expected: "0 0 0 0 "
        - input: |
            7 7
            1 2 3 5 8 13 21
            21 13 8 5 3 2 1
          expected: "7 6 5 4 3 2 1 "
        - input: |
            6 3
            11 22 33 44 55 66
            44 44 44
          expected: "4 4 4 "
        - generate: |
            12 100
            2 3 5 7 11 13 17 19 23 29 31 37
            {ints 100 1 40}
          expected: "0 1 0 10 0 0 0 0 0 5 0 0 6 5 11 0 0 2 0 5 0 0 9 0 0 0 0 0 8 0 0 0 0 0 0 0 5 0 6 0 0 6 0 0 0 0 3 0 8 7 0 0 0 0 0 0 0 0 7 0 7 0 0 8 0 0 4 10 0 2 0 0 10 5 0 0 2 0 9 0 0 0 10 0 6 0 0 0 0 7 9 0 0 0 0 0 0 0 0 0 "
        - generate: |
            8 20
            1 2 3 4 5 6 7 8
            {ints 20 1 10}
          expected: "3 7 4 4 3 6 5 1 2 6 4 8 0 3 0 6 3 0 0 4 "
      hints:
        - Store the books from index 1, so that an index is also a position.
        - For each question, start again with `low = 1` and `high = n`. Keep going while `low <= high`.
      referenceCode: |
        #include <iostream>
        using namespace std;

        int a[1001], n;

        // Returns the index of x, or 0.
        int findBook(int x) {
          int low = 1, high = n;
          while (low <= high) {
            int mid = (low + high) / 2;
            if (a[mid] == x) return mid;
            if (a[mid] < x) low = mid + 1;
            else high = mid - 1;
          }
          return 0;
        }

        int main() {
          int q;
          cin >> n >> q;
          for (int i = 1; i <= n; i++)
            cin >> a[i];
          for (int i = 0; i < q; i++) {
            int x;
            cin >> x;
            cout << findBook(x) << " ";
          }
          return 0;
        }
      wrongCode: |
        #include <iostream>
        using namespace std;

        int a[1001], n;

        int findBook(int x) {
          int low = 1, high = n;
          while (low < high) {
            int mid = (low + high) / 2;
            if (a[mid] == x) return mid;
            if (a[mid] < x) low = mid + 1;
            else high = mid - 1;
          }
          return 0;
        }

        int main() {
          int q;
          cin >> n >> q;
          for (int i = 1; i <= n; i++)
            cin >> a[i];
          for (int i = 0; i < q; i++) {
            int x;
            cin >> x;
            cout << findBook(x) << " ";
          }
          return 0;
        }
      explanation: |
        Each question takes ten looks at most. When `low` equals `high`, one book is still unchecked, so the loop needs `<=`.
  - id: summary
    kind: summary
    title: What you learnt
    body: |
      - Binary search needs sorted values.
      - Look at the middle, then keep the half that could hold the target.
      - An empty range means it is not there.
      - It takes O(log n) time.
quiz:
  - id: q1
    type: truefalse
    stem: |
      Binary search finds a value reliably in any array, sorted or not.
    answer: false
    explanation: |
      In a jumbled array, the middle value says nothing about the others. You might throw away the half that holds the target.
  - id: q2
    type: choice
    stem: |
      Which values does this search look at?
    code: |
      int a[7] = {1, 4, 6, 9, 11, 14, 20};
      int low = 0, high = 6;
      while (low <= high) {
        int mid = (low + high) / 2;
        cout << a[mid] << " ";
        if (a[mid] < 5) low = mid + 1;
        else high = mid - 1;
      }
    options:
      - '9 4'
      - '9 4 6'
      - '1 4 6'
      - '9 6 4'
    optionFormat: code
    answer: B
    check: output
    explanation: |
      9 is too big and 4 is too small. That leaves the 6, which must still be checked before the range is empty.
  - id: q3
    type: choice
    stem: |
      Searching 1000 sorted values takes at most 10 looks. How many could 2000 values take?
    options:
      - '20'
      - '10'
      - '100'
      - '11'
    answer: D
    explanation: |
      One look cuts 2000 down to 1000. Doubling the array adds one look. It does not double the looks.
  - id: q4
    type: blank
    stem: |
      What does this print?
    code: |
      int low = 4, high = 9;
      cout << (low + high) / 2;
    answer: '6'
    check: output
    explanation: |
      Integer division drops the half, so 13 / 2 is 6 and not 7. With two middle indexes, we take the left one.
  - id: q5
    type: truefalse
    stem: |
      A binary search covers the indexes from `low` to `high`, including both. When `low` equals `high`, there is still one value to check.
    answer: true
    explanation: |
      The range includes both ends. It is empty only when `low` is greater than `high`.
